import type { ComponentType, Ref } from 'react';

/** `blocked` means that the system no longer shows the prompt, so only its settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface PhotoViewHandle {
  /** Resolves to the temporary URI of an upright JPEG of at most 1600 px on its long edge. */
  takePhoto(): Promise<string>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface PermissionActions {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

/** Both views fill their parent and draw no controls. */
export interface CameraService {
  /** Returns the same object on every render. */
  usePermissionActions(): PermissionActions;
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
