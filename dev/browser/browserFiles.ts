import type { FileService, MediaDirectory } from '../../src/services/files';

const state = { isDiskFull: false };

/** The Cache API replaces an entry atomically and persists across reloads. */
function openMediaDirectory(userId: string): MediaDirectory {
  const objectUrls = new Map<string, string>();
  const openCache = () => caches.open(`media-${userId}`);

  async function readBlob(name: string) {
    const response = await (await openCache()).match(`/${name}`);
    return response?.blob();
  }

  async function writeBlob(name: string, blob: Blob) {
    if (state.isDiskFull) throw new Error('ENOSPC: simulated full disk');
    await (await openCache()).put(`/${name}`, new Response(blob));
  }

  return {
    readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    // A temporary file is a data URL, which occupies no storage.
    deleteTemporaryFile: async () => {},

    writeFile: (name, bytes) => writeBlob(name, new Blob([bytes.slice()])),

    async getFileUri(name) {
      const blob = await readBlob(name);
      if (!blob) return null;
      const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(blob);
      objectUrls.set(name, objectUrl);
      return objectUrl;
    },

    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },

    async deleteFile(name) {
      await (await openCache()).delete(`/${name}`);
    },

    async uploadFile(name, { url, headers, signal }) {
      const body = await readBlob(name);
      if (!body) throw new Error(`File ${name} does not exist`);
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      return { status: response.status, body: await response.text() };
    },

    async downloadFile(name, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`Download of ${name} returned status ${response.status}`);
      await writeBlob(name, await response.blob());
    },
  };
}

export const browserFiles: FileService & { state: typeof state } = { openMediaDirectory, state };
