import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';

export type CameraProblem = 'denied' | 'blocked' | 'failed';

export interface CameraAccess {
  canMount: boolean;
  problem: CameraProblem | null;
  reportFailure: () => void;
  /** Prompts again, opens the system settings or remounts the view, as the problem requires. */
  resolveProblem: () => void;
}

/** Prompts for the camera permission on first use, and follows changes made in the system settings. */
export function useCameraAccess(): CameraAccess {
  const { getPermission, requestPermission } = useServices().camera.usePermissionActions();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    void getPermission()
      .then((current) => (current === 'undetermined' ? requestPermission() : current))
      .then(setPermission, () => setHasFailed(true));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermission().then(setPermission, () => setHasFailed(true));
    });
    return () => subscription.remove();
  }, [getPermission, requestPermission]);

  const isRefused = permission === 'denied' || permission === 'blocked';
  const failure = hasFailed ? 'failed' : null;
  return {
    canMount: permission === 'granted' && !hasFailed,
    problem: isRefused ? permission : failure,
    reportFailure: () => setHasFailed(true),
    resolveProblem() {
      if (permission === 'blocked') return void Linking.openSettings();
      setHasFailed(false);
      void requestPermission().then(setPermission, () => setHasFailed(true));
    },
  };
}
