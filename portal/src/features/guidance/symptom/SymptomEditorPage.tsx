import { ApiError, type Schema } from '@calendula/common';
import { Alert, Button, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { api } from '../../../services/api';
import { NotFoundPage } from '../../../shell/ErrorPages';
import {
  ErrorAlert,
  Icon,
  LeaveGuard,
  PageHeader,
  Panel,
  SAVED_STATE,
  validateAndFocus,
} from '../../../ui';
import { BackLink } from '../BackLink';
import { GUIDED_GRADES } from '../coverage';
import { GradeSelect } from '../GradeSelect';
import { useLibraryMutation, type Library } from '../queries';
import { useGradeNames } from '../useGradeOptions';
import { buildQuestion, convertToSymptom, validateDraft, type SymptomForm } from './draft';
import { QuestionFields } from './QuestionFields';
import { WeakeningModal } from './WeakeningModal';

const ALERT_GRADES = [1, 2, 3];
const NO_EMERGENCY_GRADE = '5';
const MAX_QUESTION_COUNT = 16;

export function SymptomEditorPage({ library: { catalogue } }: { library: Library }) {
  const { symptomId } = useParams();
  const symptom = catalogue.symptoms.find(({ id }) => id === symptomId);
  if (!symptom) return <NotFoundPage />;
  return <SymptomEditor key={symptom.id} symptom={symptom} version={catalogue.version} />;
}

function isApprovalRequired(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'approval_required';
}

function SymptomEditor({ symptom, version }: { symptom: Schema<'Symptom'>; version: number }) {
  const { t } = useTranslation(['guidance', 'common']);
  const navigate = useNavigate();
  // A refetch must not move the base, or a colleague's version would be overwritten unseen.
  const [baseVersion] = useState(version);
  const form = useForm({ initialValues: symptom, validate: (draft) => validateDraft(draft, t) });
  const [weakenedRules, setWeakenedRules] = useState<string[]>();
  const symptomPath = `/content/symptoms/${symptom.id}`;
  const saving = useLibraryMutation(
    (approval: Schema<'CatalogueApproval'> | undefined) =>
      api.post('/catalogue/versions', {
        body: { baseVersion, symptom: convertToSymptom(form.values), approval },
      }),
    (catalogue) => t('symptomEditor.saved', { version: catalogue.version }),
  );
  const saveSymptom = (approval?: Schema<'CatalogueApproval'>) =>
    saving.mutate(approval, {
      onSuccess: () => void navigate(symptomPath, { state: SAVED_STATE }),
      onError: (error) => {
        if (isApprovalRequired(error)) setWeakenedRules(error.message.split('\n'));
      },
    });
  const error = isApprovalRequired(saving.error) ? null : saving.error;
  const { questions } = form.values;

  return (
    <Stack maw={860}>
      <BackLink to={symptomPath} label={symptom.name} />
      <PageHeader
        title={t('symptomEditor.title', { name: symptom.name })}
        subtitle={t('symptomEditor.subtitle')}
      />
      <WordingFields form={form} />
      <AlertFields form={form} />
      {questions.map((question, index) => (
        <QuestionFields key={index} form={form} question={question} index={index} />
      ))}
      {Object.keys(form.errors).length > 0 && <Alert color="red">{t('editor.invalid')}</Alert>}
      <ErrorAlert error={error} namespace="guidance" />
      <Group justify="space-between">
        <Button
          variant="default"
          leftSection={<Icon path={mdiPlus} />}
          disabled={questions.length >= MAX_QUESTION_COUNT}
          onClick={() => form.insertListItem('questions', buildQuestion())}
        >
          {t('questions.add')}
        </Button>
        <Button loading={saving.isPending} onClick={() => validateAndFocus(form) && saveSymptom()}>
          {t('symptomEditor.save')}
        </Button>
      </Group>
      {weakenedRules && (
        <WeakeningModal
          rules={weakenedRules}
          mutation={{ isPending: saving.isPending, error }}
          onSubmit={saveSymptom}
          onClose={() => setWeakenedRules(undefined)}
        />
      )}
      {form.isDirty() && <LeaveGuard />}
    </Stack>
  );
}

function WordingFields({ form }: { form: SymptomForm }) {
  const { t } = useTranslation('guidance');
  const gradeNames = useGradeNames();
  return (
    <Panel title={t('symptomEditor.wording')}>
      <Stack gap="sm">
        <TextInput label={t('symptomEditor.name')} maxLength={60} {...form.getInputProps('name')} />
        {gradeNames.map((name, grade) => (
          <TextInput
            key={grade}
            label={t('symptomEditor.anchor', { grade, name })}
            maxLength={160}
            {...form.getInputProps(`gradeAnchors.${grade}`)}
          />
        ))}
      </Stack>
    </Panel>
  );
}

function AlertFields({ form }: { form: SymptomForm }) {
  const { t } = useTranslation('guidance');
  return (
    <Panel title={t('symptomEditor.alerts')}>
      <SimpleGrid cols={2}>
        <GradeSelect
          label={t('symptomEditor.alertGrade')}
          description={t('symptomEditor.alertHelp')}
          grades={ALERT_GRADES}
          {...form.getInputProps('alertGrade')}
        />
        <GradeSelect
          label={t('symptomEditor.emergencyGrade')}
          description={t('symptomEditor.emergencyHelp')}
          grades={GUIDED_GRADES}
          lastOption={{ value: NO_EMERGENCY_GRADE, label: t('symptomEditor.never') }}
          {...form.getInputProps('emergencyGrade')}
        />
      </SimpleGrid>
    </Panel>
  );
}
