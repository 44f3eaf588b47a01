import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import {
  BoxIcon,
  BroomIcon,
  ElectricityIcon,
  EyeIcon,
  MoreIcon,
  Setting2Icon,
  TickSquareIcon,
  TruckIcon,
  type Icon,
} from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { TASK_LABELS } from '../../../components/reportLabels';
import { SpringPressable } from '../../../components/SpringPressable';
import { TextField } from '../../../components/TextField';
import { setTaskNote, setTaskSelected } from '../../../db/draftEdits';
import type { TaskType } from '../../../domain/report';
import { useUserStorage } from '../../../redux/hooks';
import { usePalette } from '../../../theme';
import { useEditor, useSavedValue } from '../EditorContext';

const TASK_ICONS: Record<TaskType, Icon> = {
  cleaning: BroomIcon,
  installation: ElectricityIcon,
  refill: BoxIcon,
  repair: Setting2Icon,
  inspection: EyeIcon,
  removal: TruckIcon,
  other: MoreIcon,
};

export function TaskRow({ type }: { type: TaskType }) {
  const palette = usePalette();
  const storage = useUserStorage();
  const { draft } = useEditor();
  const task = draft.tasks.find((entry) => entry.type === type);
  const [isNoteOpen, setIsNoteOpen] = useState(!!task?.note);
  const [shouldFocusNote, setShouldFocusNote] = useState(false);
  const { value, error, changeValue } = useSavedValue(
    type,
    { isSelected: !!task, note: task?.note ?? '' },
    async ({ isSelected, note }) => {
      await setTaskSelected(storage, draft.id, type, isSelected);
      if (isSelected) await setTaskNote(storage, draft.id, type, note);
    },
  );
  const { isSelected } = value;
  const label = TASK_LABELS[type];

  return (
    <View>
      <View style={styles.row}>
        <SpringPressable
          role="checkbox"
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => {
            setShouldFocusNote(false);
            changeValue({ ...value, isSelected: !isSelected });
          }}
          style={styles.toggle}
        >
          {isSelected ? (
            <TickSquareIcon size={28} variant="Bold" color={palette.tones.accent.foreground} />
          ) : (
            <View style={[styles.emptyBox, { borderColor: palette.secondaryText }]} />
          )}
          <IconTile icon={TASK_ICONS[type]} tone={isSelected ? 'accent' : 'neutral'} />
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
        </SpringPressable>
        {isSelected && !isNoteOpen && (
          <Button
            variant="link"
            label="Add note"
            accessibilityLabel={`Add a note to ${label}`}
            onPress={() => {
              setIsNoteOpen(true);
              setShouldFocusNote(true);
            }}
          />
        )}
      </View>
      {isSelected && isNoteOpen && (
        <View style={styles.note}>
          <TextField
            multiline
            autoFocus={shouldFocusNote}
            label={`${label} note`}
            value={value.note}
            error={error?.message}
            onChangeText={(note) => changeValue({ ...value, note })}
            style={styles.noteInput}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingRight: 2,
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
  },
  emptyBox: { width: 23, height: 23, margin: 2.5, borderWidth: 1.5, borderRadius: 7 },
  label: { flexShrink: 1 },
  note: { paddingBottom: 14 },
  noteInput: { minHeight: 72 },
});
