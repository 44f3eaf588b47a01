import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { SpringPressable } from '../../components/SpringPressable';
import { HEIGHT } from '../../theme';
import { useSyncSummary } from '../syncStatus/useSyncSummary';

export function SyncBadge() {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  if (!summary) return null;
  return (
    <SpringPressable
      aria-label={`Sync status: ${summary.badgeLabel}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.touchTarget}
    >
      <Badge label={summary.badgeLabel} tone={summary.tone} icon={summary.icon} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: HEIGHT.touchTarget, justifyContent: 'center' },
});
