import { redirect, type RouteObject } from 'react-router';

import { LoadingState } from './components/LoadingState';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { SessionGate } from './session/SessionGate';

const officeRoutes: RouteObject[] = [
  { index: true, loader: () => redirect('/reports') },
  {
    path: 'reports',
    lazy: { Component: async () => (await import('./pages/reports/ReportsPage')).ReportsPage },
  },
  {
    path: 'reports/:reportId',
    lazy: { Component: async () => (await import('./pages/reportDetail/ReportPage')).ReportPage },
  },
  {
    path: 'links',
    lazy: { Component: async () => (await import('./pages/links/LinksPage')).LinksPage },
  },
  {
    path: 'customers',
    lazy: {
      Component: async () => (await import('./pages/customers/CustomersPage')).CustomersPage,
    },
  },
  {
    path: 'machines',
    lazy: { Component: async () => (await import('./pages/machines/MachinesPage')).MachinesPage },
  },
  {
    path: 'articles',
    lazy: { Component: async () => (await import('./pages/articles/ArticlesPage')).ArticlesPage },
  },
  {
    path: 'team',
    lazy: { Component: async () => (await import('./pages/team/TeamPage')).TeamPage },
  },
  {
    path: 'audit',
    lazy: { Component: async () => (await import('./pages/audit/AuditPage')).AuditPage },
  },
  {
    path: 'insights',
    lazy: { Component: async () => (await import('./pages/insights/InsightsPage')).InsightsPage },
  },
  {
    path: 'insights/:insightName',
    lazy: { Component: async () => (await import('./pages/insights/InsightPage')).InsightPage },
  },
  {
    path: 'invoicing',
    lazy: {
      Component: async () => (await import('./pages/invoicing/InvoicingPage')).InvoicingPage,
    },
  },
  {
    path: 'invoicing/batches',
    lazy: { Component: async () => (await import('./pages/invoicing/BatchesPage')).BatchesPage },
  },
  {
    path: 'invoicing/batches/:batchId',
    lazy: { Component: async () => (await import('./pages/invoicing/BatchPage')).BatchPage },
  },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingState,
    children: [
      {
        path: 'shared',
        lazy: { Component: async () => (await import('./pages/shared/SharedPage')).SharedPage },
      },
      { Component: SessionGate, children: [{ ErrorBoundary: CrashPage, children: officeRoutes }] },
    ],
  },
];
