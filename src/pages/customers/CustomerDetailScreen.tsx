import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { AddIcon, Edit2Icon, ShopIcon } from '../../components/icons';
import { PagedList } from '../../components/list/PagedList';
import { usePaging } from '../../components/list/usePaging';
import { OutOfDateBadge } from '../../components/OutOfDateBadge';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentTime } from '../../components/useCurrentTime';
import {
  selectReadResult,
  useListCustomerMachinesQuery,
  useReadCustomerQuery,
} from '../../redux/catalogQueries';
import { useCurrentUser } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';
import { MachineRow } from '../machines/MachineRow';
import { CustomerProfile } from './CustomerProfile';

export function CustomerDetailScreen({ navigation, route }: ScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const isAdmin = useCurrentUser().role === 'admin';
  const currentTime = useCurrentTime();
  const paging = usePaging();
  const customerResult = useReadCustomerQuery(customerId, { selectFromResult: selectReadResult });
  const machinesResult = useListCustomerMachinesQuery(
    { customerId, limit: paging.request.limit },
    { selectFromResult: selectReadResult },
  );
  const customer = customerResult.currentData;
  if (!customer) return <RecordFallbackScreen recordName="Customer" result={customerResult} />;

  return (
    <Backdrop>
      <ScreenHeader
        title="Customer"
        onBack={navigation.goBack}
        trailing={
          isAdmin && (
            <IconButton
              icon={Edit2Icon}
              accessibilityLabel="Edit customer"
              onPress={() => navigation.navigate('CustomerForm', { customerId })}
            />
          )
        }
      />
      <PagedList
        paging={paging}
        result={machinesResult}
        header={
          <>
            <CustomerProfile customer={customer} />
            {isAdmin && (
              <Button
                variant="secondary"
                icon={AddIcon}
                label="Register a machine"
                onPress={() => navigation.navigate('MachineForm', { customerId })}
              />
            )}
            <SectionHeader title="Machines" trailing={<OutOfDateBadge />} />
          </>
        }
        renderRow={(machine) => (
          <MachineRow machine={machine} currentTime={currentTime} isCustomerShown={false} />
        )}
        emptyState={
          <EmptyState
            icon={ShopIcon}
            title="No machines here"
            message={
              isAdmin
                ? 'Register one above, or scan its QR label on site.'
                : 'An admin can register a machine for this customer.'
            }
          />
        }
      />
    </Backdrop>
  );
}
