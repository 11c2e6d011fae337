import { SimpleGrid, Stack, Tabs } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { useStaff } from '../../services/account';
import { PageHeader, QueryView } from '../../ui';
import { useSiteSettings } from './queries';
import { AlertPanels } from './settings/AlertPanels';
import { ContactPanels } from './settings/ContactPanels';
import { TrialPanels } from './settings/TrialPanels';
import { StaffTab } from './staff/StaffTab';

const TABS = ['contacts', 'staff', 'alerts', 'trial'] as const;
const PANELS_BY_TAB = { contacts: ContactPanels, alerts: AlertPanels, trial: TrialPanels };

export function SitePage() {
  const { t } = useTranslation('site');
  const { site } = useStaff();
  const navigate = useNavigate();
  const { '*': subpath } = useParams();
  const tab = TABS.find((candidate) => candidate === subpath) ?? 'contacts';
  return (
    <>
      <PageHeader title={t('title')} subtitle={site.name} />
      <Tabs value={tab} onChange={(next) => void navigate(`/site/${next}`)}>
        <Tabs.List>
          {TABS.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={tab} pt="md">
          <Stack>{tab === 'staff' ? <StaffTab /> : <SettingsTab tab={tab} />}</Stack>
        </Tabs.Panel>
      </Tabs>
    </>
  );
}

function SettingsTab({ tab }: { tab: keyof typeof PANELS_BY_TAB }) {
  const Panels = PANELS_BY_TAB[tab];
  return (
    <QueryView query={useSiteSettings()} skeletonHeights={[320]}>
      {(settings) => (
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Panels settings={settings} />
        </SimpleGrid>
      )}
    </QueryView>
  );
}
