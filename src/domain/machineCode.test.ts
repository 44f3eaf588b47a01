import { parseMachineCode } from './machineCode';

it.each([
  [' vm_01-A\n', 'vm_01-A'],
  ['a'.repeat(64), 'a'.repeat(64)],
])('accepts %j', (payload, expectedCode) => {
  expect(parseMachineCode(payload)).toBe(expectedCode);
});

it.each(['', '  ', 'a'.repeat(65), 'VM 1', 'VM\n1', 'https://example.com', 'Münster'])(
  'rejects %j',
  (payload) => {
    expect(parseMachineCode(payload)).toBeNull();
  },
);
