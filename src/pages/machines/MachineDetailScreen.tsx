import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { formatDate } from '../../components/format';
import { IconButton } from '../../components/IconButton';
import {
  AddIcon,
  BuildingsIcon,
  Edit2Icon,
  LocationIcon,
  ScanBarcodeIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { joinDetails } from '../../components/reportLabels';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserAction } from '../../components/useUserAction';
import { startDraft } from '../../db/drafts';
import { selectReadResult, useReadMachineDetailQuery } from '../../redux/catalogQueries';
import { useCurrentUser, useUserStorage } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';
import { MachineHistory } from './MachineHistory';

/** The header may truncate a longer location, so that one also gets a row of its own. */
const MAX_HEADER_LOCATION_LENGTH = 28;

export function MachineDetailScreen({ navigation, route }: ScreenProps<'MachineDetail'>) {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const isAdmin = useCurrentUser().role === 'admin';
  const result = useReadMachineDetailQuery(route.params.machineId, {
    selectFromResult: selectReadResult,
  });
  const detail = result.currentData;
  if (!detail) return <RecordFallbackScreen recordName="Machine" result={result} />;
  const { machine, customer, openDraftId } = detail;

  const openDraft = () =>
    runAction("Couldn't start the report", async () => {
      const reportId = await startDraft(storage, machine.id);
      navigation.navigate('ReportEditor', { reportId });
    });

  return (
    <Screen
      header={
        <ScreenHeader
          title={machine.locationLabel}
          subtitle={customer?.name}
          onBack={navigation.goBack}
          trailing={
            isAdmin && (
              <IconButton
                icon={Edit2Icon}
                accessibilityLabel="Edit machine"
                onPress={() => navigation.navigate('MachineForm', { machineId: machine.id })}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={openDraftId ? 'Continue draft' : 'New report'}
          icon={openDraftId ? Edit2Icon : AddIcon}
          onPress={openDraft}
        />
      }
    >
      {machine.isRemoved && (
        <Banner
          tone="warning"
          title="This machine was removed"
          message="Its next report puts it back in service."
        />
      )}
      <RowCard>
        <ListRow
          title={machine.qrCode}
          subtitle={
            machine.installedAt ? `Installed ${formatDate(machine.installedAt)}` : 'No install date'
          }
          leading={<IconTile icon={ScanBarcodeIcon} />}
        />
        {machine.locationLabel.length > MAX_HEADER_LOCATION_LENGTH && (
          <ListRow
            title="Location"
            subtitle={machine.locationLabel}
            leading={<IconTile icon={LocationIcon} />}
          />
        )}
        {customer && (
          <ListRow
            title="Customer details"
            subtitle={joinDetails(customer.contactName, customer.phone)}
            leading={<IconTile icon={BuildingsIcon} />}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
      </RowCard>
      <MachineHistory detail={detail} />
    </Screen>
  );
}
