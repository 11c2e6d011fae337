import { formatDate, type Schema } from '@calendula/common';
import { Box, Text, Textarea } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, useRequiredRule, useSaveForm } from '../../ui';

export function AnnotationNote({ annotation }: { annotation: Schema<'TimelineAnnotation'> }) {
  const { t } = useTranslation('patients');
  const { authorName, createdAt, text } = annotation;
  return (
    <Box role="note" bg="var(--color-surfaceMuted)" bdrs="md" px="sm" py="xs">
      <Text size="sm" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
      <Text size="xs" c="dimmed">
        {t('annotation.byline', { name: authorName, time: formatDate(createdAt, 'dateTime') })}
      </Text>
    </Box>
  );
}

interface DialogProps {
  participantId: string;
  entry: Schema<'TimelineEntry'>;
  onClose: () => void;
}

export function AnnotationDialog({ participantId, entry, onClose }: DialogProps) {
  const { t } = useTranslation('patients');
  const requireText = useRequiredRule();
  const { form, modalProps } = useSaveForm({
    namespace: 'patients',
    initialValues: { text: '' },
    validate: { text: requireText },
    save: (body) =>
      api.post('/participants/{participantId}/entries/{entryId}/annotations', {
        path: { participantId, entryId: entry.id },
        body,
      }),
    event: 'entry:annotated',
    successMessage: t('annotation.saved'),
    onClose,
  });
  return (
    <FormModal
      title={t('annotation.title', { date: formatDate(entry.date, 'dayMonth') })}
      submitLabel={t('annotation.save')}
      size="lg"
      {...modalProps}
    >
      <Textarea
        data-autofocus
        label={t('annotation.label')}
        description={t('annotation.hint')}
        rows={4}
        maxLength={2000}
        {...form.getInputProps('text')}
      />
    </FormModal>
  );
}
