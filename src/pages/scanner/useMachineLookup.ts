import { useRef, useState } from 'react';

import { playErrorHaptic, playSuccessHaptic } from '../../components/feedback';
import { findMachineByCode } from '../../db/machines';
import { parseMachineCode } from '../../domain/machineCode';
import { useUserStorage } from '../../redux/hooks';

export type LookupFailure = { kind: 'invalid' | 'readError' } | { kind: 'unknown'; code: string };

/** Resolves scanned and typed codes. `onFound` is called at most once. */
export function useMachineLookup(onFound: (machineId: string) => void) {
  const storage = useUserStorage();
  const [failure, setFailure] = useState<LookupFailure | null>(null);
  const isLatchedRef = useRef(false);
  const lastScanRef = useRef<string>(null);

  function fail(lookupFailure: LookupFailure) {
    isLatchedRef.current = false;
    playErrorHaptic();
    setFailure(lookupFailure);
  }

  async function lookUpCode(payload: string) {
    if (isLatchedRef.current) return;
    isLatchedRef.current = true;
    const code = parseMachineCode(payload);
    if (!code) return fail({ kind: 'invalid' });
    try {
      const machine = await findMachineByCode(storage, code);
      if (!machine) return fail({ kind: 'unknown', code });
      playSuccessHaptic();
      onFound(machine.id);
    } catch {
      fail({ kind: 'readError' });
    }
  }

  return {
    failure,
    lookUpCode,
    /** The camera reports a code several times a second while it is in view. */
    lookUpScan(payload: string) {
      if (isLatchedRef.current || payload === lastScanRef.current) return;
      lastScanRef.current = payload;
      void lookUpCode(payload);
    },
    clearFailure: () => setFailure(null),
  };
}
