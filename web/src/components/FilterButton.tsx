import { Button, type ButtonProps, type ElementProps, Text } from '@mantine/core';
import { ArrowDown2 } from 'iconsax-reactjs';

interface FilterButtonProps extends ButtonProps, ElementProps<'button', keyof ButtonProps> {
  isActive?: boolean;
}

/** The button that opens a filter's dropdown. */
export function FilterButton({ isActive, children, ...buttonProps }: FilterButtonProps) {
  return (
    <Button
      variant={isActive ? 'light' : 'default'}
      rightSection={<ArrowDown2 size={14} aria-hidden />}
      {...buttonProps}
    >
      <Text span inherit truncate maw={220} lh={1.5}>
        {children}
      </Text>
    </Button>
  );
}
