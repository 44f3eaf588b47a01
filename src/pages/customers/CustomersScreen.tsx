import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { formatCount } from '../../components/format';
import { BuildingsIcon } from '../../components/icons';
import { CatalogListScreen } from '../../components/list/CatalogListScreen';
import { usePaging } from '../../components/list/usePaging';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../components/reportLabels';
import { selectReadResult, useSearchCustomersQuery } from '../../redux/catalogQueries';

export function CustomersScreen() {
  const navigation = useNavigation();
  const paging = usePaging();
  const result = useSearchCustomersQuery(paging.request, { selectFromResult: selectReadResult });
  return (
    <CatalogListScreen
      title="Customers"
      subtitle="Who hosts your machines"
      recordName="customer"
      icon={BuildingsIcon}
      searchPlaceholder="Name or contact person"
      paging={paging}
      result={result}
      renderRow={({ id, name, contactName, machineCount }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(
            machineCount > 0 ? formatCount(machineCount, 'machine') : 'No machines',
            contactName,
          )}
          leading={<Avatar name={name} size={38} />}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      )}
      onAdd={() => navigation.navigate('CustomerForm', {})}
    />
  );
}
