import { Text } from '@mantine/core';

import type { Schemas } from '../api/client';
import { formatNumber } from '../format/numbers';
import classes from './surfaces.module.css';

interface AuditHashesProps {
  contentHash: string;
  auditProof: Schemas['AuditProof'];
}

export function AuditHashes({ contentHash, auditProof }: AuditHashesProps) {
  return (
    <div>
      <Text c="dimmed" size="sm">
        Content hash (SHA-256)
      </Text>
      <code className={classes.hash}>{contentHash}</code>
      <Text c="dimmed" size="sm" mt="sm">
        Audit proof, entry {formatNumber(auditProof.sequence)}
      </Text>
      <code className={classes.hash}>{auditProof.chainValue}</code>
    </div>
  );
}
