import { createContext, useContext, useState } from 'react';

import type { Draft } from '../../domain/report';
import type { ReviewProblem } from '../../domain/reportRules';
import type { DraftSaver, SaveState } from './draftSaver';

export interface Editor {
  draft: Draft;
  saver: DraftSaver;
  saveState: SaveState;
  /** Null until the user has pressed Review. */
  reviewProblem: ReviewProblem | null;
  confirmDeletion: () => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

/** Input state that is written to the draft on every change, and kept when the write is refused or fails. */
export function useSavedValue<Value>(
  key: string,
  initialValue: Value,
  writeValue: (value: Value) => Promise<void>,
) {
  const { saver, saveState } = useEditor();
  const [value, setValue] = useState(initialValue);
  return {
    value,
    error: saveState.ruleErrors.get(key),
    changeValue(nextValue: Value) {
      setValue(nextValue);
      saver.save(key, () => writeValue(nextValue));
    },
  };
}
