import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { TrashIcon } from '../../../components/icons';
import { SectionHeader } from '../../../components/SectionHeader';
import { TASK_TYPES } from '../../../domain/report';
import { useEditor } from '../EditorContext';
import { EditorPage } from '../EditorPage';
import { TaskRow } from './TaskRow';

export function TasksTab() {
  const { draft, confirmDeletion } = useEditor();
  return (
    <EditorPage reviewField="tasks">
      <SectionHeader title="What did you do?" caption={`${draft.tasks.length} selected`} />
      <RowCard>
        {TASK_TYPES.map((type) => (
          <TaskRow key={type} type={type} />
        ))}
      </RowCard>
      <Button variant="link" icon={TrashIcon} label="Delete draft" onPress={confirmDeletion} />
    </EditorPage>
  );
}
