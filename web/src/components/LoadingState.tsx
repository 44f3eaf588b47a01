import { Center, Loader } from '@mantine/core';

export function LoadingState() {
  return (
    <Center py={96} role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}
