import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card, RowCard } from '../../components/Card';
import { BuildingsIcon, CloudIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppearance, useCurrentUser, useSyncStatus } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';
import { useSubscriptionSummary } from '../subscription/useSubscriptionSummary';
import { formatLastSync } from '../syncStatus/lastSync';
import { SyncNowButton } from '../syncStatus/SyncNowButton';
import { useSyncSummary } from '../syncStatus/useSyncSummary';
import { SignOutButton } from './SignOutButton';

const ROLE_LABELS = { technician: 'Technician', admin: 'Admin' };
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const subscription = useSubscriptionSummary();
  const sync = useSyncSummary();
  const { lastSyncedAt } = useSyncStatus();
  const [appearance, setAppearance] = useAppearance();

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <RowCard>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} size={38} />}
        />
        <ListRow
          title={user.orgName}
          subtitle={`${ROLE_LABELS[user.role]} in this organization`}
          leading={<IconTile icon={BuildingsIcon} />}
        />
      </RowCard>

      <SectionHeader title="Cloud" />
      <RowCard>
        <ListRow
          title="Subscription"
          subtitle={subscription.label}
          leading={<IconTile icon={CloudIcon} tone={subscription.tone} />}
          onPress={() => navigation.navigate('Subscription')}
        />
        {sync && (
          <ListRow
            title={sync.title}
            subtitle={formatLastSync(lastSyncedAt)}
            leading={<IconTile icon={sync.icon} tone={sync.tone} />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        )}
        {sync?.condition !== 'signedOut' && <SyncNowButton variant="link" />}
      </RowCard>

      <SectionHeader title="Appearance" />
      <Card style={styles.appearance}>
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>

      <SignOutButton />
      <AppText variant="caption" style={styles.version}>
        {`Vendseal ${Constants.expoConfig?.version}`}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appearance: { padding: 8 },
  version: { textAlign: 'center' },
});
