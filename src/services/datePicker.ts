import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  /** A plain date, `YYYY-MM-DD`. */
  initialDate: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
}

/** Open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
