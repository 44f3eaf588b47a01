import { Group, Stack, Text, Title } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  description: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, action }: EmptyStateProps) {
  return (
    <Stack align="center" gap={4} py={48} px="md" ta="center">
      <IconTile icon={icon} tone={tone} size={60} />
      <Title order={2} mt="sm">
        {title}
      </Title>
      <Text c="dimmed" maw={460} style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {action && (
        <Group mt="md" gap="xs" justify="center">
          {action}
        </Group>
      )}
    </Stack>
  );
}
