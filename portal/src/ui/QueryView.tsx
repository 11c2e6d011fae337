import { Button, Skeleton, Stack } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../services/errors';
import { EmptyState } from './EmptyState';
import { ErrorAlert } from './ErrorAlert';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, under a warning if its refetch failed; or a skeleton; or the failure. */
export function QueryView<Data>({ query, skeletonHeights = [84, 240], children }: Props<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) {
    return (
      <>
        <ErrorAlert error={query.error} title={t('refreshFailed')} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={mdiCloudAlertOutline}
        isFailure
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button variant="default" onClick={() => void query.refetch()}>
          {t('actions.retry')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius="lg" />
      ))}
    </Stack>
  );
}
