import type { Schema } from '@calendula/common';
import { Alert, Group, NativeSelect, Radio, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../ui';
import { GUIDED_GRADES } from '../coverage';
import { GradeSelect } from '../GradeSelect';
import type { ItemForm } from './draft';

export function TagFields({ form, symptoms }: { form: ItemForm; symptoms: Schema<'Symptom'>[] }) {
  const { t } = useTranslation('guidance');
  const { symptomId, purpose, minGrade } = form.values;
  const alertGrade = symptoms.find(({ id }) => id === symptomId)?.alertGrade;
  const isUnreachable =
    purpose === 'self_care' && alertGrade !== undefined && minGrade >= alertGrade;
  return (
    <Panel title={t('editor.about')}>
      <Stack>
        <TextInput label={t('editor.itemTitle')} maxLength={80} {...form.getInputProps('title')} />
        <SimpleGrid cols={{ base: 1, xs: 3 }}>
          <NativeSelect
            label={t('editor.symptom')}
            data={[
              { value: '', label: '', disabled: true },
              ...symptoms.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            {...form.getInputProps('symptomId')}
          />
          <GradeSelect
            label={t('editor.minGrade')}
            grades={GUIDED_GRADES}
            {...form.getInputProps('minGrade')}
          />
          <GradeSelect
            label={t('editor.maxGrade')}
            grades={GUIDED_GRADES}
            {...form.getInputProps('maxGrade')}
          />
        </SimpleGrid>
        <Radio.Group label={t('editor.purpose')} {...form.getInputProps('purpose')}>
          <SimpleGrid cols={2} mt={6}>
            {(['self_care', 'get_help'] as const).map((value) => (
              <Radio
                key={value}
                value={value}
                label={t(`purposes.${value}`)}
                description={t(`editor.purposeHelp.${value}`)}
              />
            ))}
          </SimpleGrid>
        </Radio.Group>
        {isUnreachable && (
          <Alert color="yellow">{t('editor.unreachable', { grade: alertGrade })}</Alert>
        )}
        <Radio.Group label={t('editor.kind')} {...form.getInputProps('kind')}>
          <Group mt={6} gap="xl">
            <Radio value="cards" label={t('kinds.cards')} />
            <Radio value="video" label={t('kinds.video')} />
          </Group>
        </Radio.Group>
      </Stack>
    </Panel>
  );
}
