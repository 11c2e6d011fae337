import type { Schema } from '@calendula/common';
import { Button, Divider, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiShieldLockOutline, mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { api } from '../../services/api';
import { Icon, PageHeader, Panel } from '../../ui';
import { DownloadStatus } from './DownloadStatus';
import { ExportHistory } from './ExportHistory';
import { FormatPicker } from './FormatPicker';
import { hasReversedDates, type Scope } from './scope';
import { ScopeCounts } from './ScopeCounts';
import { ScopeFields } from './ScopeFields';
import { useDownload } from './useDownload';

export function ExportsPage() {
  const { t } = useTranslation('dataExport');
  const { site } = useStaff();
  const [format, setFormat] = useState<Schema<'ExportFormat'>>('csv');
  const [scope, setScope] = useState<Scope>({});
  const download = useDownload((config) =>
    api.get('/exports/trial-data', { query: { format, ...scope }, config }),
  );
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle', { siteName: site.name })} />
      <Panel title={t('newExport')}>
        <Stack>
          <FormatPicker value={format} onChange={setFormat} />
          <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
            <ScopeFields
              scope={scope}
              isApproved
              onChange={(change) => setScope({ ...scope, ...change })}
            />
          </SimpleGrid>
          <Divider color="var(--color-border)" />
          <Group justify="space-between">
            <ScopeCounts scope={scope} />
            <Button
              size="md"
              leftSection={<Icon path={mdiTrayArrowDown} />}
              disabled={download.isPending || hasReversedDates(scope)}
              onClick={download.start}
            >
              {t('download')}
            </Button>
          </Group>
          <DownloadStatus download={download} />
          <Group gap="xs" wrap="nowrap" align="start" c="dimmed">
            <Icon path={mdiShieldLockOutline} />
            <Text size="xs">{t('privacy')}</Text>
          </Group>
        </Stack>
      </Panel>
      <ExportHistory />
    </>
  );
}
