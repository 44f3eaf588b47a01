import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';

import { showSuccessToast } from '../feedback';
import { useSaveForm } from './useSaveForm';

interface Options<Values> {
  recordName: 'Article' | 'Customer' | 'Machine';
  /** Undefined for a new record. */
  recordId: string | undefined;
  initialValues: Values;
  schema: Schema;
  /** Resolves to the record's id. */
  save: (values: Values) => Promise<string>;
  /** Leaves the screen after a new record is saved. Defaults to going back. */
  onCreated?: (id: string) => void;
}

export type RecordForm<Values extends FormikValues> = ReturnType<typeof useRecordForm<Values>>;

/** The form of a `RecordFormScreen`: it closes once saved, and holds back a navigation that would lose input. */
export function useRecordForm<Values extends FormikValues>({
  recordName,
  recordId,
  save,
  onCreated,
  ...formOptions
}: Options<Values>) {
  const navigation = useNavigation();
  const isFinished = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isNew = recordId === undefined;

  /** Confirms a completed write with `message`, and leaves without asking. */
  function finish(message: string, leave: () => void = navigation.goBack): void {
    if (isFinished.current) return;
    isFinished.current = true;
    showSuccessToast(message);
    leave();
  }

  const form = useSaveForm({
    ...formOptions,
    async save(values, hasChanges) {
      // Writing unchanged values would overwrite an edit that synced while the form was open.
      const id = isNew || hasChanges ? await save(values) : recordId;
      finish(`${recordName} saved`, isNew && onCreated ? () => onCreated(id) : undefined);
    },
  });

  usePreventRemove(form.dirty, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isFinished.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const discardPrompt = blockedAction && {
    onCancel: () => setBlockedAction(null),
    onConfirm() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
  return { ...form, recordName, isNew, finish, discardPrompt };
}
