import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextField } from '../../../components/TextField';
import { setNotes } from '../../../db/draftEdits';
import { useUserStorage } from '../../../redux/hooks';
import { useEditor, useSavedValue } from '../EditorContext';
import { EditorPage } from '../EditorPage';

export function NotesTab() {
  const storage = useUserStorage();
  const { draft } = useEditor();
  const { value, error, changeValue } = useSavedValue('notes', draft.notes ?? '', (notes) =>
    setNotes(storage, draft.id, notes),
  );
  return (
    <EditorPage>
      <SectionHeader title="Anything else?" caption="Optional" />
      <Card>
        <TextField
          multiline
          label="Visit notes"
          placeholder="Faults, requests, what to bring next time"
          hint="The customer sees these notes before signing."
          value={value}
          error={error?.message}
          onChangeText={changeValue}
          style={styles.input}
        />
      </Card>
    </EditorPage>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180, maxHeight: 240 } });
