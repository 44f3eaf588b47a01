import type { CSSProperties } from 'react';

import type { Tone } from '../theme/theme';

/** The tone's color on its tint. */
export function getToneStyle(tone: Tone): CSSProperties {
  return { color: `var(--color-${tone})`, background: `var(--color-${tone}-tint)` };
}
