import { ActionIcon, Tooltip } from '@mantine/core';
import { Icon } from '../../ui';

interface Props {
  label: string;
  icon: string;
  isDestructive?: boolean;
  onClick: () => void;
}

export function RowAction({ label, icon, isDestructive, onClick }: Props) {
  return (
    <Tooltip label={label} openDelay={300}>
      <ActionIcon
        size="lg"
        variant="subtle"
        color={isDestructive ? 'red' : undefined}
        aria-label={label}
        onClick={onClick}
      >
        <Icon path={icon} />
      </ActionIcon>
    </Tooltip>
  );
}
