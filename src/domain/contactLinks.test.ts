import { createCallUrl, createMailUrl } from './contactLinks';

it.each([
  ['555-0100', 'tel:5550100'],
  ['+1 (555) 010.0199', 'tel:+15550100199'],
  ['(+1) 555 0100', 'tel:+15550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['Desk: 555 0100 ext. 12', 'tel:5550100'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createCallUrl(phone)).toBe(expectedUrl);
});

it('keeps a question mark in an address from adding a header', () => {
  expect(createMailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
