import type { ComponentType } from 'react';
import { Navigate, type RouteObject } from 'react-router';
import { AlertsPage } from '../features/alerts/AlertsPage';
import { PatientDetailPage } from '../features/patients/PatientDetailPage';
import { PatientListPage } from '../features/patients/PatientListPage';
import { CoordinatorOnly, ErrorPage, NotFoundPage } from './ErrorPages';
import { Root } from './Root';

function buildLazyRoute<Name extends string>(
  path: string,
  name: Name,
  importPage: () => Promise<Record<Name, ComponentType>>,
): RouteObject {
  return { path, lazy: async () => ({ Component: (await importPage())[name] }) };
}

const coordinatorRoutes = [
  buildLazyRoute(
    'enrolment/*',
    'EnrolmentPage',
    () => import('../features/enrolment/EnrolmentPage'),
  ),
  buildLazyRoute('roster/*', 'RosterPage', () => import('../features/roster/RosterPage')),
  buildLazyRoute('content/*', 'ContentPage', () => import('../features/guidance/ContentPage')),
  buildLazyRoute('survey/*', 'SurveyPage', () => import('../features/survey/SurveyPage')),
  buildLazyRoute('exports/*', 'ExportsPage', () => import('../features/export/ExportsPage')),
  buildLazyRoute('audit/*', 'AuditPage', () => import('../features/audit/AuditPage')),
  buildLazyRoute('site/*', 'SitePage', () => import('../features/site/SitePage')),
];

export const routes: RouteObject[] = [
  {
    Component: Root,
    ErrorBoundary: ErrorPage,
    HydrateFallback: () => null,
    children: [
      {
        // A page that fails leaves the navigation, the alert count and the socket running.
        ErrorBoundary: ErrorPage,
        children: [
          { index: true, element: <Navigate to="/patients" replace /> },
          { path: 'patients', Component: PatientListPage },
          { path: 'patients/:participantId/:tab?', Component: PatientDetailPage },
          { path: 'alerts', Component: AlertsPage },
          buildLazyRoute(
            'schedule/*',
            'SchedulePage',
            () => import('../features/schedule/SchedulePage'),
          ),
          buildLazyRoute('account', 'AccountPage', () => import('../features/passkey/AccountPage')),
          { Component: CoordinatorOnly, children: coordinatorRoutes },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
];
