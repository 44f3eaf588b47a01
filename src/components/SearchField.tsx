import { StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, usePalette } from '../theme';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { CloseCircleIcon, SearchNormal1Icon } from './icons';

interface Props {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.card }]}>
      <SearchNormal1Icon size={18} color={palette.secondaryText} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={CloseCircleIcon}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHT.input,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.control,
  },
});
