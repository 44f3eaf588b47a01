import { redirect, type RouteObject } from 'react-router';

import { LoadingState } from './components/LoadingState';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { SessionGate } from './session/SessionGate';

const officeRoutes: RouteObject[] = [
  { index: true, loader: () => redirect('/reports') },
  // { path: 'team', lazy: { Component: async () => (await import('./pages/team/TeamPage')).TeamPage } },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingState,
    children: [
      { Component: SessionGate, children: [{ ErrorBoundary: CrashPage, children: officeRoutes }] },
    ],
  },
];
