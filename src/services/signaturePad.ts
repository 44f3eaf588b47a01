import type { ComponentType } from 'react';

export interface SignaturePadProps {
  accessibilityLabel: string;
  onStrokeStart: () => void;
  onStrokeEnd: () => void;
  /** Called after each stroke with the drawing as a PNG data URL, or with null when the pad is empty. */
  onChange: (pngDataUrl: string | null) => void;
}

/** Fills its parent with dark ink on a transparent background. Remount it with a new `key` to clear it. */
export type SignaturePad = ComponentType<SignaturePadProps>;
