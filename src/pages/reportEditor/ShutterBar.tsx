import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MediaImage } from '../../components/media/MediaImage';
import { SpringPressable } from '../../components/SpringPressable';
import { useBottomInset } from '../../components/useBottomInset';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { getPhotoKey, type Photo } from '../../domain/report';
import { DARK_PALETTE, FIXED_COLORS, GUTTER, HEIGHT, RADIUS } from '../../theme';

interface Props {
  photos: Photo[];
  isReady: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onDone: () => void;
}

export function ShutterBar({ photos, isReady, isCapturing, onCapture, onDone }: Props) {
  const paddingBottom = useBottomInset() + 8;
  const slots = Array.from({ length: MAX_PHOTO_COUNT }, (_value, index) => photos[index]);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.slots}>
        {slots.map((photo, index) => (
          <View key={photo?.id ?? index} style={styles.slot}>
            {photo && (
              <MediaImage
                mediaKey={getPhotoKey(photo)}
                accessibilityLabel={`Photo ${index + 1}`}
                contentFit="cover"
                isSmall
                placeholderColor={FIXED_COLORS.onDark}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.controls}>
        <AppText
          variant="strong"
          color={FIXED_COLORS.onDark}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.count}
        >
          {`${photos.length} of ${MAX_PHOTO_COUNT} taken`}
        </AppText>
        <SpringPressable
          aria-label="Take photo"
          disabled={!isReady || isCapturing}
          onPress={onCapture}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isCapturing && <ActivityIndicator color={FIXED_COLORS.cameraBackground} />}
          </View>
        </SpringPressable>
        <View style={styles.doneArea}>
          <SpringPressable disabled={isCapturing} onPress={onDone} style={styles.doneButton}>
            <AppText variant="strong" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={1.3}>
              Done
            </AppText>
          </SpringPressable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 18,
    padding: GUTTER,
    backgroundColor: DARK_PALETTE.background,
  },
  slots: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  slot: {
    flex: 1,
    aspectRatio: 1,
    maxWidth: 64,
    borderRadius: RADIUS.icon,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  shutterRing: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.onDark,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.onDark,
  },
  doneArea: { flex: 1, alignItems: 'flex-end' },
  doneButton: {
    minHeight: HEIGHT.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.brand,
  },
});
