import { Anchor, Group } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { Link } from 'react-router';
import { Icon } from '../../ui';

export function BackLink({ to, label }: { to: string; label: string }) {
  return (
    <Anchor component={Link} to={to} size="sm" fw={600} w="fit-content">
      <Group component="span" gap={4}>
        <Icon path={mdiArrowLeft} size={18} />
        {label}
      </Group>
    </Anchor>
  );
}
