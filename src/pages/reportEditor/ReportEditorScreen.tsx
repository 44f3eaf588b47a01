import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { playErrorHaptic } from '../../components/feedback';
import { BoxIcon, CameraIcon, Note1Icon, TaskSquareIcon } from '../../components/icons';
import { PillTabBar } from '../../components/PillTabBar';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { useUserAction } from '../../components/useUserAction';
import { deleteDraft, readDraft } from '../../db/drafts';
import type { Draft } from '../../domain/report';
import { findReviewProblem } from '../../domain/reportRules';
import { useUserStorage } from '../../redux/hooks';
import { useReadDraftQuery } from '../../redux/reportQueries';
import type { ScreenProps } from '../../routes/params';
import { createDraftSaver, hasUnsavedEdits } from './draftSaver';
import { EditorContext } from './EditorContext';
import { NotesTab } from './tabs/NotesTab';
import { PhotosTab } from './tabs/PhotosTab';
import { RestockTab } from './tabs/RestockTab';
import { TasksTab } from './tabs/TasksTab';

const TAB_ICONS = { Tasks: TaskSquareIcon, Restock: BoxIcon, Photos: CameraIcon, Notes: Note1Icon };

type TabName = keyof typeof TAB_ICONS;

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function getTabOfField(field: string | undefined): TabName {
  if (field === 'tasks' || field === 'note') return 'Tasks';
  return field === 'notes' ? 'Notes' : 'Restock';
}

type Props = ScreenProps<'ReportEditor'>;

function DraftEditor({ draft, navigation }: { draft: Draft } & Pick<Props, 'navigation'>) {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const [saver] = useState(createDraftSaver);
  const saveState = useSyncExternalStore(saver.subscribe, saver.getState);
  const [hasPressedReview, setHasPressedReview] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits(saveState), ({ data }) =>
    isDeleting ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  async function reviewDraft(openTab: (name: TabName) => void) {
    Keyboard.dismiss();
    const { status, ruleErrors } = await saver.flush();
    if (status === 'failed') return playErrorHaptic();
    const [ruleError] = ruleErrors.values();
    // The cached `draft` can be one edit behind.
    const problem = ruleError ?? findReviewProblem((await readDraft(storage, draft.id)) ?? draft);
    setHasPressedReview(problem !== null);
    if (!problem) return navigation.navigate('Signing', { reportId: draft.id });
    playErrorHaptic();
    openTab(getTabOfField(problem.field));
  }

  async function deleteAndLeave() {
    await runAction("Couldn't delete the draft", async () => {
      await deleteDraft(storage, draft.id);
      navigation.goBack();
    });
    setIsDeleting(false);
  }

  const reviewProblem = hasPressedReview ? findReviewProblem(draft) : null;
  const confirmDeletion = () => setIsDeleting(true);
  return (
    <EditorContext value={{ draft, saver, saveState, reviewProblem, confirmDeletion }}>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation: tabNavigation }) => (
          <PillTabBar
            state={state}
            navigation={tabNavigation}
            icons={TAB_ICONS}
            action={{
              label: 'Review',
              onPress: () =>
                runAction("Couldn't open the summary", () => reviewDraft(tabNavigation.navigate)),
            }}
          />
        )}
      >
        <Tab.Screen name="Tasks" component={TasksTab} />
        <Tab.Screen name="Restock" component={RestockTab} />
        <Tab.Screen name="Photos" component={PhotosTab} />
        <Tab.Screen name="Notes" component={NotesTab} />
      </Tab.Navigator>
      {isDeleting && (
        <ConfirmSheet
          title="Delete this draft?"
          message="Its tasks, restock lines, photos and notes are removed from this phone."
          confirmLabel="Delete"
          onConfirm={deleteAndLeave}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your latest changes aren't saved. The rest of the draft stays on this phone."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </EditorContext>
  );
}

export function ReportEditorScreen({ route, navigation }: Props) {
  const { reportId } = route.params;
  const query = useReadDraftQuery(reportId);
  const draft = query.currentData;

  // A signed draft is locked, so opening it resumes the signatures.
  const mustResumeSigning =
    useIsFocused() && !query.isFetching && draft?.state === 'signed_employee';
  useEffect(() => {
    if (mustResumeSigning) navigation.replace('Signing', { reportId });
  }, [mustResumeSigning, navigation, reportId]);

  if (!draft) return <RecordFallbackScreen recordName="Report" result={query} />;
  return <DraftEditor key={draft.id} draft={draft} navigation={navigation} />;
}
