import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { CameraIcon, CameraSlashIcon, Refresh2Icon, Setting2Icon } from '../icons';
import type { CameraProblem } from './useCameraAccess';

const ACTIONS = {
  denied: { label: 'Allow camera', icon: CameraIcon },
  blocked: { label: 'Open phone settings', icon: Setting2Icon },
  failed: { label: 'Try again', icon: Refresh2Icon },
};

interface Props {
  problem: CameraProblem;
  /** Completes "Vendseal needs the camera to". */
  purpose: string;
  /** What the user can do without the camera. */
  alternative: string;
  onResolve: () => void;
}

export function CameraProblemState({ problem, purpose, alternative, onResolve }: Props) {
  const hasFailed = problem === 'failed';
  const cause = hasFailed
    ? 'Another app may be using it.'
    : `Vendseal needs the camera to ${purpose}.`;
  return (
    <EmptyState
      icon={CameraSlashIcon}
      tone="warning"
      title={hasFailed ? "The camera didn't start" : 'Camera access is off'}
      message={`${cause} ${alternative}`}
    >
      <Button variant="link" {...ACTIONS[problem]} onPress={onResolve} />
    </EmptyState>
  );
}
