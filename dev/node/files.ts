import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import axios from 'axios';

import type { FileService, MediaDirectory } from '../../src/services/files';

function openDirectory(directory: string): MediaDirectory {
  mkdirSync(directory, { recursive: true });
  const getPath = (name: string) => path.join(directory, name);

  async function replaceFile(name: string, bytes: Uint8Array): Promise<void> {
    await writeFile(getPath(`${name}.partial`), bytes);
    await rename(getPath(`${name}.partial`), getPath(name));
  }

  return {
    readTemporaryFile: (uri) => readFile(fileURLToPath(uri)),
    deleteTemporaryFile: (uri) => rm(fileURLToPath(uri), { force: true }),
    writeFile: replaceFile,
    getFileUri: async (name) =>
      existsSync(getPath(name)) ? pathToFileURL(getPath(name)).href : null,
    listFileNames: () => readdir(directory),
    deleteFile: (name) => rm(getPath(name), { force: true }),
    async uploadFile(name, { url, headers, signal }) {
      const response = await axios.put<string>(url, await readFile(getPath(name)), {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        maxRedirects: 0,
      });
      return { status: response.status, body: response.data };
    },
    async downloadFile(name, { url, headers, signal }) {
      const response = await axios.get<Uint8Array>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
      });
      await replaceFile(name, response.data);
    },
  };
}

export function createNodeFileService(directory: string): FileService {
  return { openMediaDirectory: (userId) => openDirectory(path.join(directory, 'media', userId)) };
}
