import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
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
      const bytes = await readFile(getPath(name));
      const response = await new Promise<IncomingMessage>((resolve, reject) =>
        request(url, { method: 'PUT', headers, signal }, resolve).on('error', reject).end(bytes),
      );
      return { status: Number(response.statusCode), body: await text(response) };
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
