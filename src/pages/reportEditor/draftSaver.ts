import { createTaskQueue } from '../../db/taskQueue';
import { RuleError } from '../../domain/ruleError';

type Edit = () => Promise<void>;

export interface SaveState {
  status: 'saved' | 'saving' | 'failed';
  /** Edits that a rule refused, by key. The next accepted edit with that key removes the entry. */
  ruleErrors: ReadonlyMap<string, RuleError>;
}

export type DraftSaver = ReturnType<typeof createDraftSaver>;

export function hasUnsavedEdits({ status, ruleErrors }: SaveState): boolean {
  return status === 'failed' || ruleErrors.size > 0;
}

/** Writes edits one at a time. An edit whose write fails stays queued until a later attempt succeeds. */
export function createDraftSaver() {
  const enqueue = createTaskQueue();
  const pendingEdits = new Map<string, Edit>();
  const listeners = new Set<() => void>();
  let state: SaveState = { status: 'saved', ruleErrors: new Map() };

  function updateState(changes: Partial<SaveState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function writePendingEdits(): Promise<SaveState> {
    const ruleErrors = new Map(state.ruleErrors);
    for (const [key, edit] of pendingEdits) {
      try {
        await edit();
        ruleErrors.delete(key);
      } catch (error) {
        if (!(error instanceof RuleError)) {
          updateState({ status: 'failed', ruleErrors });
          return state;
        }
        ruleErrors.set(key, error);
      }
      if (pendingEdits.get(key) === edit) pendingEdits.delete(key);
    }
    updateState({ status: pendingEdits.size > 0 ? 'saving' : 'saved', ruleErrors });
    return state;
  }

  /** Resolves to the state after every queued edit has been attempted. */
  const flush = () => enqueue(writePendingEdits);

  return {
    flush,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Queues `edit` in place of any queued edit with the same `key`. */
    save(key: string, edit: Edit) {
      pendingEdits.set(key, edit);
      if (state.status === 'saved') updateState({ status: 'saving' });
      void flush();
    },
  };
}
