import {
  CameraView,
  useCameraPermissions,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type {
  CameraPermission,
  CameraService,
  PermissionActions,
  PhotoViewProps,
  ScannerViewProps,
} from '../../services/camera';
import { compressPhoto } from './compressPhoto';

const QR_CODES_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function toCameraPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

function usePermissionActions(): PermissionActions {
  const [, requestResponse, getResponse] = useCameraPermissions({ get: false });
  return useMemo(
    () => ({
      getPermission: () => getResponse().then(toCameraPermission),
      requestPermission: () => requestResponse().then(toCameraPermission),
    }),
    [getResponse, requestResponse],
  );
}

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_CODES_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

function PhotoView({ ref, isTorchOn, onReady, onError }: PhotoViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      try {
        return await compressPhoto(picture.uri);
      } finally {
        new File(picture.uri).delete();
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      // The app is locked to portrait, so iOS needs this to store a sideways photo upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: CameraService = {
  usePermissionActions,
  ScannerView,
  PhotoView,
};
