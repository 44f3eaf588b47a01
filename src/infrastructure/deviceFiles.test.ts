import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(1, 2, 3);
const REQUEST = {
  url: 'https://example.com/media/a.jpg',
  headers: { 'Content-Type': 'image/jpeg' },
  signal: new AbortController().signal,
};

let userCount = 0;
const openDirectory = () => deviceFiles.openMediaDirectory(`user-${userCount++}`);

afterEach(() => jest.restoreAllMocks());

it('stores a file under the document directory', async () => {
  const directory = openDirectory();

  await directory.writeFile('a.jpg', BYTES);

  const uri = await directory.getFileUri('a.jpg');
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).bytes()).toEqual(BYTES);
});

it('replaces a file of the same name', async () => {
  const directory = openDirectory();
  await directory.writeFile('a.jpg', BYTES);

  await directory.writeFile('a.jpg', BYTES);

  expect(await directory.listFileNames()).toEqual(['a.jpg']);
});

it('keeps the files of different users apart', async () => {
  await openDirectory().writeFile('a.jpg', BYTES);

  const otherDirectory = openDirectory();

  expect(await otherDirectory.listFileNames()).toEqual([]);
  expect(await otherDirectory.getFileUri('a.jpg')).toBeNull();
});

it('rejects a short write and leaves no partial file', async () => {
  const directory = openDirectory();
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(directory.writeFile('a.jpg', BYTES)).rejects.toThrow('Wrote 1 of 3 bytes');

  expect(await directory.listFileNames()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

it('deletes a file', async () => {
  const directory = openDirectory();
  await directory.writeFile('a.jpg', BYTES);

  await directory.deleteFile('a.jpg');

  expect(await directory.listFileNames()).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(openDirectory().deleteFile('a.jpg')).resolves.toBeUndefined();
});

it('uploads with PUT in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 402, body: '' });

  const response = await openDirectory().uploadFile('a.jpg', REQUEST);

  expect(response.status).toBe(402);
  expect(upload).toHaveBeenCalledWith(REQUEST.url, {
    httpMethod: 'PUT',
    headers: REQUEST.headers,
    signal: REQUEST.signal,
    sessionType: 'foreground',
  });
});

it('stores a completed download', async () => {
  const directory = openDirectory();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file.write(BYTES));

  await directory.downloadFile('a.jpg', REQUEST);

  expect(await directory.listFileNames()).toEqual(['a.jpg']);
});

it('leaves no partial file after an interrupted download', async () => {
  const directory = openDirectory();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write(BYTES.slice(0, 1));
    throw new Error('Connection reset');
  });

  await expect(directory.downloadFile('a.jpg', REQUEST)).rejects.toThrow('Connection reset');

  expect(await directory.listFileNames()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});
