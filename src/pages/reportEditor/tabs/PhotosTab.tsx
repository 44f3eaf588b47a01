import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { CameraIcon, GalleryIcon } from '../../../components/icons';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { SectionHeader } from '../../../components/SectionHeader';
import { useUserAction } from '../../../components/useUserAction';
import { removePhoto } from '../../../db/draftEdits';
import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import type { Photo } from '../../../domain/report';
import { useUserStorage } from '../../../redux/hooks';
import { useEditor } from '../EditorContext';
import { EditorPage } from '../EditorPage';

export function PhotosTab() {
  const navigation = useNavigation();
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const { id: reportId, photos } = useEditor().draft;
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);

  function deletePhoto(photo: Photo) {
    setPhotoToDelete(null);
    void runAction("Couldn't delete the photo", () => removePhoto(storage, reportId, photo.id));
  }

  return (
    <EditorPage>
      <SectionHeader title="Photos" caption={`${photos.length} of ${MAX_PHOTO_COUNT}`} />
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} columnCount={2} onDelete={setPhotoToDelete} />
      ) : (
        <EmptyState
          icon={GalleryIcon}
          title="No photos yet"
          message={`Show the machine's condition or a fault in up to ${MAX_PHOTO_COUNT} photos.`}
        />
      )}
      <Button
        variant="secondary"
        icon={CameraIcon}
        label="Add photo"
        isDisabled={photos.length >= MAX_PHOTO_COUNT}
        onPress={() => navigation.navigate('PhotoCapture', { reportId })}
      />
      {photoToDelete && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It is removed from this report."
          confirmLabel="Delete"
          onConfirm={() => deletePhoto(photoToDelete)}
          onCancel={() => setPhotoToDelete(null)}
        />
      )}
    </EditorPage>
  );
}
