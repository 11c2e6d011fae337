import { Text } from '@mantine/core';
import { Panel } from './Panel';

export function StatTile({
  value,
  label,
  isAlarming,
}: {
  value: string;
  label: string;
  isAlarming?: boolean;
}) {
  return (
    <Panel py="md">
      <Text fz={28} fw={900} lh={1.15} c={isAlarming ? 'var(--color-danger)' : undefined}>
        {value}
      </Text>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
    </Panel>
  );
}
