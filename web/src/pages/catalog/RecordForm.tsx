import { Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, showError, showFormError, showSuccess } from '../../api/errors';
import { FormFooter } from '../../components/FormFooter';
import { Notice } from '../../components/Notice';
import { mergeEdits } from './mergeEdits';
import type { FormValues, RecordEditor, VersionedRow } from './RecordEditor';

interface RecordFormProps<Row extends VersionedRow, Values extends FormValues> {
  editor: RecordEditor<Row, Values>;
  /** Absent for a new record. Only its first value counts, so a live update keeps typed text. */
  row?: Row;
  onClose: () => void;
}

export function RecordForm<Row extends VersionedRow, Values extends FormValues>({
  editor,
  row,
  onClose,
}: RecordFormProps<Row, Values>) {
  const [baseRow, setBaseRow] = useState(row);
  const [hasMergedEdits, setHasMergedEdits] = useState(false);
  const form = useForm<Values>({ initialValues: editor.getValues(row), validate: editor.validate });

  async function mergeStoredRow(rowId: string) {
    const { data: storedRow } = await editor.load(rowId);
    const storedValues = editor.getValues(storedRow);
    const merge = mergeEdits(editor.getValues(baseRow), form.getValues(), storedValues);
    form.setValues(merge.values);
    for (const field of merge.conflictingFields) {
      const value = editor.idFields?.includes(field) ? null : storedValues[field];
      form.setFieldError(field, `Someone else changed this${value ? ` to “${value}”` : ' too'}`);
    }
    setBaseRow(storedRow);
    setHasMergedEdits(true);
  }

  const save = useMutation({
    mutationFn: (values: Values) =>
      baseRow
        ? editor.update(baseRow.id, { ...values, expectedUpdatedAt: baseRow.updatedAt })
        : editor.create(values),
    onSuccess: () => {
      showSuccess(`The ${editor.noun} is saved.`);
      form.resetDirty();
      onClose();
    },
    onError: async (error) => {
      if (baseRow && error instanceof ApiError && error.code === 'edit_conflict') {
        await mergeStoredRow(baseRow.id).catch(showError);
      } else {
        showFormError(form, error);
      }
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((values) => save.mutate(values))}>
      <Stack gap="sm">
        {hasMergedEdits && (
          <Notice tone="warning" title={`Someone else has just changed this ${editor.noun}`}>
            Nothing is saved yet. The form now shows their changes together with yours. Check it and
            save again.
          </Notice>
        )}
        <editor.Fields form={form} />
        <FormFooter
          submitLabel="Save"
          isPending={save.isPending}
          hasUnsavedChanges={form.isDirty}
          onCancel={onClose}
        />
      </Stack>
    </form>
  );
}
