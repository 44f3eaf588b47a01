import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errors';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: { email: isNotEmpty('Enter your email address') },
  });
  const requestCode = api.useMutation('post', '/api/office/request-code', {
    onSuccess: (_data, { body }) => onCodeSent(body.email),
    onError: (error) => form.setFieldError('email', getErrorMessage(error)),
  });

  return (
    <form
      noValidate
      onSubmit={form.onSubmit(({ email }) => requestCode.mutate({ body: { email: email.trim() } }))}
    >
      <Stack gap="lg">
        <div>
          <Title order={1}>Sign in to the office</Title>
          <Text c="dimmed" mt={6}>
            We email you a code. No password needed.
          </Text>
        </div>
        <TextInput
          label="Work email"
          type="email"
          autoComplete="email"
          autoFocus
          size="lg"
          radius="lg"
          {...form.getInputProps('email')}
        />
        <Button type="submit" size="lg" radius="lg" loading={requestCode.isPending}>
          Send code
        </Button>
        <Text c="dimmed" size="sm" ta="center">
          For admins. Technicians use the phone app.
        </Text>
      </Stack>
    </form>
  );
}
