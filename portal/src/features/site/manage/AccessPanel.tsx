import type { Schema } from '@calendula/common';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { FormModal, Panel, ReasonInput, ReasonModal, useRequiredRule } from '../../../ui';
import { useSiteForm } from '../useSiteForm';

interface Props {
  enrolment: Schema<'Enrolment'>;
}

export function AccessPanel({ enrolment }: Props) {
  const { t } = useTranslation('site');
  const { participantId, participantCode: code } = enrolment;
  const [isChangingEmail, emailModal] = useDisclosure();
  const [isEndingSessions, sessionsModal] = useDisclosure();
  return (
    <Panel title={t('access.title')}>
      <Text size="sm" c="dimmed">
        {t('access.note')}
      </Text>
      <Group gap="xs" mt="sm">
        <Button size="xs" variant="default" onClick={emailModal.open}>
          {t('access.changeEmail.label')}
        </Button>
        <Button size="xs" variant="default" onClick={sessionsModal.open}>
          {t('access.endSessions.label')}
        </Button>
      </Group>
      {isChangingEmail && <EmailModal enrolment={enrolment} onClose={emailModal.close} />}
      {isEndingSessions && (
        <ReasonModal
          title={t('access.endSessions.title', { code })}
          consequence={t('access.endSessions.consequence')}
          submitLabel={t('access.endSessions.label')}
          successMessage={t('access.endSessions.done', { code })}
          isDestructive
          namespace="site"
          event="participant:changed"
          save={(body) =>
            api.post('/participants/{participantId}/sign-out', { path: { participantId }, body })
          }
          onClose={sessionsModal.close}
        />
      )}
    </Panel>
  );
}

function EmailModal({ enrolment, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation('site');
  const { participantId, email } = enrolment;
  const requireText = useRequiredRule();
  const { form, modalProps } = useSiteForm({
    initialValues: { email: '', reason: '' },
    validate: { email: requireText, reason: requireText },
    save: (body) =>
      api.put('/participants/{participantId}/email', { path: { participantId }, body }),
    event: 'participant:changed',
    onClose,
  });
  return (
    <FormModal title={t('access.changeEmail.label')} {...modalProps}>
      <Text>{t('access.changeEmail.consequence', { email })}</Text>
      <TextInput
        label={t('access.changeEmail.email')}
        type="email"
        maxLength={254}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('email')}
      />
      <ReasonInput {...form.getInputProps('reason')} />
    </FormModal>
  );
}
