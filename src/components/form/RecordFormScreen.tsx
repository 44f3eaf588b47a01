import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../redux/hooks';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { LockIcon } from '../icons';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SaveButton } from './SaveButton';
import type { RecordForm } from './useRecordForm';

interface Props<Values extends FormikValues> {
  form: RecordForm<Values>;
  title: string;
  children: ReactNode;
}

export function RecordFormScreen<Values extends FormikValues>({
  form,
  title,
  children,
}: Props<Values>) {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const recordName = form.recordName.toLowerCase();
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={isAdmin && <SaveButton form={form} label={`Save ${recordName}`} />}
    >
      {isAdmin ? (
        children
      ) : (
        <EmptyState
          icon={LockIcon}
          tone="neutral"
          title={`Only admins change ${recordName}s`}
          message="Ask an admin of your team. The change reaches this phone by itself."
        >
          <Button variant="link" label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {form.discardPrompt && (
        <ConfirmSheet
          title="Discard your changes?"
          message={`What you entered for this ${recordName} isn't saved yet.`}
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          {...form.discardPrompt}
        />
      )}
    </Screen>
  );
}
