import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useControlStyle, type FieldProps } from './Field';
import type { Icon } from './icons';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  icon?: Icon;
}

export function TextField({ label, error, hint, icon: FieldIcon, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle(!!error, isFocused);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={controlStyle}>
        {FieldIcon && <FieldIcon size={20} color={palette.secondaryText} />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, inputProps.style]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } });
