import { formatServiceAge } from './serviceAge';

const CURRENT_TIME = new Date(2027, 0, 10, 0, 30);

it.each([
  [new Date(2027, 0, 10, 0, 10), 'Today'],
  [new Date(2027, 0, 9, 23, 50), 'Yesterday'],
  [new Date(2026, 11, 1), '40 days ago'],
  [new Date(2026, 6, 10), '6 months ago'],
  [new Date(2027, 2, 1), 'Today'],
])('formats a service at %s as %s', (serviceTime, expectedText) => {
  expect(formatServiceAge(serviceTime.toISOString(), CURRENT_TIME)).toBe(expectedText);
});
