import {
  customerSchema,
  machineSchema,
  notesSchema,
  parseInput,
  restockLineSchema,
  signerNameSchema,
} from './schemas';

const LINE = { articleId: 'article', quantity: 1 };
const MACHINE = { qrCode: 'VM-1', locationLabel: 'Canteen', customerId: 'customer' };

it('trims text and turns blank text into null', () => {
  expect(parseInput(customerSchema, { name: ' Harbor ', phone: '  ' })).toMatchObject({
    name: 'Harbor',
    phone: null,
    email: null,
  });
});

it('strips NUL and repairs lone surrogates', () => {
  expect(parseInput(notesSchema, 'a\0b\ud83d\0\ude00😀')).toBe('ab\ufffd\ufffd😀');
});

it('counts a length in code points', () => {
  expect(signerNameSchema.isValidSync('😀'.repeat(80))).toBe(true);
  expect(signerNameSchema.isValidSync('😀'.repeat(81))).toBe(false);
});

it.each([1, '24', 9999])('accepts the quantity %j', (quantity) => {
  expect(parseInput(restockLineSchema, { ...LINE, quantity }).quantity).toBe(Number(quantity));
});

it.each([
  ['quantity', 0, restockLineSchema, LINE],
  ['quantity', 10_000, restockLineSchema, LINE],
  ['quantity', 1.5, restockLineSchema, LINE],
  ['quantity', '', restockLineSchema, LINE],
  ['quantity', 'ten', restockLineSchema, LINE],
  ['expiry', '2027-02-30', restockLineSchema, LINE],
  ['expiry', '2027-02', restockLineSchema, LINE],
  ['qrCode', 'VM 1', machineSchema, MACHINE],
  ['locationLabel', ' \0 ', machineSchema, MACHINE],
  ['customerId', '', machineSchema, MACHINE],
  ['email', 'contact', customerSchema, { name: 'Harbor' }],
])('names the field when %s is %j', (field, value, schema, validInput) => {
  expect(() => parseInput(schema, { ...validInput, [field]: value })).toThrow(
    expect.objectContaining({ name: 'RuleError', field }),
  );
});
