import { ApiError } from '@calendula/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh. Without any, it shows a skeleton or the failure. */
export function QueryView<Data>({ query, skeletonHeights, children }: Props<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  const isOffline = query.error instanceof ApiError && query.error.code === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={t(isOffline ? 'offline' : 'loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('actions.retry')} variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
