import { Input, Modal, SegmentedControl, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { api, type Schemas } from '../../api/client';
import { showFormError, showSuccess } from '../../api/errors';
import { FormFooter } from '../../components/FormFooter';
import {
  MAX_PERSON_NAME_LENGTH,
  requireText,
  validateOptionalEmail,
} from '../../format/validation';
import { useDialogParam } from '../../hooks/useDialogParam';
import { ROLES } from './roles';

const ROLE_CHOICES = Object.entries(ROLES).map(([value, { label }]) => ({ value, label }));

export function AddMemberDialog() {
  const { value, close } = useDialogParam('new');

  return (
    <Modal
      opened={value !== undefined}
      title="Add user"
      size={500}
      transitionProps={{ exitDuration: 0 }}
      onClose={close}
    >
      <MemberForm onClose={close} />
    </Modal>
  );
}

function MemberForm({ onClose }: { onClose: () => void }) {
  const form = useForm<Schemas['NewUser']>({
    initialValues: { displayName: '', email: '', role: 'technician' },
    validate: {
      displayName: requireText('Enter their name', MAX_PERSON_NAME_LENGTH),
      email: (email) => (email.trim() ? validateOptionalEmail(email) : 'Enter their email address'),
    },
  });
  const addition = api.useMutation('post', '/api/office/team/members', {
    onSuccess: ({ displayName, email }) => {
      showSuccess(`${displayName} can now sign in with ${email}.`);
      form.resetDirty();
      onClose();
    },
    onError: (error) => showFormError(form, error),
  });

  return (
    <form noValidate onSubmit={form.onSubmit((body) => addition.mutate({ body }))}>
      <Stack gap="sm">
        <TextInput
          label="Name"
          description="Customers see it on every report."
          required
          data-autofocus
          {...form.getInputProps('displayName')}
        />
        <TextInput
          label="Email"
          description="They sign in with a code sent to this address. There is no password."
          inputMode="email"
          required
          {...form.getInputProps('email')}
        />
        <Input.Wrapper label="Role" labelElement="div">
          <SegmentedControl
            fullWidth
            aria-label="Role"
            data={ROLE_CHOICES}
            {...form.getInputProps('role')}
          />
          <Text c="dimmed" fz={13} mt={6}>
            {ROLES[form.values.role].description}
          </Text>
        </Input.Wrapper>
        <FormFooter
          submitLabel="Add user"
          isPending={addition.isPending}
          hasUnsavedChanges={form.isDirty}
          onCancel={onClose}
        />
      </Stack>
    </form>
  );
}
