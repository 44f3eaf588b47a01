import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMediaUri } from '../../redux/useMediaUri';
import { AppText } from '../AppText';
import { GallerySlashIcon } from '../icons';
import { SpringPressable } from '../SpringPressable';

interface Props {
  mediaKey: string;
  accessibilityLabel: string;
  contentFit: 'cover' | 'contain';
  /** The color of the loading and unavailable states, which must contrast with the parent. */
  placeholderColor: string;
  /** Leaves the text out of the unavailable state. */
  isSmall?: boolean;
  onPress?: () => void;
}

/** Fills its parent with a stored photo or signature, which is downloaded if this phone lacks it. */
export function MediaImage({
  mediaKey,
  accessibilityLabel,
  contentFit,
  placeholderColor,
  isSmall = false,
  onPress,
}: Props) {
  const { uri, isLoading, retry } = useMediaUri(mediaKey);

  if (isLoading) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label={`Loading ${accessibilityLabel}`} color={placeholderColor} />
      </View>
    );
  }

  if (!uri) {
    return (
      <SpringPressable
        aria-label={`${accessibilityLabel} isn't on this phone. Try again`}
        onPress={retry}
        style={styles.placeholder}
      >
        <GallerySlashIcon size={22} color={placeholderColor} />
        {!isSmall && (
          <AppText
            variant="badge"
            color={placeholderColor}
            maxFontSizeMultiplier={1.2}
            style={styles.message}
          >
            {'Not available\nTap to retry'}
          </AppText>
        )}
      </SpringPressable>
    );
  }

  const image = (
    <Image
      accessible
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      contentFit={contentFit}
      cachePolicy="memory"
      style={styles.fill}
    />
  );
  if (!onPress) return image;
  return (
    <SpringPressable
      aria-label={`View ${accessibilityLabel}`}
      onPress={onPress}
      style={styles.fill}
    >
      {image}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  message: { textAlign: 'center', fontSize: 11, lineHeight: 14 },
});
