import { CountBadge } from '../../ui';
import { useOpenAlertCount } from './queries';

export function AlertCountBadge() {
  return <CountBadge count={useOpenAlertCount()} />;
}
