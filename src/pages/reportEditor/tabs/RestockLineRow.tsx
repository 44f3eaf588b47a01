import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { TrashIcon } from '../../../components/icons';
import {
  formatBatch,
  formatExpiry,
  joinDetails,
  UNIT_LABELS,
} from '../../../components/reportLabels';
import { SpringPressable } from '../../../components/SpringPressable';
import { TextField } from '../../../components/TextField';
import { useIsCompact } from '../../../components/useIsCompact';
import { removeRestockLine, updateRestockLine } from '../../../db/draftEdits';
import type { RestockLine } from '../../../domain/report';
import { useUserStorage } from '../../../redux/hooks';
import { BLOCK_GAP, HEIGHT } from '../../../theme';
import { useEditor, useSavedValue } from '../EditorContext';
import { QuantityStepper } from './QuantityStepper';

export function RestockLineRow({ line }: { line: RestockLine }) {
  const storage = useUserStorage();
  const { draft, saver } = useEditor();
  const isCompact = useIsCompact();
  const [isExpanded, setIsExpanded] = useState(false);
  const { value, error, changeValue } = useSavedValue(
    line.id,
    { quantity: String(line.quantity), batch: line.batch ?? '', expiry: line.expiry },
    (input) => updateRestockLine(storage, draft.id, line.id, input),
  );
  const batchError = error?.field === 'batch' ? error.message : undefined;

  return (
    <View style={styles.line}>
      <View style={[styles.summary, !isCompact && styles.wideSummary]}>
        <SpringPressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.article, !isCompact && styles.wideArticle]}
        >
          <AppText variant="strong">{line.articleName}</AppText>
          <AppText variant="caption">
            {joinDetails(UNIT_LABELS[line.unit], formatBatch(line))}
          </AppText>
          {!!line.expiry && <AppText variant="caption">{formatExpiry(line)}</AppText>}
        </SpringPressable>
        <View style={!isCompact && styles.wideStepper}>
          <QuantityStepper
            articleName={line.articleName}
            value={value.quantity}
            hasError={error?.field === 'quantity'}
            onChange={(quantity) => changeValue({ ...value, quantity })}
          />
        </View>
      </View>
      {error && !batchError && (
        <AppText variant="caption" tone="danger" role="alert">
          {error.message}
        </AppText>
      )}
      {(isExpanded || !!batchError) && (
        <>
          <TextField
            label="Batch"
            placeholder="Optional"
            value={value.batch}
            error={batchError}
            onChangeText={(batch) => changeValue({ ...value, batch })}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
          <DateField
            label="Expiry date"
            value={value.expiry}
            onChange={(expiry) => changeValue({ ...value, expiry })}
          />
          <Button
            variant="danger"
            icon={TrashIcon}
            label="Remove line"
            onPress={() => saver.save(line.id, () => removeRestockLine(storage, draft.id, line.id))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: BLOCK_GAP, paddingVertical: 14 },
  summary: { gap: 10 },
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
  article: { justifyContent: 'center', minHeight: HEIGHT.touchTarget },
  wideArticle: { flex: 1 },
  wideStepper: { width: 141 },
});
