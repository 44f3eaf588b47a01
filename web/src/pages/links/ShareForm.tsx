import {
  Button,
  CopyButton,
  Group,
  Input,
  SegmentedControl,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { Copy, TickCircle } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { showFormError } from '../../api/errors';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';

const LIFETIMES = [1, 7, 30, 90].map((days) => ({ value: days, label: formatCount(days, 'day') }));

export interface ShareFormProps {
  scope: Pick<Schemas['NewShareLink'], 'reportId' | 'filter'>;
  defaultName: string;
  /** Undefined while it loads. */
  reportCount: number | undefined;
  onClose: () => void;
}

export function ShareForm({ scope, defaultName, reportCount = 0, onClose }: ShareFormProps) {
  const form = useForm({
    initialValues: { name: defaultName, lifetimeDays: 30 },
    validate: { name: isNotEmpty('Enter a name for the link') },
  });
  const createLink = api.useMutation('post', '/api/office/links', {
    onError: (error) => showFormError(form, error),
  });

  if (createLink.data) return <CreatedLink link={createLink.data} onClose={onClose} />;

  return (
    <form
      onSubmit={form.onSubmit((values) => createLink.mutate({ body: { ...values, ...scope } }))}
    >
      <Stack>
        <Text c="dimmed">
          Anyone with the link can read{' '}
          {reportCount === 1 ? 'this report' : `these ${formatCount(reportCount, 'report')}`}, with
          photos and signatures. {scope.filter && 'Reports that arrive later are not added.'}
        </Text>
        <TextInput
          label="Name"
          description="The people who open the link see it."
          data-autofocus
          {...form.getInputProps('name')}
        />
        <Input.Wrapper label="Expires after" labelElement="div">
          <SegmentedControl
            fullWidth
            aria-label="Expires after"
            data={LIFETIMES}
            {...form.getInputProps('lifetimeDays')}
          />
        </Input.Wrapper>
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit" loading={createLink.isPending}>
            Create link
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

function CreatedLink({
  link,
  onClose,
}: {
  link: Schemas['CreatedShareLink'];
  onClose: () => void;
}) {
  const { formatDateTime } = useDateFormat();
  // A browser never sends the fragment, so the secret reaches no access log.
  const url = `${location.origin}${import.meta.env.BASE_URL}shared#${link.secret}`;

  return (
    <Stack>
      <Notice tone="success" icon={TickCircle} title="Your link is ready">
        It opens {formatCount(link.reportCount, 'report')} until {formatDateTime(link.expiresAt)}.
      </Notice>
      <TextInput
        label="Link"
        description="Copy it now: it is not shown again. You can revoke it under Shared links."
        readOnly
        autoFocus
        value={url}
        onFocus={({ target }) => target.select()}
      />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          Done
        </Button>
        <CopyButton value={url} timeout={3000}>
          {({ copied, copy }) => (
            <Button
              leftSection={copied ? <TickCircle size={18} /> : <Copy size={18} />}
              onClick={copy}
            >
              {copied ? 'Copied' : 'Copy link'}
            </Button>
          )}
        </CopyButton>
      </Group>
    </Stack>
  );
}
