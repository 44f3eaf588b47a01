import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CameraIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { SpringPressable } from '../../../components/SpringPressable';
import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import { RADIUS, usePalette } from '../../../theme';

export function AddPhotoTile({ photoCount, onPress }: { photoCount: number; onPress: () => void }) {
  const palette = usePalette();
  const isEmpty = photoCount === 0;
  const isFull = photoCount >= MAX_PHOTO_COUNT;
  const tone = isFull ? 'neutral' : 'accent';
  const colors = { backgroundColor: palette.card, borderColor: palette.tones[tone].foreground };
  const remainder = isFull ? 'Limit reached' : `${MAX_PHOTO_COUNT - photoCount} more possible`;
  return (
    <SpringPressable
      aria-label="Add photo"
      disabled={isFull}
      onPress={onPress}
      style={[styles.tile, isEmpty && styles.emptyTile, colors]}
    >
      <IconTile icon={CameraIcon} tone={tone} size={isEmpty ? 60 : 44} />
      <View>
        <AppText variant={isEmpty ? 'section' : 'strong'} style={styles.text}>
          Add photo
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {isEmpty ? "Show the machine's condition or a fault" : remainder}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 136,
    padding: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
  emptyTile: { minHeight: 260, paddingHorizontal: 24, borderRadius: RADIUS.card },
  text: { textAlign: 'center' },
});
