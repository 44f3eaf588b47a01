import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import {
  BoxIcon,
  BuildingsIcon,
  Refresh2Icon,
  ShieldTickIcon,
  ShopIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../components/reportLabels';
import { useUserAction } from '../../components/useUserAction';
import { retrySyncItem, type SyncQueueItem } from '../../db/syncQueue';
import { useSyncNow, useUserStorage } from '../../redux/hooks';
import { RADIUS, usePalette } from '../../theme';

const ENTITIES = {
  report: { label: 'Report', icon: ShieldTickIcon },
  customer: { label: 'Customer', icon: BuildingsIcon },
  machine: { label: 'Machine', icon: ShopIcon },
  article: { label: 'Article', icon: BoxIcon },
};

interface Props {
  item: SyncQueueItem;
  onDiscard: () => void;
}

export function SyncQueueRow({ item, onDiscard }: Props) {
  const navigation = useNavigation();
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const syncNow = useSyncNow();
  const backgroundColor = usePalette().tones.danger.tint;
  const { label, icon } = ENTITIES[item.entity];
  const hasFailed = item.state === 'error';
  const tone = hasFailed ? 'danger' : 'info';

  const retry = () => runAction("Couldn't retry", () => retrySyncItem(storage, item).then(syncNow));
  const openReport = () => navigation.navigate('ReportDetail', { reportId: item.id });

  return (
    <View>
      <ListRow
        title={item.title}
        subtitle={joinDetails(
          label,
          item.fileCount > 0 && `${item.uploadedFileCount} of ${item.fileCount} files sent`,
        )}
        leading={<IconTile icon={icon} tone={tone} />}
        accessory={<Badge tone={tone} label={hasFailed ? 'Not sent' : 'Waiting'} />}
        onPress={item.entity === 'report' ? openReport : undefined}
      />
      {hasFailed && (
        <View style={[styles.failure, { backgroundColor }]}>
          <AppText variant="caption" tone="danger">
            {item.reason}
          </AppText>
          <View style={styles.actions}>
            <Button
              variant="link"
              icon={Refresh2Icon}
              label="Retry"
              accessibilityLabel={`Retry ${item.title}`}
              onPress={retry}
            />
            {item.canDiscard && (
              <Button variant="link" label="Discard change" onPress={onDiscard} />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginBottom: 12, paddingHorizontal: 14, paddingTop: 12, borderRadius: RADIUS.icon },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
