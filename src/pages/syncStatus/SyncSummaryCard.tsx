import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { useSyncStatus } from '../../redux/hooks';
import { SyncNowButton } from './SyncNowButton';
import { useSyncSummary } from './useSyncSummary';

export function SyncSummaryCard() {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { progress } = useSyncStatus();
  if (!summary) return null;
  const { condition } = summary;
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={summary.icon} tone={summary.tone} size={52} />
        <View style={styles.text}>
          <AppText variant="section">{summary.title}</AppText>
          <AppText variant="caption">{summary.message}</AppText>
        </View>
      </View>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar accessibilityLabel="Upload progress" {...progress} />
          <AppText variant="caption" tone="info">
            {`${progress.completedCount} of ${progress.totalCount} sent`}
          </AppText>
        </View>
      )}
      {condition === 'signedOut' && (
        <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
      )}
      {condition === 'paused' && (
        <Button label="View subscription" onPress={() => navigation.navigate('Subscription')} />
      )}
      {condition !== 'signedOut' && condition !== 'paused' && <SyncNowButton variant="primary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  progress: { gap: 6, marginTop: -8 },
});
