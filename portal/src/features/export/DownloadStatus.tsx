import { Alert, Button, Group, Loader, Text } from '@mantine/core';
import { mdiCheckCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ErrorAlert, Icon } from '../../ui';
import { formatSize } from './formatSize';
import type { Download } from './useDownload';

export function DownloadStatus({ download }: { download: Download }) {
  const { t } = useTranslation(['dataExport', 'common']);
  if (download.isPending) {
    return (
      <Alert role="status" icon={<Loader size={18} />}>
        <Group justify="space-between" gap="xs">
          <Text size="sm">
            {t('status.pending')}{' '}
            <span aria-hidden>
              {t('status.received', { size: formatSize(download.byteCount) })}
            </span>
          </Text>
          <Button variant="default" size="compact-sm" onClick={download.cancel}>
            {t('common:actions.cancel')}
          </Button>
        </Group>
      </Alert>
    );
  }
  if (download.saved) {
    const { fileName, byteCount } = download.saved;
    return (
      <Alert role="status" color="green" icon={<Icon path={mdiCheckCircleOutline} />}>
        {t('status.saved', { fileName, size: formatSize(byteCount) })}
      </Alert>
    );
  }
  return <ErrorAlert error={download.error} namespace="dataExport" />;
}
