import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, caption, trailing }: Props) {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {!!caption && <AppText variant="caption">{caption}</AppText>}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: 26,
    marginTop: 8,
    marginBottom: -2,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
