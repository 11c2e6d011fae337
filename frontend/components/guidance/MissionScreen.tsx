import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { useTodayMissions } from '../../services/guidance/queries';
import type { Mission } from '../../utils/missions';
import { CallButton } from '../help/CallButton';
import { Button, EmptyState, Notice, QueryView, Screen, StackHeader } from '../ui';
import { HelpCard } from './HelpCard';
import { MissionList } from './MissionList';

export function MissionScreen() {
  const { t } = useTranslation(['guidance', 'common']);
  const { date, entry, causes, hasAlerted, query } = useTodayMissions();
  const isAlerting = causes.length > 0;
  // An entry with no emotional temperature is a partial one.
  const isSent = entry?.emotionTemp !== undefined && !entry.isWaiting;

  const renderMissions = (missions: Mission[]) => {
    if (!entry) return <Unrecorded />;
    if (missions.length > 0) return <MissionList missions={missions} isAlerting={isAlerting} />;
    if (isAlerting) return null;
    if (hasAlerted) return <NoMissionsAfterAlert />;
    return (
      <EmptyState
        icon="white-balance-sunny"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  };

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={formatDate(date, 'weekdayDayMonth')} />}
      footer={
        entry && (
          <Button
            label={t('backToToday')}
            variant="secondary"
            onPress={() => router.dismissTo('/')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {entry && isAlerting && <HelpCard entry={entry} causes={causes} />}
      {entry?.isWaiting && (
        <Notice
          tone="accent"
          title={t('common:urgent.delivery.waiting.title')}
          message={t(isAlerting ? 'common:urgent.delivery.waiting.message' : 'waitingEntry')}
        />
      )}
      {isSent && !isAlerting && !hasAlerted && <Notice tone="success" message={t('sentEntry')} />}
      <QueryView query={query} skeletonHeights={[112, 104, 104]}>
        {renderMissions}
      </QueryView>
    </Screen>
  );
}

function Unrecorded() {
  const { t } = useTranslation('guidance');
  return (
    <EmptyState
      icon="notebook-edit-outline"
      title={t('unrecorded.title')}
      message={t('unrecorded.message')}
    >
      <Button label={t('unrecorded.action')} onPress={() => router.replace('/record')} />
    </EmptyState>
  );
}

function NoMissionsAfterAlert() {
  const { t } = useTranslation('guidance');
  const { urgentPhone } = useEnrolment().site.contacts;
  return (
    <EmptyState
      icon="phone-outline"
      tone="neutral"
      title={t('empty.afterAlertTitle')}
      message={t('empty.afterAlertMessage')}
    >
      <CallButton number={urgentPhone} variant="primary" />
    </EmptyState>
  );
}
