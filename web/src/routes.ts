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
