import { Button } from '../../components/Button';
import { LogoutIcon, MobileIcon, Refresh2Icon } from '../../components/icons';
import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  onRetry: () => void;
  /** Lets another user of a shared phone work while this user's database does not open. */
  onSignOut?: () => void;
}

export function DatabaseErrorScreen({ onRetry, onSignOut }: Props) {
  return (
    <RecoveryScreen
      icon={MobileIcon}
      title="Can't open your data"
      message="Free up some storage or restart the phone, then try again. If that doesn't help, contact your administrator."
      dataNotice={{
        title: 'Nothing was deleted',
        message: "Keep the app installed: removing it erases reports that haven't synced.",
      }}
      actions={
        <>
          <Button label="Try again" icon={Refresh2Icon} onPress={onRetry} />
          {onSignOut && (
            <Button variant="secondary" label="Sign out" icon={LogoutIcon} onPress={onSignOut} />
          )}
        </>
      }
    />
  );
}
