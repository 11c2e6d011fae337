import { CountBadge } from '../../ui';
import { useEnrolmentCounts } from './queries';

export function EnrolmentCountBadge() {
  return <CountBadge count={useEnrolmentCounts().data?.waiting} />;
}
