import { Button, Skeleton, Stack } from '@mantine/core';
import { ArrowRight2, ChartSquare } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Card } from '../../components/Card';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { PageErrorState } from '../../components/PageErrorState';
import classes from './insights.module.css';
import { useInsightFilter } from './useInsightFilter';

export interface ChartProps {
  name: string;
  title: string;
  /** Set on the insight's own page, where the chart is longer and its table follows. */
  table?: ReactNode;
}

interface ChartCardProps extends ChartProps {
  description: string;
  query: { data: unknown; error: unknown; refetch: () => unknown; isPlaceholderData: boolean };
  isEmpty: boolean;
  empty?: EmptyStateProps;
  controls?: ReactNode;
  children: ReactNode;
}

export const NO_VISITS: EmptyStateProps = {
  icon: ChartSquare,
  tone: 'neutral',
  title: 'No visits in this period',
  description: 'Choose a longer period or another customer.',
};

/** Returns the rows of a ranking that a chart has room for. */
export function getTopRows<Row>(rows: Row[] | undefined, { table }: ChartProps): Row[] {
  return rows?.slice(0, table ? 10 : 5) ?? [];
}

export function ChartCard(props: ChartCardProps) {
  const { name, title, description, query, isEmpty, controls, table } = props;
  const { search } = useInsightFilter();
  const hasChart = !query.error && query.data !== undefined && !isEmpty;
  const detailLink = (
    <Button
      component={Link}
      to={{ pathname: `/insights/${name}`, search }}
      variant="subtle"
      px="xs"
      aria-label={`${title}: table and export`}
      rightSection={<ArrowRight2 size={14} aria-hidden />}
    >
      Table
    </Button>
  );

  return (
    <>
      <Card
        title={table ? description : title}
        description={table ? undefined : description}
        actions={
          hasChart &&
          (table ? (
            controls
          ) : (
            <>
              {controls}
              {detailLink}
            </>
          ))
        }
      >
        <ChartContent {...props} />
      </Card>
      {hasChart && table && <Card>{table}</Card>}
    </>
  );
}

function ChartContent({ query, isEmpty, empty = NO_VISITS, children }: ChartCardProps) {
  if (query.error) return <PageErrorState query={query} />;
  if (query.data === undefined) {
    return (
      <Stack gap="lg" py="sm" role="status" aria-label="Loading">
        {[100, 82, 66, 48, 30].map((width) => (
          <Skeleton key={width} h={26} w={`${width}%`} />
        ))}
      </Stack>
    );
  }
  if (isEmpty) return <EmptyState {...empty} />;
  return (
    <div className={classes.chart} aria-busy={query.isPlaceholderData}>
      {children}
    </div>
  );
}
