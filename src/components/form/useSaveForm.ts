import { useFormik, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { Schema } from 'yup';

import { RuleError } from '../../domain/ruleError';
import { playErrorHaptic } from '../feedback';
import { describeWriteError } from '../useUserAction';

interface Options<Values> {
  initialValues: Values;
  schema: Schema;
  save: (values: Values) => Promise<void>;
}

export type SaveForm<Values extends FormikValues> = ReturnType<typeof useSaveForm<Values>>;

/** A Formik form that saves once. A failure keeps the values and shows beside its field, if it has one. */
export function useSaveForm<Values extends FormikValues>({
  initialValues,
  schema,
  save,
}: Options<Values>) {
  // A second tap can arrive before the button has rendered as busy.
  const hasStartedSaving = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    // Validating on blur would clear an error that only the database can detect.
    validateOnBlur: false,
    async onSubmit(values, { setFieldError, setStatus }) {
      if (hasStartedSaving.current) return;
      hasStartedSaving.current = true;
      setStatus(undefined);
      try {
        await save(values);
      } catch (error) {
        hasStartedSaving.current = false;
        playErrorHaptic();
        if (error instanceof RuleError && error.field) setFieldError(error.field, error.message);
        else setStatus(describeWriteError(error));
      }
    },
  });

  function getFieldError(name: keyof Values & string): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  async function submit(): Promise<void> {
    if (!schema.isValidSync(formik.values)) playErrorHaptic();
    await formik.submitForm();
  }

  const saveError: string | undefined = formik.status;
  return { ...formik, saveError, getFieldError, submit };
}
