import { useEffect } from 'react';
import { useSocket } from '../../context/RealtimeContext';
import { useCycles } from '../../services/calendar/cycles';
import { useCatalogue, useDiary } from '../../services/record/queries';
import { useLocalWrites } from '../../services/sync/hooks';

/** Keeps what the record form needs in the cache, and announces each uploaded revision. */
export function RecordEffects() {
  useCatalogue();
  useCycles();
  useDiary();
  const socket = useSocket();
  const sentWrites = useLocalWrites('/entries').filter(({ isWaiting }) => !isWaiting);
  const revisionId = sentWrites.at(-1)?.body.id;
  useEffect(() => {
    if (revisionId) socket.volatile.emit('entry:saved', { revisionId });
  }, [socket, revisionId]);
  return null;
}
