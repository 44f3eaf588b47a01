import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '../theme';
import type { Icon } from './icons';

interface Props {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: TileIcon, tone = 'accent', size = 38 }: Props) {
  const { foreground, tint } = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.32) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }]}>
      <TileIcon size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
