import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type AppearancePreference = 'system' | 'light' | 'dark';

const PreferenceContext = createContext<AppearancePreference>('system');

interface Props {
  preference: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props) {
  return <PreferenceContext value={preference}>{children}</PreferenceContext>;
}

export function useIsDarkScheme(): boolean {
  const preference = useContext(PreferenceContext);
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkScheme() ? DARK_PALETTE : LIGHT_PALETTE;
}
