import { ActionIcon } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';

function IconAction({
  label,
  path,
  isDisabled,
  onClick,
}: {
  label: string;
  path: string;
  isDisabled?: boolean;
  onClick: () => void;
}) {
  return (
    <ActionIcon
      aria-label={label}
      title={label}
      variant="subtle"
      size="lg"
      disabled={isDisabled}
      bg={isDisabled ? 'transparent' : undefined}
      onClick={onClick}
    >
      <Icon path={path} />
    </ActionIcon>
  );
}

interface MoveProps {
  name: string;
  index: number;
  count: number;
  onMove: (targetIndex: number) => void;
}

export function MoveButtons({ name, index, count, onMove }: MoveProps) {
  const { t } = useTranslation('guidance');
  return (
    <>
      <IconAction
        label={t('moveUp', { name })}
        path={mdiArrowUp}
        isDisabled={index === 0}
        onClick={() => onMove(index - 1)}
      />
      <IconAction
        label={t('moveDown', { name })}
        path={mdiArrowDown}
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
  const { t } = useTranslation('guidance');
  return <IconAction {...props} label={t('remove', { name })} path={mdiTrashCanOutline} />;
}
