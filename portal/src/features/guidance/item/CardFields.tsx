import type { Schema } from '@calendula/common';
import { Button, Group, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon, MoveButtons, Panel, RemoveButton } from '../../../ui';
import { buildCard, type ItemForm } from './draft';
import { ImageField } from './ImageField';

const MAX_CARD_COUNT = 10;

interface Props {
  form: ItemForm;
  items: Schema<'GuidanceItem'>[];
  onCardFocus: (cardIndex: number) => void;
}

export function CardFields({ form, items, onCardFocus }: Props) {
  const { t } = useTranslation('guidance');
  const { cards } = form.values;
  return (
    <>
      {cards.map((card, index) => {
        const name = t('editor.card', { number: index + 1 });
        const buttons = (
          <Group gap={0}>
            <MoveButtons
              name={name}
              index={index}
              count={cards.length}
              onMove={(to) => form.reorderListItem('cards', { from: index, to })}
            />
            <RemoveButton
              name={name}
              isDisabled={cards.length === 1}
              onClick={() => form.removeListItem('cards', index)}
            />
          </Group>
        );
        return (
          <Panel key={card.key} title={name} aside={buttons}>
            <Stack gap="sm" onFocus={() => onCardFocus(index)}>
              <TextInput
                label={t('editor.cardTitle')}
                maxLength={80}
                {...form.getInputProps(`cards.${index}.title`)}
              />
              <Textarea
                label={t('editor.cardText')}
                maxLength={500}
                autosize
                minRows={2}
                {...form.getInputProps(`cards.${index}.text`)}
              />
              <ImageField
                label={t('media.image')}
                items={items}
                imageId={card.imageId}
                onChange={(imageId) => form.setFieldValue(`cards.${index}.imageId`, imageId)}
                onRemove={() => form.setFieldValue(`cards.${index}.imageId`, undefined)}
              />
            </Stack>
          </Panel>
        );
      })}
      <Group wrap="nowrap">
        <Button
          variant="default"
          flex="none"
          leftSection={<Icon path={mdiPlus} />}
          disabled={cards.length >= MAX_CARD_COUNT}
          onClick={() => form.insertListItem('cards', buildCard())}
        >
          {t('editor.addCard')}
        </Button>
        <Text size="xs" c="dimmed">
          {t('editor.cardHelp')}
        </Text>
      </Group>
    </>
  );
}
