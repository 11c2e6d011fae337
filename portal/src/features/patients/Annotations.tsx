import { formatDate, type Schema } from '@calendula/common';
import { Box, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import { getTimelineKey } from './queries';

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
  const { t } = useTranslation(['patients', 'common']);
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { text: '' },
    validate: { text: (text) => (text.trim() ? null : t('common:required')) },
  });
  const annotate = useMutation({
    mutationFn: (body: { text: string }) =>
      api.post('/participants/{participantId}/entries/{entryId}/annotations', {
        path: { participantId, entryId: entry.id },
        body,
      }),
    onSuccess: () => {
      onClose();
      return queryClient.invalidateQueries({ queryKey: getTimelineKey(participantId) });
    },
  });
  return (
    <FormModal
      title={t('annotation.title', { date: formatDate(entry.date, 'dayMonth') })}
      submitLabel={t('annotation.save')}
      size="lg"
      mutation={annotate}
      namespace="patients"
      onSubmit={form.onSubmit((values) => annotate.mutate(values))}
      onClose={onClose}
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
