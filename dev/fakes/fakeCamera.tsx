import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';

import type {
  CameraPermission,
  CameraService,
  PhotoViewProps,
  ScannerViewProps,
} from '../../src/services/camera';

export interface CameraState {
  permission: CameraPermission;
  /** What the user answers to the system's permission prompt. */
  promptResult: CameraPermission;
  failure: 'none' | 'mount' | 'capture';
}

export interface FakeCamera extends CameraService {
  /** Mutable. Screens read it when they open. */
  state: CameraState;
  /** Holds a QR code in front of the open scanner. */
  scan(payload: string): void;
}

interface FakeCameraOptions {
  Preview: ComponentType<{ subject: 'label' | 'machine'; isTorchOn: boolean }>;
  /** Resolves to the temporary URI of a new photo. */
  createPhoto(): Promise<string>;
}

export function createFakeCamera({ Preview, createPhoto }: FakeCameraOptions): FakeCamera {
  const state: CameraState = {
    permission: 'undetermined',
    promptResult: 'granted',
    failure: 'none',
  };
  const scanListeners = new Set<(payload: string) => void>();
  const permissionActions = {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined' || state.permission === 'denied') {
        state.permission = state.promptResult;
      }
      return state.permission;
    },
  };

  function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
    const reportScan = useEffectEvent(onScan);
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      if (state.failure === 'mount') return reportError();
      const listener = (payload: string) => reportScan(payload);
      scanListeners.add(listener);
      return () => void scanListeners.delete(listener);
    }, []);
    return <Preview subject="label" isTorchOn={isTorchOn} />;
  }

  function PhotoView({ ref, isTorchOn, onReady, onError }: PhotoViewProps) {
    const reportMount = useEffectEvent(() => (state.failure === 'mount' ? onError() : onReady()));
    useEffect(() => reportMount(), []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (state.failure === 'capture') throw new Error('Simulated capture failure');
        return createPhoto();
      },
    }));
    return <Preview subject="machine" isTorchOn={isTorchOn} />;
  }

  return {
    state,
    scan: (payload) => scanListeners.forEach((listener) => listener(payload)),
    usePermissionActions: () => permissionActions,
    ScannerView,
    PhotoView,
  };
}
