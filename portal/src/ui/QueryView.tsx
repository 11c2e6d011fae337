import { Alert, Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../services/errors';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, under a warning if its refetch failed; or a skeleton; or the failure. */
export function QueryView<Data>({ query, skeletonHeights = [84, 240], children }: Props<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retryButton = (
    <Button variant="default" onClick={() => void query.refetch()}>
      {t('actions.retry')}
    </Button>
  );
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Alert color="red" icon={<Icon path={mdiCloudAlertOutline} />}>
            <Group justify="space-between">
              <div>
                <Text size="sm" fw={700}>
                  {t('refreshFailed')}
                </Text>
                <Text size="sm">{getErrorMessage(query.error)}</Text>
              </div>
              {retryButton}
            </Group>
          </Alert>
        )}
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
        {retryButton}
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
