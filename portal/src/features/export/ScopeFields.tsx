import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ParticipantSelect } from './ParticipantSelect';
import { hasReversedDates, type Scope } from './scope';

/** Limits a date input's year to four digits. */
const MAX_DATE = '9999-12-31';

interface Props {
  scope: Scope;
  onChange: (change: Scope) => void;
  /** Leaves applicants who were never approved out of the suggestions. */
  isApproved?: boolean;
}

/** Three inputs, for the parent's grid. */
export function ScopeFields({ scope, onChange, isApproved = false }: Props) {
  const { t } = useTranslation('dataExport');
  return (
    <>
      <ParticipantSelect
        value={scope.participantCode}
        isApproved={isApproved}
        onChange={(participantCode) => onChange({ participantCode })}
      />
      <TextInput
        type="date"
        label={t('scope.from')}
        max={MAX_DATE}
        value={scope.from ?? ''}
        onChange={(event) => onChange({ from: event.currentTarget.value || undefined })}
      />
      <TextInput
        type="date"
        label={t('scope.to')}
        max={MAX_DATE}
        value={scope.to ?? ''}
        error={hasReversedDates(scope) && t('scope.reversed')}
        onChange={(event) => onChange({ to: event.currentTarget.value || undefined })}
      />
    </>
  );
}
