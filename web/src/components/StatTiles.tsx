import { Skeleton } from '@mantine/core';

import { formatNumber } from '../format/numbers';
import classes from './surfaces.module.css';

interface StatTile {
  label: string;
  /** Undefined while loading. */
  value: string | number | undefined;
}

export function StatTiles({ tiles }: { tiles: StatTile[] }) {
  return (
    <div className={classes.tiles}>
      {tiles.map(({ label, value }) => (
        <dl key={label} className={classes.tile} role="group" aria-label={label}>
          <dt>{label}</dt>
          <dd>
            {value === undefined && <Skeleton h={22} w={72} my={4} />}
            {typeof value === 'number' ? formatNumber(value) : value}
          </dd>
        </dl>
      ))}
    </div>
  );
}
