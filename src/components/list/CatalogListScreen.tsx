import { useNavigation } from '@react-navigation/native';

import { useAppSelector, useCurrentUser, useMayBeOutOfDate } from '../../redux/hooks';
import { Backdrop } from '../Backdrop';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { AddIcon, CloudChangeIcon, type Icon } from '../icons';
import { ScreenHeader } from '../ScreenHeader';
import { SearchList, type SearchListProps } from './SearchList';

interface Props<Item> extends SearchListProps<Item> {
  title: string;
  subtitle: string;
  /** Singular and lowercase. */
  recordName: string;
  icon: Icon;
  onAdd: () => void;
}

/** A searchable tab of records that admins maintain and technicians read. */
export function CatalogListScreen<Item extends { id: string }>({
  title,
  subtitle,
  recordName,
  icon,
  onAdd,
  emptyState,
  ...listProps
}: Props<Item>) {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const hasSynced = useAppSelector((state) => state.sync.lastSyncedAt !== null);
  const mayBeOutOfDate = useMayBeOutOfDate();

  function renderEmptyState() {
    const emptyTitle = `No ${recordName}s yet`;
    if (isAdmin) {
      const message = hasSynced
        ? 'Add one here or in the office platform, and your whole team sees it.'
        : `Your team's ${recordName}s appear after the first sync. You can already add new ones.`;
      return (
        <EmptyState icon={icon} title={emptyTitle} message={message}>
          <Button
            variant="link"
            icon={AddIcon}
            label={`Add the first ${recordName}`}
            onPress={onAdd}
          />
        </EmptyState>
      );
    }
    const message = hasSynced
      ? `Ask an admin to add your team's ${recordName}s. They appear here by themselves.`
      : `Your team's ${recordName}s appear after this phone's first sync.`;
    return (
      <EmptyState icon={icon} title={emptyTitle} message={message}>
        <Button
          variant="link"
          icon={CloudChangeIcon}
          label="See sync status"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </EmptyState>
    );
  }

  const onlineSubtitle = isAdmin ? subtitle : 'View only · kept by your admins';
  return (
    <Backdrop>
      <ScreenHeader
        title={title}
        subtitle={mayBeOutOfDate ? 'Not syncing · may be out of date' : onlineSubtitle}
        trailing={
          isAdmin && (
            <IconButton icon={AddIcon} accessibilityLabel={`Add ${recordName}`} onPress={onAdd} />
          )
        }
      />
      <SearchList {...listProps} emptyState={emptyState ?? renderEmptyState()} />
    </Backdrop>
  );
}
