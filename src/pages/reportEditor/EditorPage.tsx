import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Refresh2Icon, TickCircleIcon, Warning2Icon } from '../../components/icons';
import { joinDetails } from '../../components/reportLabels';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ReviewProblem } from '../../domain/reportRules';
import { BLOCK_GAP, GUTTER } from '../../theme';
import { hasUnsavedEdits, type SaveState } from './draftSaver';
import { useEditor } from './EditorContext';

function SaveBadge({ saveState }: { saveState: SaveState }) {
  if (hasUnsavedEdits(saveState)) {
    return <Badge tone="danger" icon={Warning2Icon} label="Not saved" />;
  }
  const label = saveState.status === 'saving' ? 'Saving' : 'Saved';
  return <Badge tone="success" icon={TickCircleIcon} label={label} />;
}

interface Props {
  /** The field whose review problem this page shows. */
  reviewField?: ReviewProblem['field'];
  children: ReactNode;
}

/** The frame of each editor tab. Its banners stay in view while the content scrolls. */
export function EditorPage({ reviewField, children }: Props) {
  const navigation = useNavigation();
  const { draft, saver, saveState, reviewProblem } = useEditor();
  const header = (
    <>
      <ScreenHeader
        title={draft.correctsReportId ? 'Correction' : 'New report'}
        subtitle={joinDetails(draft.machineCode, draft.locationLabel)}
        onBack={navigation.goBack}
        trailing={<SaveBadge saveState={saveState} />}
      />
      {saveState.status === 'failed' && (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            icon={Warning2Icon}
            title="Couldn't save your changes"
            message="They're still here. Free up some storage, then tap to retry."
            actionIcon={Refresh2Icon}
            onPress={saver.flush}
          />
        </View>
      )}
      {reviewProblem && reviewProblem.field === reviewField && (
        <View style={styles.banner}>
          <Banner tone="danger" icon={Warning2Icon} title={reviewProblem.message} />
        </View>
      )}
    </>
  );
  return <Screen header={header}>{children}</Screen>;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: BLOCK_GAP } });
