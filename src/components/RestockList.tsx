import { StyleSheet, View } from 'react-native';

import type { RestockLine } from '../domain/report';
import { AppText } from './AppText';
import { RowCard } from './Card';
import { formatBatch, formatExpiry, formatQuantity, joinDetails } from './reportLabels';

export function RestockList({ lines }: { lines: RestockLine[] }) {
  return (
    <RowCard>
      {lines.map((line) => {
        const details = joinDetails(formatBatch(line), formatExpiry(line));
        return (
          <View key={line.id} accessible style={styles.line}>
            <View style={styles.summary}>
              <AppText style={styles.article}>{line.articleName}</AppText>
              <AppText variant="strong">{formatQuantity(line)}</AppText>
            </View>
            {details !== '' && <AppText variant="caption">{details}</AppText>}
          </View>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 2, paddingVertical: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  article: { flexGrow: 1, flexBasis: '50%' },
});
