import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraProblemState } from '../../components/camera/CameraProblemState';
import { TorchButton } from '../../components/camera/TorchButton';
import { useCameraAccess } from '../../components/camera/useCameraAccess';
import { OverlayHeader } from '../../components/OverlayHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserAction } from '../../components/useUserAction';
import { addPhoto } from '../../db/draftEdits';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { useUserStorage } from '../../redux/hooks';
import { useReadDraftQuery } from '../../redux/reportQueries';
import type { ScreenProps } from '../../routes/params';
import type { PhotoViewHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { FIXED_COLORS } from '../../theme';
import { ShutterBar } from './ShutterBar';

export function PhotoCaptureScreen({ route, navigation }: ScreenProps<'PhotoCapture'>) {
  const { reportId } = route.params;
  const { PhotoView } = useServices().camera;
  const storage = useUserStorage();
  const isFocused = useIsFocused();
  const cameraAccess = useCameraAccess();
  const { runAction, isRunning } = useUserAction();
  const photos = useReadDraftQuery(reportId).currentData?.photos ?? [];
  const photoViewRef = useRef<PhotoViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const mustClose = isFocused && photos.length >= MAX_PHOTO_COUNT;
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);

  // Each photo joins the draft before the next is taken, so a terminated app loses none of them.
  async function capturePhoto() {
    if (!photoViewRef.current) return;
    await addPhoto(storage, reportId, await photoViewRef.current.takePhoto());
  }

  if (cameraAccess.problem) {
    return (
      <Screen header={<ScreenHeader title="Add photos" onBack={navigation.goBack} />}>
        <CameraProblemState
          problem={cameraAccess.problem}
          purpose="take photos"
          alternative="You can finish the report without photos."
          onResolve={() => {
            setIsReady(false);
            cameraAccess.resolveProblem();
          }}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <View style={styles.viewfinder}>
        {cameraAccess.canMount && isFocused && (
          <PhotoView
            ref={photoViewRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={cameraAccess.reportFailure}
          />
        )}
        <OverlayHeader
          title="Add photos"
          onBack={navigation.goBack}
          trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        />
      </View>
      <ShutterBar
        photos={photos}
        isReady={isReady}
        isCapturing={isRunning}
        onCapture={() => runAction("Couldn't save the photo", capturePhoto)}
        onDone={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.cameraBackground },
  viewfinder: { flex: 1 },
});
