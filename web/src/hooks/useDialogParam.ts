import { useNavigate } from 'react-router';

import { toSearchParams, useUrlParams } from './useUrlParams';

/** Keeps an open dialog in the URL parameter `name`, beside the page's filters and page number. */
export function useDialogParam(name: string) {
  const [params] = useUrlParams();
  const navigate = useNavigate();
  const getPath = (value?: string | number) => ({
    search: `?${toSearchParams({ ...params, [name]: value })}`,
  });

  return {
    value: params[name],
    getPath,
    open: (value: string | number = 1) =>
      void navigate(getPath(value), { preventScrollReset: true }),
    close: () => void navigate(getPath(), { replace: true, preventScrollReset: true }),
  };
}
