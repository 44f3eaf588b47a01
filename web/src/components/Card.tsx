import { Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './surfaces.module.css';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, description, actions, children }: CardProps) {
  return (
    <section className={classes.card} aria-label={title}>
      {title && (
        <Group mb="sm" gap="xs">
          <div className={classes.heading}>
            <Title order={2}>{title}</Title>
            {description && (
              <Text c="dimmed" size="sm">
                {description}
              </Text>
            )}
          </div>
          {actions}
        </Group>
      )}
      {children}
    </section>
  );
}
