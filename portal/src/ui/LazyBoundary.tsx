import { Button, Skeleton } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { Component, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPanel } from './EmptyState';

/**
 * Contains the loading and the failure of a lazy component, so that the alerts around it stay on
 * screen. A deployment removes the chunks that an open page would load.
 */
export class LazyBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (this.state.hasFailed) return <ReloadPrompt />;
    return (
      <Suspense fallback={<Skeleton height={240} radius="lg" />}>{this.props.children}</Suspense>
    );
  }
}

function ReloadPrompt() {
  const { t } = useTranslation();
  return (
    <EmptyPanel
      icon={mdiAlertCircleOutline}
      isFailure
      title={t('loadFailed')}
      message={t('crash.message')}
    >
      <Button variant="default" onClick={() => location.reload()}>
        {t('crash.action')}
      </Button>
    </EmptyPanel>
  );
}
