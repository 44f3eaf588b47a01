import { useNavigation } from '@react-navigation/native';

import { ShopIcon } from '../../components/icons';
import { CatalogListScreen } from '../../components/list/CatalogListScreen';
import { usePaging } from '../../components/list/usePaging';
import { useCurrentTime } from '../../components/useCurrentTime';
import { selectReadResult, useSearchMachinesQuery } from '../../redux/catalogQueries';
import { MachineRow } from './MachineRow';

export function MachinesScreen() {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const paging = usePaging();
  const result = useSearchMachinesQuery(paging.request, { selectFromResult: selectReadResult });
  return (
    <CatalogListScreen
      title="Machines"
      subtitle="With their last service"
      recordName="machine"
      icon={ShopIcon}
      searchPlaceholder="Code, location or customer"
      paging={paging}
      result={result}
      renderRow={(machine) => <MachineRow machine={machine} currentTime={currentTime} />}
      onAdd={() => navigation.navigate('MachineForm', {})}
    />
  );
}
