import { Input, SegmentedControl, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';

import { client, type Schemas } from '../../api/client';
import { UNIT_LABELS } from '../../format/labels';
import { limitLength, MAX_NAME_LENGTH, requireText } from '../../format/validation';
import type { RecordEditor } from '../catalog/RecordEditor';

type Values = { name: string; sku: string; unit: Schemas['Unit']; archived: boolean };

const PATH = '/api/office/articles/{article_id}';
const UNITS = Object.entries(UNIT_LABELS).map(([value, label]) => ({ value, label }));

function ArticleFields({ form }: { form: UseFormReturnType<Values> }) {
  const { error: unitError, ...unitProps } = form.getInputProps('unit');

  return (
    <>
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="SKU"
        description="The article's number in your accounting system"
        {...form.getInputProps('sku')}
      />
      <Input.Wrapper label="Counted by" labelElement="div" error={unitError}>
        <SegmentedControl fullWidth aria-label="Counted by" data={UNITS} {...unitProps} />
      </Input.Wrapper>
    </>
  );
}

export const articleEditor: RecordEditor<Schemas['ArticleRow'], Values> = {
  noun: 'article',
  getValues: (article) => ({
    name: article?.name ?? '',
    sku: article?.sku ?? '',
    unit: article?.unit ?? 'piece',
    archived: article?.archived ?? false,
  }),
  validate: { name: requireText("Enter the article's name"), sku: limitLength(MAX_NAME_LENGTH) },
  Fields: ArticleFields,
  load: (id) => client.GET(PATH, { params: { path: { article_id: id } } }),
  create: (body) => client.POST('/api/office/articles', { body }),
  update: (id, body) => client.PUT(PATH, { params: { path: { article_id: id } }, body }),
};
