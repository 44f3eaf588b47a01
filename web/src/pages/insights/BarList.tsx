import { Progress, Tooltip } from '@mantine/core';
import { Link } from 'react-router';

import classes from './insights.module.css';

export interface BarSegment {
  value: number;
  color: string;
  tooltip?: string;
}

export interface Bar {
  key: string;
  label: string;
  detail?: string | null;
  valueText: string;
  segments: BarSegment[];
  path: string;
}

function getBarValue(bar: Bar): number {
  return bar.segments.reduce((sum, segment) => sum + segment.value, 0);
}

/** A ranking as horizontal bars. Each bar is a link. */
export function BarList({ bars }: { bars: Bar[] }) {
  const maxValue = Math.max(1, ...bars.map(getBarValue));

  return (
    <ol className={classes.barList}>
      {bars.map(({ key, label, detail, valueText, segments, path }) => (
        <li key={key}>
          <Link to={path} className={classes.bar}>
            <span className={classes.barLabel} title={label}>
              {label} <span>{detail}</span>
            </span>
            <span className={classes.barValue}>{valueText}</span>
            <Progress.Root size={10} radius="xl" className={classes.barTrack} aria-hidden>
              {segments.map(({ value, color, tooltip }) => (
                <Tooltip key={color} label={tooltip} disabled={!tooltip}>
                  <Progress.Section
                    value={(100 * value) / maxValue}
                    color={color}
                    withAria={false}
                  />
                </Tooltip>
              ))}
            </Progress.Root>
          </Link>
        </li>
      ))}
    </ol>
  );
}
