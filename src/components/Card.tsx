import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, usePalette } from '../theme';

export const ROW_CARD_PADDING = 14;

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }, style]}>{children}</View>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().divider }]} />;
}

/** A card of rows with a divider between each two. Use `CardList` for an unbounded number of rows. */
export function RowCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12 },
  rowCard: { paddingHorizontal: ROW_CARD_PADDING, paddingVertical: 2, gap: 0 },
  divider: { height: 1 },
});
