import { formatNumber } from '@calendula/common';
import { Badge } from '@mantine/core';

/** The amber count beside a navigation link. It is hidden at zero. */
export function CountBadge({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <Badge bg="var(--color-accent)" c="var(--color-onAccent)" flex="none">
      {formatNumber(count)}
    </Badge>
  );
}
