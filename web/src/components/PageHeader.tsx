import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { ArrowLeft2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';

import classes from './surfaces.module.css';

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  backLink?: { to: To; label: string };
}

export function PageHeader({ title, subtitle, actions, backLink }: PageHeaderProps) {
  return (
    <header className={classes.pageHeader}>
      <title>{`${title} · Vendseal`}</title>
      <Group gap="sm" wrap="nowrap" flex="1 1 auto">
        {backLink && (
          <ActionIcon
            component={Link}
            to={backLink.to}
            aria-label={backLink.label}
            variant="default"
            size={44}
            radius="xl"
          >
            <ArrowLeft2 size={18} />
          </ActionIcon>
        )}
        <div className={classes.heading}>
          <Title order={1}>{title}</Title>
          <Text c="dimmed" size="sm" fw={500} mih="1.45em">
            {subtitle}
          </Text>
        </div>
      </Group>
      <Group gap="xs">{actions}</Group>
    </header>
  );
}
