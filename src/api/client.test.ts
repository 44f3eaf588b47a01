import { createApiClient } from './client';

const api = createApiClient({ apiUrl: 'https://vendseal.example.com/', token: 'secret' });

afterEach(() => jest.useRealTimers());

it('uploads a file with its content type and the token', async () => {
  const uploadFile = jest.fn(async () => ({ status: 200, body: '{"remoteKey":"a.png"}' }));

  await api.uploadFile({ uploadFile }, 'a.png', new AbortController().signal);

  expect(uploadFile.mock.lastCall[1]).toMatchObject({
    url: 'https://vendseal.example.com/media/a.png',
    headers: { Authorization: 'Bearer secret', 'Content-Type': 'image/png' },
  });
});

it('times out a stalled upload', async () => {
  jest.useFakeTimers();
  const uploadFile = (_name, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const upload = api.uploadFile({ uploadFile }, 'a.png', new AbortController().signal);
  jest.runAllTimers();

  await expect(upload).rejects.toMatchObject({ kind: 'unreachable' });
});
