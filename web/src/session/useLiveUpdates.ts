import { useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';

const CLOSE_UNAUTHENTICATED = 4401;
const RECONNECT_DELAY_MS = 5000;
const REFETCH_INTERVAL_MS = 2000;

/** Whether the live connection is open. */
export const LiveContext = createContext(false);

/** Refetches the visible queries when the server announces a change. Returns whether it is connected. */
export function useLiveUpdates(): boolean {
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);
  const refetchQueries = useThrottledCallback(
    () => void queryClient.invalidateQueries(),
    REFETCH_INTERVAL_MS,
  );

  useEffect(() => {
    let socket: WebSocket;
    let reconnectTimer: number | undefined;

    function connect() {
      socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/live`);
      socket.onmessage = (event: MessageEvent<string>) => {
        const { type } = JSON.parse(event.data) as { type: string };
        setIsConnected(true);
        // `ready` refetches too: changes made before the connection opened were not announced.
        if (type !== 'heartbeat') refetchQueries();
      };
      socket.onclose = ({ code }) => {
        setIsConnected(false);
        if (code === CLOSE_UNAUTHENTICATED) refetchQueries();
        reconnectTimer = window.setTimeout(connect, RECONNECT_DELAY_MS);
      };
    }

    connect();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  }, [refetchQueries]);

  return isConnected;
}
