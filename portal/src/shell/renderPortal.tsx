import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './global.css';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import '../i18n';
import { AdaptersContext, type Adapters } from '../services/adapters';
import { queryClient } from '../services/api';
import { routes } from './routes';
import { resolveCssVariables, theme } from './theme';

export function renderPortal(adapters: Adapters) {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no #root element');
  const router = createBrowserRouter(routes, { basename: '/portal' });
  createRoot(container).render(
    <StrictMode>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        defaultColorScheme="auto"
      >
        <Notifications position="bottom-right" />
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <RouterProvider router={router} />
          </QueryClientProvider>
        </AdaptersContext>
      </MantineProvider>
    </StrictMode>,
  );
}
