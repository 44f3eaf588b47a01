import { Group } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { IconTile } from './IconTile';
import { TwoLineCell } from './TwoLineCell';

interface NameCellProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  detail?: ReactNode;
}

export function NameCell({ icon, tone, title, detail }: NameCellProps) {
  return (
    <Group gap="sm" wrap="nowrap">
      <IconTile icon={icon} tone={tone} size={36} />
      <TwoLineCell title={title} detail={detail} />
    </Group>
  );
}
