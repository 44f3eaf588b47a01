export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** One user's media directory. Files are addressed by name, because the directory's path changes on app updates. */
export interface MediaDirectory {
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Replaces the file atomically. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to a URI that an image view can load, or to null when the file does not exist. */
  getFileUri(name: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Sends the file as the body of a PUT request. Resolves for every HTTP status. */
  uploadFile(name: string, request: TransferRequest): Promise<TransferResponse>;
  /** Stores the response body atomically. Rejects unless the status is 2xx. */
  downloadFile(name: string, request: TransferRequest): Promise<void>;
}

export interface FileService {
  openMediaDirectory(userId: string): MediaDirectory;
}
