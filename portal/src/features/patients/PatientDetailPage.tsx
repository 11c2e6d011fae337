import { ApiError, type Schema } from '@calendula/common';
import { Stack, Tabs } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate, useParams } from 'react-router';
import { useRefetchAtMidnight } from '../../services/time';
import { createLazyComponent, LazyBoundary, MessagePage, QueryView } from '../../ui';
import { OpenAlerts } from '../alerts/ParticipantAlerts';
import { MissedCallNotice } from '../call/MissedCallNotice';
import { PatientHeader } from './PatientHeader';
import { useParticipant } from './queries';
import { TimelineTab } from './TimelineTab';

const LAZY_TABS = [
  {
    slug: 'vitals',
    Content: createLazyComponent('VitalsTab', () => import('../vitals/VitalsTab')),
  },
  {
    slug: 'missions',
    Content: createLazyComponent('MissionsTab', () => import('../guidance/MissionsTab')),
  },
  {
    slug: 'surveys',
    Content: createLazyComponent('SurveysTab', () => import('../survey/SurveysTab')),
  },
  {
    slug: 'reports',
    Content: createLazyComponent('ReportsTab', () => import('../report/ReportsTab')),
  },
  {
    slug: 'schedule',
    Content: createLazyComponent('ScheduleTab', () => import('../schedule/ScheduleTab')),
  },
  {
    slug: 'cycles',
    Content: createLazyComponent('CyclesTab', () => import('../schedule/CyclesTab')),
  },
  { slug: 'calls', Content: createLazyComponent('CallsTab', () => import('../call/CallsTab')) },
  { slug: 'manage', Content: createLazyComponent('ManageTab', () => import('../site/ManageTab')) },
] as const;

const TAB_SLUGS = ['timeline' as const, ...LAZY_TABS.map(({ slug }) => slug)];

export function PatientDetailPage() {
  const { t } = useTranslation('patients');
  const { participantId = '', tab = 'timeline' } = useParams();
  const query = useParticipant(participantId);
  if (!TAB_SLUGS.some((slug) => slug === tab)) {
    return <Navigate to={`/patients/${participantId}`} replace />;
  }
  // Also after she has left the user's care, when the query still holds her record.
  if (query.error instanceof ApiError && query.error.status === 404) {
    return (
      <MessagePage
        icon={mdiLockOutline}
        title={t('refused.title')}
        message={t('refused.message')}
      />
    );
  }
  return (
    <QueryView query={query} skeletonHeights={[60, 44, 320]}>
      {(participant) => <PatientRecord key={participant.id} participant={participant} tab={tab} />}
    </QueryView>
  );
}

function PatientRecord({
  participant,
  tab,
}: {
  participant: Schema<'ParticipantDetail'>;
  tab: string;
}) {
  const { t } = useTranslation('patients');
  const navigate = useNavigate();
  useRefetchAtMidnight(participant.timeZone);
  return (
    <>
      <Stack data-print="hidden">
        <PatientHeader participant={participant} />
        <OpenAlerts participantId={participant.id} />
        <MissedCallNotice participantId={participant.id} />
      </Stack>
      <Tabs
        value={tab}
        keepMounted={false}
        onChange={(slug) =>
          void navigate(`/patients/${participant.id}/${slug}`, {
            replace: true,
            preventScrollReset: true,
          })
        }
      >
        <Tabs.List aria-label={t('tabs.label')} mb="md" data-print="hidden">
          {TAB_SLUGS.map((slug) => (
            <Tabs.Tab key={slug} value={slug} px="sm">
              {t(`tabs.${slug}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value="timeline">
          <TimelineTab participant={participant} />
        </Tabs.Panel>
        {LAZY_TABS.map(({ slug, Content }) => (
          <Tabs.Panel key={slug} value={slug}>
            <LazyBoundary>
              <Stack>
                <Content participantId={participant.id} />
              </Stack>
            </LazyBoundary>
          </Tabs.Panel>
        ))}
      </Tabs>
    </>
  );
}
