import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { formatDateTime } from '../../components/format';
import { ShieldTickIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { SealedReport } from '../../db/reports';

function HashRow({ label, hash }: { label: string; hash: string }) {
  return (
    <View style={styles.row}>
      <AppText variant="label">{label}</AppText>
      {/* Groups of 8 digits wrap at any width and are easy to compare. */}
      <AppText selectable style={styles.hash}>
        {hash.match(/.{1,8}/g)?.join(' ')}
      </AppText>
    </View>
  );
}

export function SealCard({ report }: { report: SealedReport }) {
  const { content, contentHash, auditProof } = report;
  return (
    <RowCard>
      <ListRow
        title={`Sealed ${formatDateTime(content.sealedAt)}`}
        subtitle="Any change would alter its fingerprint."
        leading={<IconTile icon={ShieldTickIcon} tone="success" />}
      />
      <HashRow label="Fingerprint (SHA-256)" hash={contentHash} />
      {auditProof && (
        <HashRow label={`Audit trail entry ${auditProof.sequence}`} hash={auditProof.chainValue} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 2, paddingVertical: 14 },
  hash: { fontSize: 13, lineHeight: 19, letterSpacing: 0.3, fontVariant: ['tabular-nums'] },
});
