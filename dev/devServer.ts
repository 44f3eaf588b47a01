import axios from 'axios';

/** Calls the routes that only the dev server has. */
export function createDevServerClient(apiUrl: string) {
  const client = axios.create({ baseURL: `${apiUrl}/dev`, timeout: 10_000 });
  return {
    async writeExpiry(orgId: string, expiresAt: string | null): Promise<void> {
      await client.post('/subscription', { orgId, expiresAt });
    },
    async fetchLastCode(email: string): Promise<string> {
      const response = await client.get<{ code: string }>('/last-code', { params: { email } });
      return response.data.code;
    },
  };
}
