import { Text } from '@mantine/core';

/** Users' text of any length, on at most two lines. */
export function TextCell({ text }: { text: string | null }) {
  return (
    <Text
      inherit
      lh={1.3}
      lineClamp={2}
      title={text ?? undefined}
      style={{ overflowWrap: 'anywhere' }}
    >
      {text ?? '–'}
    </Text>
  );
}
