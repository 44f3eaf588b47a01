import { useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getPhotoKey, type Photo } from '../../domain/report';
import { FIXED_COLORS, RADIUS } from '../../theme';
import { AppText } from '../AppText';
import { formatDateTime } from '../format';
import { OverlayHeader } from '../OverlayHeader';
import { useBottomInset } from '../useBottomInset';
import { MediaImage } from './MediaImage';
import { PinchZoomView } from './PinchZoomView';

interface Props {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen pager that is open for as long as it is mounted. */
export function PhotoGallery({ photos, initialIndex, onClose }: Props) {
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const [pageHeight, setPageHeight] = useState<number>();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const currentPhoto = photos[currentIndex];

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* An Android Modal lies outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.gallery, { paddingBottom }]}>
        <OverlayHeader title={`Photo ${currentIndex + 1} of ${photos.length}`} onBack={onClose} />
        <FlatList
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={initialIndex}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <View style={{ width, height: pageHeight }}>
              <PinchZoomView>
                <MediaImage
                  mediaKey={getPhotoKey(item)}
                  accessibilityLabel={`Photo ${index + 1}, full screen`}
                  contentFit="contain"
                  placeholderColor={FIXED_COLORS.onDarkSecondary}
                />
              </PinchZoomView>
            </View>
          )}
        />
        <View style={styles.footer}>
          <AppText variant="caption" color={FIXED_COLORS.onDarkSecondary}>
            {currentPhoto && formatDateTime(currentPhoto.takenAt)}
          </AppText>
          <View style={styles.dots}>
            {photos.map((photo) => (
              <View
                key={photo.id}
                style={[styles.dot, photo === currentPhoto && styles.currentDot]}
              />
            ))}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: FIXED_COLORS.cameraBackground },
  footer: { alignItems: 'center', gap: 12, paddingVertical: 16 },
  dots: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.onDark,
    opacity: 0.4,
  },
  currentDot: { width: 20, opacity: 1 },
});
