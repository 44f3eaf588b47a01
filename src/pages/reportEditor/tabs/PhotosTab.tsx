import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { SectionHeader } from '../../../components/SectionHeader';
import { useUserAction } from '../../../components/useUserAction';
import { removePhoto } from '../../../db/draftEdits';
import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import type { Photo } from '../../../domain/report';
import { useUserStorage } from '../../../redux/hooks';
import { useEditor } from '../EditorContext';
import { EditorPage } from '../EditorPage';
import { AddPhotoTile } from './AddPhotoTile';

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
      <PhotoGrid
        photos={photos}
        columnCount={photos.length > 0 ? 2 : 1}
        onDelete={setPhotoToDelete}
      >
        <AddPhotoTile
          photoCount={photos.length}
          onPress={() => navigation.navigate('PhotoCapture', { reportId })}
        />
      </PhotoGrid>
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
