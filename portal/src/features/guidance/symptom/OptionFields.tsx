import { GRADES, type Schema } from '@calendula/common';
import {
  Button,
  Checkbox,
  Group,
  Input,
  NativeSelect,
  Stack,
  Switch,
  TextInput,
} from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon, RemoveButton } from '../../../ui';
import { GradeSelect } from '../GradeSelect';
import { buildOption, type SymptomForm } from './draft';

const MAX_OPTION_COUNT = 12;
const URGENCIES = ['none', 'urgent', 'emergency'] as const;

interface ListProps {
  form: SymptomForm;
  listPath: string;
}

export function OptionFields({
  form,
  listPath,
  options,
}: ListProps & { options: Schema<'QuestionOption'>[] }) {
  const { t } = useTranslation('guidance');
  return (
    <>
      {options.map((option, index) => (
        <OptionRow key={index} form={form} listPath={listPath} option={option} index={index} />
      ))}
      {form.errors[listPath] && <Input.Error>{form.errors[listPath]}</Input.Error>}
      <Button
        variant="default"
        size="xs"
        w="fit-content"
        leftSection={<Icon path={mdiPlus} size={16} />}
        disabled={options.length >= MAX_OPTION_COUNT}
        onClick={() => form.insertListItem(listPath, buildOption())}
      >
        {t('questions.addOption')}
      </Button>
    </>
  );
}

function OptionRow({
  form,
  listPath,
  option,
  index,
}: ListProps & { option: Schema<'QuestionOption'>; index: number }) {
  const { t } = useTranslation('guidance');
  const path = `${listPath}.${index}`;
  const name = t('questions.option', { number: index + 1 });
  const { id, label, alert, isRetired } = option;
  const setUrgency = (urgency: string) =>
    form.setFieldValue(
      `${path}.alert`,
      urgency === 'none' ? undefined : { fromGrade: 0, summary: label, ...alert, urgency },
    );
  return (
    <Stack role="group" aria-label={name} gap="xs" p="sm" bdrs="md" bg="var(--color-background)">
      <Group gap="sm" wrap="nowrap" align="flex-start">
        <TextInput label={name} flex={1} maxLength={120} {...form.getInputProps(`${path}.label`)} />
        <NativeSelect
          label={t('questions.alert')}
          w={160}
          data={URGENCIES.map((value) => ({ value, label: t(`questions.urgencies.${value}`) }))}
          value={alert?.urgency ?? 'none'}
          onChange={(event) => setUrgency(event.currentTarget.value)}
        />
        <Group w={170} h={36} mt={25}>
          {id ? (
            <Switch
              label={t('questions.isOffered')}
              checked={!isRetired}
              onChange={(event) =>
                form.setFieldValue(`${path}.isRetired`, !event.currentTarget.checked)
              }
            />
          ) : (
            <RemoveButton name={name} onClick={() => form.removeListItem(listPath, index)} />
          )}
        </Group>
      </Group>
      {alert && (
        <Group gap="sm" wrap="nowrap" align="flex-start">
          <TextInput
            label={t('questions.alertSummary')}
            flex={1}
            maxLength={120}
            {...form.getInputProps(`${path}.alert.summary`)}
          />
          <GradeSelect
            label={t('symptomEditor.alertGrade')}
            w={160}
            grades={GRADES}
            {...form.getInputProps(`${path}.alert.fromGrade`)}
          />
          <Checkbox
            label={t('questions.showsCrisisContact')}
            w={170}
            mt={33}
            {...form.getInputProps(`${path}.alert.showsCrisisContact`, { type: 'checkbox' })}
            checked={alert.showsCrisisContact ?? false}
          />
        </Group>
      )}
    </Stack>
  );
}
