import { useMutation } from '@tanstack/react-query';

import { showError } from './errors';

/** A request made with `parseAs: 'blob'`. */
export type FileRequest = () => Promise<{ data?: Blob; response: Response }>;

async function downloadFile(requestFile: FileRequest): Promise<void> {
  const { data = new Blob(), response } = await requestFile();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = response.headers.get('Content-Disposition')?.match(/filename="(.+?)"/)?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves a file under the name that the server gives it, and shows the server's refusal if any. */
export function useDownload() {
  return useMutation({ mutationFn: downloadFile, onError: showError, meta: { isReadOnly: true } });
}
