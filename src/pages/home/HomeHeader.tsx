import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Setting2Icon } from '../../components/icons';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsCompact } from '../../components/useIsCompact';
import { useCurrentUser } from '../../redux/hooks';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ currentTime }: { currentTime: Date }) {
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const isCompact = useIsCompact();
  return (
    <ScreenHeader
      title={getGreeting(currentTime.getHours())}
      subtitle={`${displayName} · ${format(currentTime, 'EEE, MMM d')}`}
      leading={!isCompact && <Avatar name={displayName} />}
      trailing={
        <IconButton
          icon={Setting2Icon}
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
