import { Box, Button, Text } from '@mantine/core';
import { Danger } from 'iconsax-reactjs';
import { Link } from 'react-router';

import type { Schemas } from '../../api/client';
import { IconRow } from '../../components/IconRow';
import { formatCount } from '../../format/numbers';
import { describeFinding } from './auditTexts';

function getLink({ reportId, entity, kind, identifier }: Schemas['AuditFinding']) {
  if (reportId) return { to: `/reports/${reportId}`, children: 'Open report' };
  if (entity === 'entry' && kind === 'altered') {
    return { to: `/audit?sequence=${identifier}`, children: 'Show entry' };
  }
  return undefined;
}

export function FindingList({ result }: { result: Schemas['VerificationResult'] }) {
  const unlistedCount = result.problemCount - result.findings.length;

  return (
    <Box mt="sm" px={6}>
      {result.findings.map((finding, index) => {
        const link = getLink(finding);
        return (
          <IconRow
            key={index}
            icon={Danger}
            tone="danger"
            title={describeFinding(finding)}
            description={finding.recordName}
            action={link && <Button component={Link} variant="subtle" flex="none" {...link} />}
          />
        );
      })}
      {unlistedCount > 0 && (
        <Text c="dimmed" size="sm" mt="xs">
          And {formatCount(unlistedCount, 'more problem')}. Whoever runs your server can list them
          all.
        </Text>
      )}
    </Box>
  );
}
