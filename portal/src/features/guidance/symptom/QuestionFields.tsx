import { GRADES, type Schema } from '@calendula/common';
import {
  Checkbox,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  Stack,
  Switch,
  Text,
  TextInput,
} from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { MoveButtons, Panel, RemoveButton } from '../../../ui';
import { GradeSelect } from '../GradeSelect';
import { isChoice, type SymptomForm } from './draft';
import { OptionFields } from './OptionFields';

const QUESTION_TYPES = ['single', 'multi', 'scale', 'text', 'number'] as const;
const SCALE_INPUT = {
  min: 0,
  max: 10,
  allowDecimal: false,
  allowNegative: false,
  hideControls: true,
};

interface Props {
  form: SymptomForm;
  question: Schema<'Question'>;
  index: number;
}

/** A saved question keeps its type and bounds, and is retired rather than removed: records name it. */
export function QuestionFields({ form, question, index }: Props) {
  const { t } = useTranslation('guidance');
  const path = `questions.${index}` as const;
  const name = t('questions.question', { number: index + 1 });
  const isSaved = question.id !== '';
  const buttons = (
    <Group gap={0}>
      {isSaved && (
        <Switch
          mr="sm"
          label={t('questions.isAsked')}
          checked={!question.isRetired}
          onChange={(event) =>
            form.setFieldValue(`${path}.isRetired`, !event.currentTarget.checked)
          }
        />
      )}
      <MoveButtons
        name={name}
        index={index}
        count={form.values.questions.length}
        onMove={(to) => form.reorderListItem('questions', { from: index, to })}
      />
      {!isSaved && (
        <RemoveButton name={name} onClick={() => form.removeListItem('questions', index)} />
      )}
    </Group>
  );
  return (
    <Panel title={name} aside={buttons}>
      <Stack gap="sm">
        {question.isRetired && (
          <Text size="sm" c="dimmed">
            {t('questions.retired')}
          </Text>
        )}
        <TextInput
          label={t('questions.text')}
          maxLength={200}
          {...form.getInputProps(`${path}.text`)}
        />
        <SimpleGrid cols={3}>
          {isSaved ? (
            <TextInput
              label={t('questions.type')}
              variant="unstyled"
              readOnly
              value={t(`questions.types.${question.type}`)}
            />
          ) : (
            <NativeSelect
              label={t('questions.type')}
              data={QUESTION_TYPES.map((value) => ({
                value,
                label: t(`questions.types.${value}`),
              }))}
              {...form.getInputProps(`${path}.type`)}
            />
          )}
          <GradeSelect
            label={t('questions.fromGrade')}
            grades={GRADES}
            {...form.getInputProps(`${path}.fromGrade`)}
          />
          <Checkbox
            mt={33}
            label={t('questions.isRequired')}
            {...form.getInputProps(`${path}.isRequired`, { type: 'checkbox' })}
          />
        </SimpleGrid>
        {question.type === 'number' && (
          <Text size="xs" c="dimmed">
            {t('questions.temperatureHelp')}
          </Text>
        )}
        {question.type === 'scale' && (
          <SimpleGrid cols={4}>
            <NumberInput
              label={t('questions.min')}
              readOnly={isSaved}
              {...SCALE_INPUT}
              {...form.getInputProps(`${path}.min`)}
            />
            <TextInput
              label={t('questions.minLabel')}
              maxLength={40}
              {...form.getInputProps(`${path}.minLabel`)}
              value={question.minLabel ?? ''}
            />
            <NumberInput
              label={t('questions.max')}
              readOnly={isSaved}
              {...SCALE_INPUT}
              {...form.getInputProps(`${path}.max`)}
            />
            <TextInput
              label={t('questions.maxLabel')}
              maxLength={40}
              {...form.getInputProps(`${path}.maxLabel`)}
              value={question.maxLabel ?? ''}
            />
          </SimpleGrid>
        )}
        {isChoice(question) && (
          <OptionFields form={form} listPath={`${path}.options`} options={question.options ?? []} />
        )}
      </Stack>
    </Panel>
  );
}
