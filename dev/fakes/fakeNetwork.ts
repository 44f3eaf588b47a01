import type { NetworkService } from '../../src/services/network';

export interface FakeNetwork extends NetworkService {
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
}

export function createFakeNetwork(isInitiallyOffline = false): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isOffline = isInitiallyOffline;
  return {
    isOffline: () => isOffline,
    setOffline(value) {
      isOffline = value;
      listeners.forEach((listener) => listener(!isOffline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(!isOffline);
      return () => void listeners.delete(listener);
    },
  };
}
