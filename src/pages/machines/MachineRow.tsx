import { useNavigation } from '@react-navigation/native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { ShopIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../components/reportLabels';
import type { MachineSummary } from '../../db/machines';
import { formatServiceAge } from './serviceAge';

interface Props {
  machine: MachineSummary;
  currentTime: Date;
  isCustomerShown?: boolean;
}

function describeService(machine: MachineSummary, currentTime: Date): BadgeProps {
  if (machine.isRemoved) return { label: 'Removed', tone: 'neutral' };
  if (!machine.lastServiceAt) return { label: 'No service', tone: 'info' };
  const label = formatServiceAge(machine.lastServiceAt, currentTime);
  return { label, tone: label === 'Today' ? 'success' : 'neutral' };
}

export function MachineRow({ machine, currentTime, isCustomerShown = true }: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={machine.locationLabel}
      subtitle={joinDetails(machine.qrCode, isCustomerShown && machine.customerName)}
      subtitleLineCount={1}
      leading={<IconTile icon={ShopIcon} tone={machine.isRemoved ? 'neutral' : 'accent'} />}
      accessory={<Badge {...describeService(machine, currentTime)} />}
      onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}
    />
  );
}
