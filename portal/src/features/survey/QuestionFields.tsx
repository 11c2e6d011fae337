import { Checkbox, Group, NativeSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { IconButton, Panel } from '../../ui';
import { DOMAINS, LIMITS, type QuestionSetValues } from './questionSetForm';

interface Props {
  form: UseFormReturnType<QuestionSetValues>;
  index: number;
}

export function QuestionFields({ form, index }: Props) {
  const { t } = useTranslation('survey');
  const questionCount = form.getValues().questions.length;
  const number = index + 1;
  const moveQuestion = (to: number) => form.reorderListItem('questions', { from: index, to });
  const buttons = (
    <Group gap={0}>
      <IconButton
        label={t('editor.moveUp', { number })}
        icon={mdiArrowUp}
        isDisabled={index === 0}
        onClick={() => moveQuestion(index - 1)}
      />
      <IconButton
        label={t('editor.moveDown', { number })}
        icon={mdiArrowDown}
        isDisabled={number === questionCount}
        onClick={() => moveQuestion(index + 1)}
      />
      <IconButton
        label={t('editor.remove', { number })}
        icon={mdiTrashCanOutline}
        isDestructive
        isDisabled={questionCount === 1}
        onClick={() => form.removeListItem('questions', index)}
      />
    </Group>
  );
  const path = `questions.${index}`;
  return (
    <Panel title={t('editor.question', { number })} aside={buttons}>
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
