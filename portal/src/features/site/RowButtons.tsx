import { ActionIcon, Group } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { Icon } from '../../ui';

interface Props {
  editLabel: string;
  removeLabel: string;
  onEdit: () => void;
  onRemove: () => void;
}

export function RowButtons({ editLabel, removeLabel, onEdit, onRemove }: Props) {
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <ActionIcon
        variant="default"
        size="lg"
        aria-label={editLabel}
        title={editLabel}
        onClick={onEdit}
      >
        <Icon path={mdiPencilOutline} size={18} />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size="lg"
        aria-label={removeLabel}
        title={removeLabel}
        onClick={onRemove}
      >
        <Icon path={mdiTrashCanOutline} size={18} />
      </ActionIcon>
    </Group>
  );
}
