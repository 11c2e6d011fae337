import {
  ActionIcon,
  Checkbox,
  Group,
  NativeSelect,
  SimpleGrid,
  Stack,
  Textarea,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon, Panel } from '../../ui';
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
  const actions = [
    {
      name: 'moveUp',
      icon: mdiArrowUp,
      isDisabled: index === 0,
      run: () => moveQuestion(index - 1),
    },
    {
      name: 'moveDown',
      icon: mdiArrowDown,
      isDisabled: number === questionCount,
      run: () => moveQuestion(index + 1),
    },
    {
      name: 'remove',
      icon: mdiTrashCanOutline,
      isDisabled: questionCount === 1,
      run: () => form.removeListItem('questions', index),
    },
  ] as const;
  const buttons = (
    <Group gap={4}>
      {actions.map(({ name, icon, isDisabled, run }) => (
        <ActionIcon
          key={name}
          variant="subtle"
          size="lg"
          aria-label={t(`editor.${name}`, { number })}
          disabled={isDisabled}
          onClick={run}
        >
          <Icon path={icon} />
        </ActionIcon>
      ))}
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
