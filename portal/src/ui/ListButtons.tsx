import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface MoveProps {
  name: string;
  index: number;
  count: number;
  onMove: (targetIndex: number) => void;
}

export function MoveButtons({ name, index, count, onMove }: MoveProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        label={t('actions.moveUp', { name })}
        icon={mdiArrowUp}
        isDisabled={index === 0}
        onClick={() => onMove(index - 1)}
      />
      <IconButton
        label={t('actions.moveDown', { name })}
        icon={mdiArrowDown}
        isDisabled={index === count - 1}
        onClick={() => onMove(index + 1)}
      />
    </>
  );
}

export function RemoveButton({
  name,
  ...props
}: {
  name: string;
  isDisabled?: boolean;
  onClick: () => void;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      {...props}
      label={t('actions.remove', { name })}
      icon={mdiTrashCanOutline}
      isDestructive
    />
  );
}
