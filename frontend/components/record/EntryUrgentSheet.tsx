import { getHighestUrgency, type UrgentCause } from '../../utils/urgency';
import { UrgentSheet } from '../help/UrgentSheet';
import { useDelivery } from '../help/useDelivery';
import { useEntryWording } from './useEntryWording';

interface Props {
  isVisible: boolean;
  causes: UrgentCause[];
  /** Undefined if the revision could not be saved. */
  revisionId: string | undefined;
  onClose: () => void;
  onHidden?: () => void;
}

export function EntryUrgentSheet({ causes, revisionId, ...sheet }: Props) {
  const { describeCauses } = useEntryWording();
  return (
    <UrgentSheet
      {...sheet}
      isEmergency={getHighestUrgency(causes) === 'emergency'}
      showsCrisisContact={causes.some(
        (cause) => cause.kind === 'answer' && cause.showsCrisisContact,
      )}
      cause={describeCauses(causes)}
      delivery={useDelivery(revisionId)}
    />
  );
}
