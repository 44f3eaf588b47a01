import type { FormValidateInput, UseFormReturnType } from '@mantine/form';
import type { ComponentType } from 'react';

export interface VersionedRow {
  id: string;
  updatedAt: string;
}

export type FormValues = Record<string, string | boolean | null>;

/** How the office loads, shows and saves one kind of record. */
export interface RecordEditor<Row extends VersionedRow, Values extends FormValues> {
  noun: string;
  /** Without `row`, returns the values of a new record. */
  getValues: (row?: Row) => Values;
  validate: FormValidateInput<Values>;
  /** Fields whose value means nothing to users, so that no message quotes it. */
  idFields?: (keyof Values)[];
  Fields: ComponentType<{ form: UseFormReturnType<Values> }>;
  load: (id: string) => Promise<{ data?: Row }>;
  create: (values: Values) => Promise<unknown>;
  update: (id: string, values: Values & { expectedUpdatedAt: string }) => Promise<unknown>;
}
