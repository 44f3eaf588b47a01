import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount, formatDate } from '../../../components/format';
import { AddIcon, ArrowRotateLeftIcon, BoxIcon } from '../../../components/icons';
import { SectionHeader } from '../../../components/SectionHeader';
import { useUserAction } from '../../../components/useUserAction';
import { addRestockLine, repeatLastRestock } from '../../../db/draftEdits';
import { useUserStorage } from '../../../redux/hooks';
import { useReadRepeatableRestockQuery } from '../../../redux/reportQueries';
import { useEditor } from '../EditorContext';
import { EditorPage } from '../EditorPage';
import { ArticlePickerSheet } from './ArticlePickerSheet';
import { RestockLineRow } from './RestockLineRow';

export function RestockTab() {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const { id: reportId, restockLines } = useEditor().draft;
  const lastRestock = useReadRepeatableRestockQuery(reportId).currentData;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addArticle(articleId: string) {
    setIsPickerOpen(false);
    void runAction("Couldn't add the article", () =>
      addRestockLine(storage, reportId, { articleId, quantity: 1 }),
    );
  }

  return (
    <EditorPage reviewField="restockLines">
      {lastRestock && (
        <Banner
          tone="accent"
          icon={ArrowRotateLeftIcon}
          actionIcon={AddIcon}
          title="Repeat last restock"
          message={`${formatCount(lastRestock.lines.length, 'article')} from ${formatDate(lastRestock.sealedAt)}`}
          onPress={() =>
            runAction("Couldn't repeat the restock", () => repeatLastRestock(storage, reportId))
          }
        />
      )}
      <SectionHeader
        title="Restocked articles"
        caption={formatCount(restockLines.length, 'line')}
      />
      {restockLines.length > 0 ? (
        <RowCard>
          {restockLines.map((line) => (
            <RestockLineRow key={line.id} line={line} />
          ))}
        </RowCard>
      ) : (
        <EmptyState
          icon={BoxIcon}
          title="Nothing restocked yet"
          message="Add each article that you put into the machine."
        />
      )}
      <Button
        variant="secondary"
        icon={AddIcon}
        label="Add article"
        onPress={() => setIsPickerOpen(true)}
      />
      {restockLines.length > 0 && (
        <AppText variant="caption" style={styles.hint}>
          Tap an article for its batch and expiry, or to remove it.
        </AppText>
      )}
      {isPickerOpen && (
        <ArticlePickerSheet onPick={addArticle} onClose={() => setIsPickerOpen(false)} />
      )}
    </EditorPage>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
