import { ActionIcon, Menu } from '@mantine/core';
import { type Icon, More } from 'iconsax-reactjs';

export interface RowAction {
  label: string;
  icon: Icon;
  isDestructive?: boolean;
  onClick: () => void;
}

/** The actions of the table row that users know as `rowName`. */
export function RowMenu({ rowName, actions }: { rowName: string; actions: RowAction[] }) {
  return (
    <Menu width={210}>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={40}
          aria-label={`Actions for ${rowName}`}
        >
          <More size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map(({ label, icon: ItemIcon, isDestructive, onClick }) => (
          <Menu.Item
            key={label}
            c={isDestructive ? 'var(--color-danger)' : undefined}
            leftSection={<ItemIcon size={18} aria-hidden />}
            onClick={onClick}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
