import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** The navigation state with which an editor leaves after saving. */
export const SAVED_STATE = 'saved';

/** While mounted, asks before a navigation or a reload discards unsaved changes. */
export function LeaveGuard() {
  useBeforeUnload((event) => event.preventDefault());
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      nextLocation.state !== SAVED_STATE || String(historyAction) === 'POP',
  );
  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
