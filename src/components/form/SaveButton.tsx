import type { FormikValues } from 'formik';

import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TickCircleIcon, Warning2Icon } from '../icons';
import type { SaveForm } from './useSaveForm';

interface Props<Values extends FormikValues> {
  form: SaveForm<Values>;
  label: string;
}

/** Submits `form`, and says why it was not saved, because the field at fault may be scrolled away. */
export function SaveButton<Values extends FormikValues>({ form, label }: Props<Values>) {
  return (
    <>
      {!!form.saveError && (
        <Banner tone="danger" icon={Warning2Icon} title="Not saved" message={form.saveError} />
      )}
      {form.submitCount > 0 && !form.isValid && (
        <AppText variant="caption" tone="danger">
          Not saved yet. Check the marked fields.
        </AppText>
      )}
      <Button
        label={label}
        icon={TickCircleIcon}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
