import { useState } from 'react';

import { Button } from '../../components/Button';
import { showErrorToast, showSuccessToast } from '../../components/feedback';
import { Refresh2Icon } from '../../components/icons';
import { useSession, useSyncNow } from '../../redux/hooks';

export function SyncNowButton({ variant }: { variant: 'primary' | 'link' }) {
  const { engine } = useSession();
  const syncNow = useSyncNow();
  const [isBusy, setIsBusy] = useState(false);

  async function syncAndReport() {
    setIsBusy(true);
    await syncNow();
    setIsBusy(false);
    const { phase } = engine.getStatus();
    if (phase === 'retrying') showErrorToast("Can't reach server, try again");
    else if (phase === 'paused') showErrorToast('Sync is still paused');
    else showSuccessToast('Sync finished');
  }

  return (
    <Button
      variant={variant}
      label="Sync now"
      icon={Refresh2Icon}
      isBusy={isBusy}
      onPress={syncAndReport}
    />
  );
}
