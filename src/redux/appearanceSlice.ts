import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { writeValue } from '../db/keyValues';
import type { AppearancePreference } from '../theme';
import { getDevice } from './runtime';
import { APPEARANCE_KEY } from './storageKeys';
import type { AppThunk } from './store';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system' as AppearancePreference,
  reducers: {
    appearanceChanged: (_state, action: PayloadAction<AppearancePreference>) => action.payload,
  },
});

export const { appearanceChanged } = appearanceSlice.actions;

export function saveAppearance(preference: AppearancePreference): AppThunk<Promise<void>> {
  return (dispatch, _getState, runtime) => {
    dispatch(appearanceChanged(preference));
    return writeValue(getDevice(runtime), APPEARANCE_KEY, preference).catch(console.warn);
  };
}
