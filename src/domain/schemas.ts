import { isValid, parseISO } from 'date-fns';
import { number, object, type Schema, string, ValidationError } from 'yup';

import { ARTICLE_UNITS, type ArticleUnit } from './entities';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY, MAX_SIGNER_NAME_LENGTH } from './limits';
import { INVALID_MACHINE_CODE_MESSAGE, MACHINE_CODE_PATTERN } from './machineCode';
import { RuleError } from './ruleError';
import { countCodePoints, sanitizeText } from './text';

export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PLAIN_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const QUANTITY_MESSAGE = `Quantity must be a whole number from 1 to ${MAX_QUANTITY}`;

/** Sanitized and trimmed text. Blank text becomes null. */
function defineText(label: string, maxLength = MAX_NAME_LENGTH) {
  return string()
    .transform((text: string | null) => (text && sanitizeText(text).trim()) || null)
    .nullable()
    .defined()
    .default(null)
    .test(
      'maxLength',
      `${label} can have at most ${maxLength} characters`,
      (text) => countCodePoints(text ?? '') <= maxLength,
    );
}

function definePlainDate(label: string) {
  return defineText(label).test(
    'plainDate',
    `${label} is not a valid date`,
    (date) => date === null || (PLAIN_DATE_PATTERN.test(date) && isValid(parseISO(date))),
  );
}

export const notesSchema = defineText('Notes', MAX_NOTES_LENGTH);

export const signerNameSchema = defineText('Name', MAX_SIGNER_NAME_LENGTH).required(
  'Enter the name of the person signing',
);

export interface CustomerInput {
  name: string;
  contactName?: string | null;
  phone?: string | null;
  email?: string | null;
  billingRef?: string | null;
  notes?: string | null;
}

export const customerSchema = object({
  name: defineText('Name').required("Enter the customer's name"),
  contactName: defineText('Contact person'),
  phone: defineText('Phone'),
  email: defineText('Email').matches(EMAIL_PATTERN, 'Enter an email like name@example.com'),
  billingRef: defineText('Billing reference'),
  notes: notesSchema,
});

export interface MachineInput {
  qrCode: string;
  locationLabel: string;
  customerId: string;
  installedAt?: string | null;
}

export const machineSchema = object({
  qrCode: defineText('Code')
    .required("Enter the machine's code")
    .matches(MACHINE_CODE_PATTERN, INVALID_MACHINE_CODE_MESSAGE),
  locationLabel: defineText('Location').required("Enter the machine's location"),
  customerId: string().required('Choose a customer'),
  installedAt: definePlainDate('Install date'),
});

export interface ArticleInput {
  name: string;
  sku?: string | null;
  unit: ArticleUnit;
}

export const articleSchema = object({
  name: defineText('Name').required("Enter the article's name"),
  sku: defineText('SKU'),
  unit: string().oneOf(ARTICLE_UNITS, 'Choose a unit').required('Choose a unit'),
});

export interface RestockLineInput {
  articleId: string;
  quantity: number | string;
  batch?: string | null;
  expiry?: string | null;
}

export const restockLineSchema = object({
  articleId: string().required('Choose an article'),
  quantity: number()
    .typeError(QUANTITY_MESSAGE)
    .required(QUANTITY_MESSAGE)
    .integer(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(MAX_QUANTITY, QUANTITY_MESSAGE),
  batch: defineText('Batch'),
  expiry: definePlainDate('Expiry date'),
});

/** Returns the cleaned value, or throws a RuleError for the first invalid field. */
export function parseInput<Value>(
  schema: Pick<Schema<Value>, 'validateSync'>,
  input: unknown,
  field?: string,
): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) throw new RuleError(error.message, error.path || field);
    throw error;
  }
}
