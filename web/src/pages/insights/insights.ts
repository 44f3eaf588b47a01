import type { ComponentType } from 'react';

import type { Schemas } from '../../api/client';
import type { ChartProps } from './ChartCard';
import { MachineChart, MachineTable } from './MachineInsight';
import { RestockChart, RestockTable } from './RestockInsight';
import { UnservicedChart, UnservicedTable } from './UnservicedInsight';
import { VisitChart, VisitTable } from './VisitInsight';
import { WorkerChart, WorkerTable } from './WorkerInsight';

export interface Insight {
  name: Schemas['InsightName'];
  title: string;
  Chart: ComponentType<ChartProps>;
  Table: ComponentType;
  /** Defaults to the one export that has the insight's name. */
  exports?: { name: Schemas['InsightName']; title?: string }[];
  ignoresPeriod?: boolean;
}

export const INSIGHTS: Insight[] = [
  { name: 'visits', title: 'Visits over time', Chart: VisitChart, Table: VisitTable },
  { name: 'workers', title: 'Tasks per worker', Chart: WorkerChart, Table: WorkerTable },
  { name: 'machines', title: 'Service per machine', Chart: MachineChart, Table: MachineTable },
  {
    name: 'restocks',
    title: 'Restocked goods',
    Chart: RestockChart,
    Table: RestockTable,
    exports: [
      { name: 'restocks', title: 'Per article and customer' },
      { name: 'articles', title: 'Per article' },
    ],
  },
  {
    name: 'unserviced',
    title: 'Longest without service',
    Chart: UnservicedChart,
    Table: UnservicedTable,
    ignoresPeriod: true,
  },
];
