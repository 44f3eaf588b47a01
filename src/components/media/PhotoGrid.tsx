import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoKey, type Photo } from '../../domain/report';
import { RADIUS, usePalette } from '../../theme';
import { IconButton } from '../IconButton';
import { TrashIcon } from '../icons';
import { MediaImage } from './MediaImage';
import { PhotoGallery } from './PhotoGallery';

const CELL_PADDING = 4;

interface Props {
  photos: Photo[];
  columnCount: number;
  onDelete?: (photo: Photo) => void;
  /** Fills one more cell after the photos. */
  children?: ReactNode;
}

/** Square thumbnails that open the full-screen gallery. */
export function PhotoGrid({ photos, columnCount, onDelete, children }: Props) {
  const palette = usePalette();
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` } as const];
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <View style={[styles.thumbnail, { backgroundColor: palette.card }]}>
            <MediaImage
              mediaKey={getPhotoKey(photo)}
              accessibilityLabel={`Photo ${index + 1}`}
              contentFit="cover"
              isSmall={columnCount > 3}
              placeholderColor={palette.secondaryText}
              onPress={() => setGalleryIndex(index)}
            />
          </View>
          {onDelete && (
            <View style={styles.deleteButton}>
              <IconButton
                icon={TrashIcon}
                accessibilityLabel={`Delete photo ${index + 1}`}
                onPress={() => onDelete(photo)}
              />
            </View>
          )}
        </View>
      ))}
      {!!children && <View style={cellStyle}>{children}</View>}
      {galleryIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  deleteButton: { position: 'absolute', top: 10, right: 10 },
});
