import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { matches, useForm } from '@mantine/form';

import { api } from '../../api/client';
import { getErrorMessage, showError, showSuccess } from '../../api/errors';
import { queryClient } from '../../api/queryClient';

const CODE_LENGTH = 6;

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const form = useForm({
    initialValues: { code: '' },
    validate: { code: matches(/^\d{6}$/, 'Enter the 6 digits from the email') },
  });
  // Its success refetches the session, which replaces this page.
  const signIn = api.useMutation('post', '/api/office/sign-in', {
    // An earlier session in this tab may have cached another organization's data.
    onSuccess: () => queryClient.removeQueries({ type: 'inactive' }),
    onError: (error) => form.setFieldError('code', getErrorMessage(error)),
  });
  const resendCode = api.useMutation('post', '/api/office/request-code', {
    onSuccess: () => showSuccess('A new code is on its way.'),
    onError: showError,
  });

  return (
    <form onSubmit={form.onSubmit(({ code }) => signIn.mutate({ body: { email, code } }))}>
      <Stack gap="lg">
        <div>
          <Title order={1}>Check your email</Title>
          <Text c="dimmed" mt={6}>
            If <b>{email}</b> has an account, a code is on its way. It works for 10 minutes.
          </Text>
        </div>
        <TextInput
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          size="lg"
          radius="lg"
          styles={{
            input: { fontSize: 24, fontWeight: 700, letterSpacing: '0.4em', textAlign: 'center' },
          }}
          {...form.getInputProps('code')}
          onChange={({ target }) =>
            form.setFieldValue('code', target.value.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
        />
        <Button type="submit" size="lg" radius="lg" loading={signIn.isPending}>
          Sign in
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" onClick={onChangeEmail}>
            Change email
          </Button>
          <Button
            variant="subtle"
            loading={resendCode.isPending}
            onClick={() => resendCode.mutate({ body: { email } })}
          >
            Send a new code
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
