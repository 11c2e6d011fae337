import { ActionIcon } from '@mantine/core';
import { Icon } from './Icon';

interface Props {
  label: string;
  icon: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onClick: () => void;
}

export function IconButton({ label, icon, isDestructive, isDisabled, onClick }: Props) {
  return (
    <ActionIcon
      aria-label={label}
      title={label}
      size="lg"
      variant="subtle"
      color={isDestructive ? 'red' : undefined}
      disabled={isDisabled}
      bg={isDisabled ? 'transparent' : undefined}
      onClick={onClick}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
}
