import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService, MediaDirectory } from '../services/files';

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

function openMediaDirectory(userId: string): MediaDirectory {
  const directory = new Directory(Paths.document, 'media', userId);

  /** Fills a cache file and then moves it, so that the media directory never holds a partial file. */
  async function storeFile(name: string, fillFile: (file: File) => Promise<unknown>) {
    const temporaryName = `${randomUUID()}.partial`;
    try {
      const file = new File(Paths.cache, temporaryName);
      await fillFile(file);
      directory.create({ intermediates: true, idempotent: true });
      await file.move(new File(directory, name), { overwrite: true });
    } finally {
      // `move` changes the URI of `file` to its destination, so the cleanup needs its own instance.
      deleteIfExists(new File(Paths.cache, temporaryName));
    }
  }

  return {
    readTemporaryFile: (uri) => new File(uri).bytes(),

    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

    writeFile: (name, bytes) =>
      storeFile(name, async (file) => {
        file.write(bytes);
        // Android issues a single channel write, which stops short on a full disk without throwing.
        if (file.size !== bytes.length) {
          throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${name}`);
        }
      }),

    async getFileUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },

    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),

    deleteFile: async (name) => deleteIfExists(new File(directory, name)),

    uploadFile: (name, { url, headers, signal }) =>
      new File(directory, name).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        sessionType: 'foreground',
      }),

    downloadFile: (name, { url, headers, signal }) =>
      storeFile(name, (file) => File.downloadFileAsync(url, file, { headers, signal })),
  };
}

export const deviceFiles: FileService = { openMediaDirectory };
