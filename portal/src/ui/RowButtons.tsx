import { Group } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { IconButton } from './IconButton';

interface Props {
  editLabel: string;
  removeLabel: string;
  onEdit: () => void;
  onRemove: () => void;
}

export function RowButtons({ editLabel, removeLabel, onEdit, onRemove }: Props) {
  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <IconButton label={editLabel} icon={mdiPencilOutline} onClick={onEdit} />
      <IconButton label={removeLabel} icon={mdiTrashCanOutline} isDestructive onClick={onRemove} />
    </Group>
  );
}
