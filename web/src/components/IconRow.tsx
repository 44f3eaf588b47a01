import { Box, Text } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { IconTile } from './IconTile';
import classes from './surfaces.module.css';

interface IconRowProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  action?: ReactNode;
}

/** A list row. Adjacent rows get a divider. */
export function IconRow({ icon, tone, title, description, action }: IconRowProps) {
  return (
    <div className={classes.iconRow} role="group" aria-label={title}>
      <IconTile icon={icon} tone={tone} />
      <Box flex={1}>
        <Text fw={600}>{title}</Text>
        <Text c="dimmed" size="sm">
          {description}
        </Text>
      </Box>
      {action}
    </div>
  );
}
