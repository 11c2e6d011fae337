import { Checkbox, Group, NativeSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { MoveButtons, Panel, RemoveButton } from '../../ui';
import { DOMAINS, LIMITS, type QuestionSetValues } from './questionSetForm';

interface Props {
  form: UseFormReturnType<QuestionSetValues>;
  index: number;
}

export function QuestionFields({ form, index }: Props) {
  const { t } = useTranslation('survey');
  const questionCount = form.getValues().questions.length;
  const name = t('editor.question', { number: index + 1 });
  const buttons = (
    <Group gap={0}>
      <MoveButtons
        name={name}
        index={index}
        count={questionCount}
        onMove={(to) => form.reorderListItem('questions', { from: index, to })}
      />
      <RemoveButton
        name={name}
        isDisabled={questionCount === 1}
        onClick={() => form.removeListItem('questions', index)}
      />
    </Group>
  );
  const path = `questions.${index}`;
  return (
    <Panel title={name} aside={buttons}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Stack gap="sm">
          <Textarea
            label={t('editor.text')}
            autosize
            maxLength={LIMITS.textLength}
            {...form.getInputProps(`${path}.text`)}
          />
          <NativeSelect
            label={t('editor.domain')}
            data={DOMAINS.map((domain) => ({ value: domain, label: t(`domains.${domain}`) }))}
            {...form.getInputProps(`${path}.domain`)}
          />
          <Checkbox
            label={t('editor.isReversed')}
            {...form.getInputProps(`${path}.isReversed`, { type: 'checkbox' })}
          />
        </Stack>
        <Textarea
          label={t('editor.labels')}
          autosize
          minRows={5}
          {...form.getInputProps(`${path}.labelLines`)}
        />
      </SimpleGrid>
    </Panel>
  );
}
