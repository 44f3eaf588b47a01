import { ShieldTick } from 'iconsax-reactjs';

import classes from './layout.module.css';

export function Brand() {
  return (
    <div className={classes.brand}>
      <span className={classes.logo}>
        <ShieldTick size={20} variant="Bold" aria-hidden />
      </span>
      <span className={classes.label}>Vendseal</span>
    </div>
  );
}
