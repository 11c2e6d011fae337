import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPanel } from './EmptyState';

/**
 * Contains the failure of a lazy component, so that the alerts around it stay on screen. A
 * deployment removes the chunks that an open page would load.
 */
export class LazyBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? <ReloadPrompt /> : this.props.children;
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
