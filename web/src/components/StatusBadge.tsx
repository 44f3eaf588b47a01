import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import classes from './tinted.module.css';
import { getToneStyle } from './toneStyle';

interface StatusBadgeProps {
  tone: Tone;
  icon?: Icon;
  children: ReactNode;
}

export function StatusBadge({ tone, icon: BadgeIcon, children }: StatusBadgeProps) {
  return (
    <span className={classes.badge} style={getToneStyle(tone)}>
      {BadgeIcon && <BadgeIcon size={14} variant="Bold" aria-hidden />}
      {children}
    </span>
  );
}
