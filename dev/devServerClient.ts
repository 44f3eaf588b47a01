import axios from 'axios';

import type { Article, Customer, Machine, User } from '../src/domain/entities';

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

/** What the server stores for one organization, read without the sync protocol. */
export interface OrganizationSnapshot {
  customers: Customer[];
  articles: Article[];
  machines: (Machine & Record<'lastServiceReportId' | 'lastRestockReportId', string | null>)[];
  reports: { id: string; technicianId: string; contentHash: string; auditEntryCount: number }[];
  /** The SHA-256 of each stored file's bytes, by key. */
  fileHashes: Record<string, string>;
  auditProblems: string[];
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
    async getSnapshot(orgId: string): Promise<OrganizationSnapshot> {
      return (await http.get<OrganizationSnapshot>(`/organizations/${orgId}/snapshot`)).data;
    },
    async getLastCode(email: string): Promise<string> {
      return (await http.get<{ code: string }>('/last-code', { params: { email } })).data.code;
    },
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
