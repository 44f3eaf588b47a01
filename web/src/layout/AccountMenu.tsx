import { Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { Logout, Monitor, Moon, Sun1, TickCircle, User } from 'iconsax-reactjs';

import { IconTile } from '../components/IconTile';
import { useSession } from '../session/SessionContext';
import { useSignOut } from '../session/useSignOut';
import classes from './layout.module.css';

const APPEARANCES = [
  { scheme: 'auto', label: 'System', icon: Monitor },
  { scheme: 'light', label: 'Light', icon: Sun1 },
  { scheme: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AccountMenu() {
  const { user, timeZone } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();

  return (
    <Menu position="top-start" width={250}>
      <Menu.Target>
        <UnstyledButton className={classes.account} aria-label={`Account: ${user.displayName}`}>
          <IconTile icon={User} size={36} />
          <div className={classes.label}>
            <Text size="sm" fw={600} truncate>
              {user.displayName}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {user.orgName}
            </Text>
          </div>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          <Text inherit truncate>
            {user.email}
          </Text>
          Times are in {timeZone}
        </Menu.Label>
        <Menu.Divider />
        {APPEARANCES.map(({ scheme, label, icon: AppearanceIcon }) => (
          <Menu.Item
            key={scheme}
            leftSection={<AppearanceIcon size={18} aria-hidden />}
            rightSection={scheme === colorScheme && <TickCircle size={16} aria-label="selected" />}
            onClick={() => setColorScheme(scheme)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<Logout size={18} aria-hidden />}
          onClick={() => signOut.mutate({})}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
