import { MantineThemeProvider, Portal } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { QueryObserver, useQueryClient } from '@tanstack/react-query';
import { Activity, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

/**
 * While `isHidden`, keeps the state of `children` in memory, stops their effects and removes their
 * elements from the document. Activity alone would leave the elements there, and dialogs visible.
 */
export function RetainedPage({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  const [container] = useState(() => document.createElement('div'));
  const attachContainer = useCallback(
    (host: HTMLElement | null) => host?.append(container),
    [container],
  );
  const theme = useMemo(
    () => ({ components: { Portal: Portal.extend({ defaultProps: { target: container } }) } }),
    [container],
  );
  useRetainedQueries(isHidden);
  useEffect(() => {
    // Toasts are outside the container, and some name a patient.
    if (isHidden) notifications.clean();
  }, [isHidden]);
  return (
    <MantineThemeProvider theme={theme}>
      {!isHidden && <div ref={attachContainer} />}
      {createPortal(
        <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>,
        container,
      )}
    </MantineThemeProvider>
  );
}

/**
 * Observes every query without fetching it. An unobserved query is evicted after its `gcTime`, and
 * the skeleton that then replaces its content would unmount the forms in that content.
 */
function useRetainedQueries(isRetaining: boolean) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isRetaining) return;
    const unsubscribers = queryClient
      .getQueryCache()
      .findAll({ type: 'inactive' })
      .map(({ options, queryKey }) =>
        new QueryObserver(queryClient, { ...options, queryKey, enabled: false }).subscribe(
          () => {},
        ),
      );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isRetaining, queryClient]);
}
