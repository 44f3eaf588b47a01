import { Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CloudCross, Link21, Mobile, Refresh2 } from 'iconsax-reactjs';

import { showError, showSuccess } from '../../api/errors';
import { sessionQuery } from '../../api/queryClient';
import { ArchiveButton } from '../../components/ArchiveButton';
import { IconRow } from '../../components/IconRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDateFormat } from '../../format/useDateFormat';
import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { type Session, useSession } from '../../session/SessionContext';
import { useSignOut } from '../../session/useSignOut';

function describeRenewal({ isOwner, ownerName, ownerEmail, plan }: Session['entitlement']): string {
  if (!isOwner) return `Ask the account owner, ${ownerName} (${ownerEmail}).`;
  const alternative = plan.contact ? `, or contact ${plan.contact}` : '';
  return `Open Subscription in the phone app${alternative}.`;
}

export function SubscriptionPage() {
  const { user, entitlement } = useSession();
  const { formatDay } = useDateFormat();
  const { refetch, isFetching } = useQuery(sessionQuery);
  const signOut = useSignOut();
  const { expiresAt } = entitlement;

  async function checkAgain() {
    const { data, error } = await refetch();
    if (error) showError(error);
    else if (!data?.entitlement.active) showSuccess('Checked. The subscription is not active yet.');
  }

  return (
    <StandaloneLayout width={600}>
      <title>Subscription · Vendseal</title>
      <Stack>
        <Box p="lg" bdrs="xl" c="white" bg="var(--gradient-plan)">
          <Group justify="space-between" align="flex-start" mb="lg">
            <Box p={14} lh={0} bdrs="lg" bg="var(--color-on-dark-fill)">
              <CloudCross size={26} variant="Bold" aria-hidden />
            </Box>
            <StatusBadge tone="warning">
              {expiresAt ? `Expired ${formatDay(expiresAt)}` : 'Not subscribed'}
            </StatusBadge>
          </Group>
          <Title order={1}>
            {expiresAt ? 'Your subscription has expired' : 'The office needs a subscription'}
          </Title>
          <Text mt={4}>
            {expiresAt
              ? `The office is paused for ${user.orgName}. Nothing has been deleted.`
              : `It opens for ${user.orgName} as soon as Vendseal Cloud is active.`}
          </Text>
        </Box>
        <div>
          <IconRow
            icon={Refresh2}
            title={expiresAt ? 'How to renew' : 'How to subscribe'}
            description={describeRenewal(entitlement)}
          />
          <IconRow
            icon={Mobile}
            title="Technicians keep working"
            description="Reports stay on their phones and upload once it is active."
          />
          {expiresAt && (
            <IconRow
              icon={Link21}
              title="Shared links are paused"
              description="They open again after you renew."
            />
          )}
        </div>
        <Group gap="xs">
          <Button loading={isFetching} onClick={checkAgain}>
            Check again
          </Button>
          <ArchiveButton />
          <Button variant="subtle" ml="auto" onClick={() => signOut.mutate({})}>
            Sign out
          </Button>
        </Group>
      </Stack>
    </StandaloneLayout>
  );
}
