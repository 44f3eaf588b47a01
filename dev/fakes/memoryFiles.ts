import type { FileService, MediaDirectory } from '../../src/services/files';

export interface MemoryFiles extends FileService {
  /** Mutable. A change of `rootUri` simulates an app update that moves the data directory. */
  state: { isDiskFull: boolean; rootUri: string };
  /** What `uploadFile` stored and what `downloadFile` finds, by file name. */
  remoteFiles: Map<string, Uint8Array>;
  createTemporaryFile(bytes: Uint8Array): string;
}

export function createMemoryFiles(): MemoryFiles {
  const state = { isDiskFull: false, rootUri: 'file:///data' };
  const directories = new Map<string, Map<string, Uint8Array>>();
  const temporaryFiles = new Map<string, Uint8Array>();
  const remoteFiles = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;

  function readFile(files: Map<string, Uint8Array>, name: string) {
    const bytes = files.get(name);
    if (!bytes) throw new Error(`File ${name} does not exist`);
    return bytes;
  }

  function openMediaDirectory(userId: string): MediaDirectory {
    const files = directories.get(userId) ?? new Map<string, Uint8Array>();
    directories.set(userId, files);

    async function writeFile(name: string, bytes: Uint8Array) {
      if (state.isDiskFull) throw new Error('ENOSPC: simulated full disk');
      files.set(name, bytes);
    }

    return {
      readTemporaryFile: async (uri) =>
        temporaryFiles.get(uri) ?? readFile(files, uri.slice(uri.lastIndexOf('/') + 1)),
      deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
      writeFile,
      getFileUri: async (name) => (files.has(name) ? `${state.rootUri}/${userId}/${name}` : null),
      listFileNames: async () => [...files.keys()],
      deleteFile: async (name) => void files.delete(name),
      async uploadFile(name) {
        remoteFiles.set(name, readFile(files, name));
        return { status: 200, body: JSON.stringify({ remoteKey: name }) };
      },
      downloadFile: async (name) => writeFile(name, readFile(remoteFiles, name)),
    };
  }

  return {
    state,
    remoteFiles,
    openMediaDirectory,
    createTemporaryFile(bytes) {
      const uri = `file:///cache/${temporaryFileCount++}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
  };
}
