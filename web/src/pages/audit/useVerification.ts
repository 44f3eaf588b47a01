import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { client, type Schemas } from '../../api/client';

type Update = Schemas['VerificationUpdate'];

async function* readJsonLines(stream: ReadableStream<BufferSource>): AsyncGenerator<Update> {
  const reader = stream.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line) as Update;
  }
}

/** Runs the verification and follows its progress. Leaving the page stops it. */
export function useVerification() {
  const [progress, setProgress] = useState<Update>();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    meta: { isReadOnly: true },
    mutationFn: async () => {
      setProgress(undefined);
      abortController.current = new AbortController();
      const { data: stream } = await client.POST('/api/office/audit/verification', {
        parseAs: 'stream',
        signal: abortController.current.signal,
      });
      for await (const update of stream ? readJsonLines(stream) : []) {
        setProgress(update);
        if (update.result) return { ...update.result, total: update.total, finishedAt: new Date() };
      }
      throw new Error('The verification stream ended without a result');
    },
  });

  return { ...mutation, progress };
}
