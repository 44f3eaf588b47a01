import axios, { type AxiosRequestConfig } from 'axios';

import type { MediaDirectory, TransferRequest } from '../services/files';
import { ApiError } from './apiError';
import { parseReply } from './reply';
import type { components } from './schema.gen';

export type Schemas = components['schemas'];

/** Short for a request that the user waits on, long for one that carries data over a slow link. */
const INTERACTIVE_TIMEOUT_MS = 15_000;
const SYNC_TIMEOUT_MS = 60_000;
const TRANSFER_TIMEOUT_MS = 180_000;

export interface ApiOptions {
  apiUrl: string;
  token?: string | null;
}

function throwUnreachable(error: unknown): never {
  throw new ApiError('unreachable', error instanceof Error ? error.message : String(error));
}

/** A client keeps its token for life, so a request can never go out under a later user's session. */
export function createApiClient({ apiUrl, token }: ApiOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: apiUrl,
    headers,
    timeout: INTERACTIVE_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  async function send<Body = void>(
    config: AxiosRequestConfig,
    expectedKey: (keyof Body & string) | null,
  ): Promise<Body> {
    const response = await http.request<string>(config).catch(throwUnreachable);
    return parseReply<Body>({ status: response.status, body: response.data }, expectedKey);
  }

  /** Files bypass axios, so that the platform streams them from and to the disk. */
  async function transferFile<Result>(
    key: string,
    signal: AbortSignal,
    transfer: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    if (signal.aborted) throwUnreachable(`The transfer of ${key} was aborted`);
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, TRANSFER_TIMEOUT_MS);
    signal.addEventListener('abort', abort);
    try {
      const url = http.getUri({ url: `/media/${key}` });
      return await transfer({ url, headers, signal: controller.signal }).catch(throwUnreachable);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  }

  return {
    async requestCode(email: string): Promise<void> {
      await send({ method: 'post', url: '/auth/request-code', data: { email } }, null);
    },
    verifyCode: (data: Schemas['CodeVerification']) =>
      send<Schemas['SignIn']>({ method: 'post', url: '/auth/verify', data }, 'token'),
    fetchUser: () => send<Schemas['UserProfile']>({ url: '/auth/me' }, 'orgId'),
    async signOut(): Promise<void> {
      await send({ method: 'post', url: '/auth/sign-out' }, null);
    },
    fetchEntitlement: () => send<Schemas['Entitlement']>({ url: '/entitlement' }, 'isOwner'),

    pushRows: (data: Schemas['PushRequest'], signal?: AbortSignal) =>
      send<Schemas['PushResponse']>(
        { method: 'post', url: '/sync/push', data, signal, timeout: SYNC_TIMEOUT_MS },
        'results',
      ),
    pullChanges: (params: { since?: string; limit?: number }, signal?: AbortSignal) =>
      send<Schemas['PullResponse']>(
        { url: '/sync/pull', params, signal, timeout: SYNC_TIMEOUT_MS },
        'syncEpoch',
      ),

    async uploadFile(media: MediaDirectory, key: string, signal: AbortSignal): Promise<void> {
      const contentType = key.endsWith('.png') ? 'image/png' : 'image/jpeg';
      const response = await transferFile(key, signal, (request) =>
        media.uploadFile(key, { ...request, headers: { ...headers, 'Content-Type': contentType } }),
      );
      parseReply<Schemas['StoredMedia']>(response, 'remoteKey');
    },
    /** Stores the reply under `fileName` without checking it. */
    downloadFile: (media: MediaDirectory, key: string, fileName: string, signal: AbortSignal) =>
      transferFile(key, signal, (request) => media.downloadFile(fileName, request)),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
