import { useState } from 'react';

type Drawing =
  { status: 'empty' | 'drawing' | 'reading' } | { status: 'ready'; pngDataUrl: string };

export type SignatureState = ReturnType<typeof useSignature>;

/** The state of one signature pad. Its PNG is available only when it includes every stroke. */
export function useSignature() {
  const [drawing, setDrawing] = useState<Drawing>({ status: 'empty' });
  const [padKey, setPadKey] = useState(0);

  return {
    padKey,
    isEmpty: drawing.status === 'empty',
    isDrawing: drawing.status === 'drawing',
    isPending: drawing.status === 'drawing' || drawing.status === 'reading',
    pngDataUrl: drawing.status === 'ready' ? drawing.pngDataUrl : null,
    startStroke: () => setDrawing({ status: 'drawing' }),
    endStroke: () =>
      setDrawing((current) => (current.status === 'empty' ? current : { status: 'reading' })),
    acceptDrawing: (pngDataUrl: string | null) =>
      setDrawing((current) => {
        // The pad answers asynchronously, so the PNG of one stroke can arrive during the next.
        if (current.status === 'drawing') return current;
        return pngDataUrl ? { status: 'ready', pngDataUrl } : { status: 'empty' };
      }),
    clear() {
      setDrawing({ status: 'empty' });
      setPadKey((key) => key + 1);
    },
  };
}
