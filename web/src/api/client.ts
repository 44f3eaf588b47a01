import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import type { components, paths } from '../../../src/api/schema.gen';
import { ApiError } from './errors';

export type Schemas = components['schemas'];

// The server requires this header on every write. Another site cannot set it, which prevents CSRF.
export const client = createFetchClient<paths>({ headers: { 'X-Requested-With': 'vendseal' } });

client.use({
  async onResponse({ response }) {
    if (!response.ok) {
      // A proxy's error page is not JSON.
      throw new ApiError(response.status, await response.json().catch(() => ({})));
    }
  },
});

export const api = createQueryHooks(client);
