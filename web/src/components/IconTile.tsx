import type { Icon } from 'iconsax-reactjs';

import type { Tone } from '../theme/theme';
import classes from './tinted.module.css';
import { getToneStyle } from './toneStyle';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: TileIcon, tone = 'accent', size = 40 }: IconTileProps) {
  return (
    <span className={classes.iconTile} style={{ ...getToneStyle(tone), width: size, height: size }}>
      <TileIcon size={size / 2} aria-hidden />
    </span>
  );
}
