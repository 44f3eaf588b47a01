import type { FormikValues } from 'formik';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '../TextField';
import type { SaveForm } from './useSaveForm';

interface Props<Values extends FormikValues> extends TextFieldProps {
  form: SaveForm<Values>;
  name: keyof Values & string;
  /** The return key moves to the next input instead of closing the keyboard. */
  hasNext?: boolean;
}

const NEXT_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export function FormTextField<Values extends FormikValues>({
  form,
  name,
  hasNext = false,
  ...fieldProps
}: Props<Values>) {
  return (
    <TextField
      value={form.values[name] ?? ''}
      error={form.getFieldError(name)}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={() => void form.setFieldTouched(name)}
      {...(hasNext && NEXT_INPUT_PROPS)}
      {...fieldProps}
    />
  );
}
