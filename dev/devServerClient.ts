import axios from 'axios';

import type { User } from '../src/domain/entities';

export interface Account {
  user: User;
  token: string;
}

export interface DevOrganization {
  orgId: string;
  owner: Account;
  admin: Account;
  technicians: [Account, ...Account[]];
}

export interface OrganizationOptions {
  data?: 'empty' | 'sample' | 'longNames';
  /** Null leaves the organization without a subscription. */
  expiresAt?: string | null;
  technicianCount?: number;
}

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A client for the routes that only the dev server has. */
export function createDevServerClient(apiUrl: string) {
  const http = axios.create({ baseURL: `${apiUrl}/dev` });
  return {
    async createOrganization(options: OrganizationOptions = {}): Promise<DevOrganization> {
      const expiresAt = new Date(Date.now() + YEAR_MS).toISOString();
      const body = { data: 'sample', expiresAt, ...options };
      return (await http.post<DevOrganization>('/organizations', body)).data;
    },
    /** Null revokes the subscription. */
    async setSubscription(orgId: string, expiresAt: string | null): Promise<void> {
      await http.post('/subscription', { orgId, expiresAt });
    },
    async getLastCode(email: string): Promise<string> {
      return (await http.get<{ code: string }>('/last-code', { params: { email } })).data.code;
    },
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
