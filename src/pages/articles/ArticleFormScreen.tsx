import { skipToken } from '@reduxjs/toolkit/query';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showSuccessToast } from '../../components/feedback';
import { Field } from '../../components/Field';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormTextField } from '../../components/form/FormTextField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { useLastRecord } from '../../components/form/useLastRecord';
import { useRecordForm } from '../../components/form/useRecordForm';
import { ArchiveBoxIcon, BarcodeIcon, BoxIcon } from '../../components/icons';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { UNIT_LABELS } from '../../components/reportLabels';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUserAction } from '../../components/useUserAction';
import {
  deleteArticle,
  saveArticle,
  setArticleArchived,
  type ArticleDetail,
} from '../../db/articles';
import { ARTICLE_UNITS, type Article } from '../../domain/entities';
import { articleSchema } from '../../domain/schemas';
import { useReadArticleQuery } from '../../redux/catalogQueries';
import { useUserStorage } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';

const UNIT_OPTIONS = ARTICLE_UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));
const USED_ARTICLE_MESSAGE =
  'It is used in a report. Archive it instead to keep it out of new reports.';

function ArchiveButton({ article: { id, archived } }: { article: Article }) {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const toggleArchived = () =>
    runAction('Not saved', async () => {
      await setArticleArchived(storage, id, !archived);
      showSuccessToast(archived ? 'Article unarchived' : 'Article archived');
    });
  return (
    <Button
      variant="secondary"
      icon={ArchiveBoxIcon}
      label={archived ? 'Unarchive article' : 'Archive article'}
      onPress={toggleArchived}
    />
  );
}

function ArticleForm({ article }: { article: ArticleDetail | null }) {
  const storage = useUserStorage();
  const form = useRecordForm({
    recordName: 'Article',
    recordId: article?.id,
    storedValues: {
      name: article?.name ?? '',
      sku: article?.sku ?? '',
      unit: article?.unit ?? 'piece',
    },
    schema: articleSchema,
    save: (values) => saveArticle(storage, values, article?.id),
  });

  return (
    <RecordFormScreen form={form} title={article ? 'Edit article' : 'New article'}>
      <Card>
        <FormTextField form={form} name="name" label="Name" icon={BoxIcon} hasNext />
        <FormTextField
          form={form}
          name="sku"
          label="SKU"
          hint="Optional. It appears in exports and invoices."
          icon={BarcodeIcon}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Field label="Unit">
          <SegmentedControl
            accessibilityLabel="Unit"
            options={UNIT_OPTIONS}
            value={form.values.unit}
            onChange={(unit) => form.setFieldValue('unit', unit)}
          />
        </Field>
      </Card>
      {article?.archived && (
        <Banner
          tone="warning"
          icon={ArchiveBoxIcon}
          title="This article is archived"
          message="It stays in past reports and can't be added to new ones."
        />
      )}
      {article && (
        <>
          <ArchiveButton article={article} />
          <DeleteButton
            recordName="article"
            blockedReason={article.isUsed ? USED_ARTICLE_MESSAGE : null}
            onDelete={async () => {
              await deleteArticle(storage, article.id);
              form.finish('Article deleted');
            }}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

export function ArticleFormScreen({ route }: ScreenProps<'ArticleForm'>) {
  const { articleId } = route.params;
  const result = useReadArticleQuery(articleId ?? skipToken);
  const article = useLastRecord(result);
  if (articleId && !article) return <RecordFallbackScreen recordName="Article" result={result} />;
  return <ArticleForm article={article} />;
}
