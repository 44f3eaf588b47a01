import { useState } from 'react';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { TrashIcon } from '../icons';
import { Sheet } from '../Sheet';
import { useUserAction } from '../useUserAction';

interface Props {
  /** Singular and lowercase. */
  recordName: string;
  /** Explains why the record cannot be deleted. */
  blockedReason?: string | null;
  onDelete: () => Promise<void>;
}

export function DeleteButton({ recordName, blockedReason, onDelete }: Props) {
  const { runAction } = useUserAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const blockedTitle = `Can't delete this ${recordName}`;
  return (
    <>
      <Button
        variant="danger"
        icon={TrashIcon}
        label={`Delete ${recordName}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && !!blockedReason && (
        <Sheet title={blockedTitle} onClose={closeSheet}>
          <AppText tone="neutral">{blockedReason}</AppText>
          <Button variant="secondary" label="OK" onPress={closeSheet} />
        </Sheet>
      )}
      {isSheetOpen && !blockedReason && (
        <ConfirmSheet
          title={`Delete this ${recordName}?`}
          message="It is removed for your whole team. Sealed reports stay as they are."
          confirmLabel="Delete"
          onCancel={closeSheet}
          onConfirm={() => {
            closeSheet();
            void runAction(blockedTitle, onDelete);
          }}
        />
      )}
    </>
  );
}
