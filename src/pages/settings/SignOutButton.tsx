import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LogoutIcon } from '../../components/icons';
import { useCountUnsyncedQuery } from '../../redux/databaseApi';
import { useSignOut } from '../../redux/hooks';
import { describeSignOut } from './signOutMessage';

export function SignOutButton() {
  const signOut = useSignOut();
  const { data: counts } = useCountUnsyncedQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={LogoutIcon}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out of this phone?"
          message={counts ? describeSignOut(counts) : 'Unsynced work stays on this phone.'}
          confirmLabel="Yes, sign out"
          cancelLabel="Stay signed in"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            void signOut();
          }}
        />
      )}
    </>
  );
}
