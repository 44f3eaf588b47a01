import { useEffect, useState } from 'react';

import { useAppSelector, useSession } from './hooks';

/** Gives the local URI of a photo or signature, and downloads the file first if this phone lacks it. */
export function useMediaUri(key: string) {
  const { engine } = useSession();
  const isConnected = useAppSelector((state) => state.sync.isConnected);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ key: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void engine
      .loadMediaUri(key)
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ key, uri }));
    return () => {
      isCurrent = false;
    };
  }, [engine, key, attemptCount, isConnected]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  const isLoading = result?.key !== key;
  return { uri: isLoading ? null : result.uri, isLoading, retry };
}
