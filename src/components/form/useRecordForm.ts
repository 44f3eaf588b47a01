import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { showSuccessToast } from '../feedback';
import { useSaveForm } from './useSaveForm';

interface Options<Values> {
  recordName: 'Article' | 'Customer' | 'Machine';
  /** Undefined for a new record. */
  recordId: string | undefined;
  /** The record as it is stored now, which a sync can change while the form is open. */
  storedValues: Values;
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
  storedValues,
  schema,
  save,
  onCreated,
}: Options<Values>) {
  const navigation = useNavigation();
  const isFinished = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [initialValues] = useState(storedValues);
  const isNew = recordId === undefined;

  /** Confirms a completed write with `message`, and leaves without asking. */
  function finish(message: string, leave: () => void = navigation.goBack): void {
    if (isFinished.current) return;
    isFinished.current = true;
    showSuccessToast(message);
    leave();
  }

  const form = useSaveForm({
    initialValues,
    schema,
    async save(values) {
      // Only the edited fields are applied, which keeps an edit that synced in the meantime.
      const edits = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
      const hasChanges = isNew || edits.length > 0;
      const id = hasChanges
        ? await save({ ...storedValues, ...Object.fromEntries(edits) })
        : recordId;
      finish(`${recordName} saved`, isNew && onCreated ? () => onCreated(id) : undefined);
    },
  });

  usePreventRemove(form.dirty, ({ data: { action } }) => {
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
  return { ...form, recordName, finish, discardPrompt };
}
