import type { Schema } from '@calendula/common';
import { Alert, Button, Checkbox, Group, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DiscardDialog,
  FormModal,
  Icon,
  LeaveGuard,
  PageHeader,
  Panel,
  validateAndFocus,
  showSuccessToast,
} from '../../ui';
import { usePublishQuestionSet } from './queries';
import { QuestionFields } from './QuestionFields';
import {
  buildQuestion,
  buildValues,
  buildWrite,
  findLabelsError,
  LIMITS,
  type QuestionSetValues,
} from './questionSetForm';

interface Props {
  /** The version to copy, or null for an empty set. */
  source: Schema<'SurveyQuestionSet'> | null;
  latestVersion: number;
  onClose: () => void;
}

export function QuestionSetEditor({ source, latestVersion, onClose }: Props) {
  const { t } = useTranslation(['survey', 'common']);
  const publication = usePublishQuestionSet();
  const [dialog, setDialog] = useState<'publish' | 'discard' | null>(null);
  const [versionAtOpening] = useState(latestVersion);
  const form = useForm<QuestionSetValues>({
    initialValues: buildValues(source),
    validate: {
      title: isNotEmpty(t('common:required')),
      attribution: (attribution, { isValidated }) =>
        isValidated && !attribution.trim() ? t('editor.errors.attribution') : null,
      questions: {
        text: isNotEmpty(t('common:required')),
        labelLines: (labelLines) => {
          const error = findLabelsError(labelLines);
          return error && t(`editor.errors.${error}`, LIMITS);
        },
      },
    },
  });
  const { questions } = form.getValues();

  const reviewForm = () => {
    if (!validateAndFocus(form)) return;
    publication.reset();
    setDialog('publish');
  };
  const publishSet = () =>
    publication.mutate(buildWrite(form.getValues(), latestVersion), {
      onSuccess: ({ version }) => {
        showSuccessToast(t('publish.done', { version }));
        onClose();
      },
    });

  return (
    <>
      <PageHeader title={t('editor.title')} subtitle={t('editor.subtitle')} />
      <Panel title={t('editor.about')}>
        <Stack gap="sm">
          <TextInput
            label={t('editor.name')}
            maxLength={LIMITS.titleLength}
            {...form.getInputProps('title')}
          />
          <Textarea
            label={t('editor.introduction')}
            description={t('editor.introductionHint')}
            autosize
            maxLength={LIMITS.noteLength}
            {...form.getInputProps('introduction')}
          />
          <Textarea
            label={t('editor.attribution')}
            description={t('editor.attributionHint')}
            autosize
            maxLength={LIMITS.noteLength}
            {...form.getInputProps('attribution')}
          />
          <Checkbox
            label={t('editor.isValidated')}
            {...form.getInputProps('isValidated', { type: 'checkbox' })}
          />
        </Stack>
      </Panel>
      {questions.map(({ id }, index) => (
        <QuestionFields key={id} form={form} index={index} />
      ))}
      <Group>
        <Button
          variant="default"
          mr="auto"
          leftSection={<Icon path={mdiPlus} />}
          disabled={questions.length >= LIMITS.questionCount}
          onClick={() => form.insertListItem('questions', buildQuestion(questions.at(-1)))}
        >
          {t('editor.add')}
        </Button>
        <Button variant="default" onClick={form.isDirty() ? () => setDialog('discard') : onClose}>
          {t('common:actions.cancel')}
        </Button>
        <Button onClick={reviewForm}>{t('editor.publish')}</Button>
      </Group>
      {form.isDirty() && <LeaveGuard />}
      {dialog === 'discard' && (
        <DiscardDialog onDiscard={onClose} onClose={() => setDialog(null)} />
      )}
      {dialog === 'publish' && (
        <FormModal
          title={t('publish.title')}
          submitLabel={t('publish.action')}
          mutation={publication}
          namespace="survey"
          onSubmit={publishSet}
          onClose={() => setDialog(null)}
        >
          <Text>{t('publish.message', { count: questions.length })}</Text>
          {latestVersion !== versionAtOpening && !publication.isPending && (
            <Alert color="yellow">{t('publish.replacesNewer', { version: latestVersion })}</Alert>
          )}
        </FormModal>
      )}
    </>
  );
}
