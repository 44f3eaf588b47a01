import { StyleSheet } from 'react-native';

import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Field, useControlStyle, type FieldProps } from './Field';
import { ArrowDown2Icon, type Icon } from './icons';
import { SpringPressable } from './SpringPressable';

interface Props extends FieldProps {
  icon: Icon;
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  icon: FieldIcon,
  value,
  placeholder,
  onPress,
  ...fieldProps
}: Props) {
  const palette = usePalette();
  const controlStyle = useControlStyle(!!fieldProps.error);
  return (
    <Field {...fieldProps}>
      <SpringPressable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={controlStyle}
      >
        <FieldIcon size={20} color={palette.secondaryText} />
        <AppText tone={value ? undefined : 'neutral'} numberOfLines={2} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        <ArrowDown2Icon size={16} color={palette.secondaryText} />
      </SpringPressable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16, marginVertical: 8 } });
