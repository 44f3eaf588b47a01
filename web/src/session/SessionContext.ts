import { createContext, use } from 'react';

import type { Schemas } from '../api/client';

export type Session = Schemas['OfficeSession'];

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}
