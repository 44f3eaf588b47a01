import { Box, Text } from '@mantine/core';
import { type Icon, InfoCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import classes from './tinted.module.css';
import { getToneStyle } from './toneStyle';

interface NoticeProps {
  tone: Tone;
  title: string;
  icon?: Icon;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  icon: NoticeIcon = InfoCircle,
  action,
  children,
}: NoticeProps) {
  return (
    <div
      className={classes.notice}
      style={getToneStyle(tone)}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <NoticeIcon size={22} aria-hidden />
      <Box flex={1}>
        <Text fw={600}>{title}</Text>
        {children}
      </Box>
      {action}
    </div>
  );
}
