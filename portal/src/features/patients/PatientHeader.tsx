import type { Schema } from '@calendula/common';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Flag, PageHeader, PhoneLink } from '../../ui';
import { CallButtons } from '../call/CallButtons';
import { CycleDayText } from './CycleDayText';
import { ParticipationFlags } from './PatientFlags';

export function PatientHeader({ participant }: { participant: Schema<'ParticipantDetail'> }) {
  const { t } = useTranslation('patients');
  const { id, name, participantCode, phone, cycle, status } = participant;
  const subtitle = (
    <Group component="span" gap="2px 12px">
      <span>
        {participantCode} · <CycleDayText cycle={cycle} showsLength />
        {cycle?.regimen && ` · ${cycle.regimen}`}
      </span>
      <PhoneLink phone={phone} />
      <Flag tone={status === 'active' ? 'success' : 'warning'}>{t(`status.${status}`)}</Flag>
      <ParticipationFlags participant={participant} />
    </Group>
  );
  return (
    <PageHeader
      title={name || participantCode}
      subtitle={subtitle}
      documentTitle={t('documentTitle')}
    >
      <CallButtons participantId={id} />
    </PageHeader>
  );
}
