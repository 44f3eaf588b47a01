import { Box, Button, Group, Progress, Text, Title } from '@mantine/core';
import { CloudCross, type Icon, ShieldCross, ShieldSearch, ShieldTick } from 'iconsax-reactjs';

import { getErrorMessage } from '../../api/errors';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { formatCount, formatNumber } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';
import type { Tone } from '../../theme/theme';
import { FindingList } from './FindingList';
import { useVerification } from './useVerification';

interface Summary {
  icon: Icon;
  tone: Tone;
  title: string;
  description: string;
}

function summarizeVerification(
  { data: result, error, isPending, progress }: ReturnType<typeof useVerification>,
  formatDateTime: (instant: Date) => string,
): Summary {
  if (isPending) {
    const description = progress
      ? `${formatNumber(progress.checked)} of ${formatNumber(progress.total)} entries and files checked`
      : 'Starting…';
    return { icon: ShieldSearch, tone: 'info', title: 'Verifying your records', description };
  }
  if (error) {
    const description = getErrorMessage(error);
    return {
      icon: CloudCross,
      tone: 'warning',
      title: "The verification didn't finish",
      description,
    };
  }
  if (!result) {
    const description =
      'Checks that no record was changed, removed or reordered, and that every photo and signature is intact.';
    return { icon: ShieldSearch, tone: 'accent', title: 'Verify your records', description };
  }
  const description = `${formatNumber(result.total)} entries and files checked on ${formatDateTime(result.finishedAt)}.`;
  if (result.problemCount === 0) {
    return { icon: ShieldTick, tone: 'success', title: 'Everything is intact', description };
  }
  return {
    icon: ShieldCross,
    tone: 'danger',
    title: `${formatCount(result.problemCount, 'problem')} found`,
    description: `${description} Tell whoever runs your Vendseal server: a backup may hold the originals.`,
  };
}

export function VerificationCard() {
  const verification = useVerification();
  const { formatDateTime } = useDateFormat();
  const { icon, tone, title, description } = summarizeVerification(verification, formatDateTime);
  const { data: result, isIdle, isPending, progress } = verification;

  return (
    <Card>
      <Group wrap="nowrap">
        <IconTile icon={icon} tone={tone} size={52} />
        <Box flex={1} role="status">
          <Title order={2}>{title}</Title>
          <Text c="dimmed" size="sm">
            {description}
          </Text>
        </Box>
        <Button
          variant={isIdle ? 'filled' : 'default'}
          flex="none"
          loading={isPending}
          onClick={() => verification.mutate()}
        >
          {isIdle ? 'Verify now' : 'Verify again'}
        </Button>
      </Group>
      {isPending && (
        <Progress
          mt="md"
          radius="xl"
          aria-label="Verification progress"
          value={progress?.total ? (100 * progress.checked) / progress.total : 0}
        />
      )}
      {result && result.problemCount > 0 && <FindingList result={result} />}
    </Card>
  );
}
