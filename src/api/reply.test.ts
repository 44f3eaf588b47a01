import { parseReply } from './reply';

const ERROR_BODY = JSON.stringify({ code: 'some_code', message: 'Some message' });
const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

it('returns a body that has the expected key', () => {
  expect(parseReply({ status: 200, body: '{"results":[]}' }, 'results')).toEqual({ results: [] });
});

it.each([
  [401, 'unauthenticated'],
  [402, 'subscriptionRequired'],
  [422, 'rejected'],
  [429, 'rateLimited'],
  [503, 'unreachable'],
])("classifies the server's %i as %s", (status, kind) => {
  expect(() => parseReply({ status, body: ERROR_BODY }, 'results')).toThrow(
    expect.objectContaining({ kind, code: 'some_code', message: 'Some message' }),
  );
});

it.each([
  [200, PORTAL_PAGE, 'results'],
  [200, PORTAL_PAGE, null],
  [200, '{"login":"required"}', 'results'],
  [200, '{"results":[', 'results'],
  [200, 'null', 'results'],
  [204, '', 'results'],
  [401, PORTAL_PAGE, 'results'],
  [403, PORTAL_PAGE, 'results'],
])('classifies a foreign %i with body %j as unreachable', (status, body, expectedKey) => {
  expect(() => parseReply({ status, body }, expectedKey)).toThrow(
    expect.objectContaining({ kind: 'unreachable' }),
  );
});
