import { useEffect } from 'react';
import classes from './Call.module.css';
import { CallWindow } from './CallWindow';
import { useCall, useCallController, useCallOverview, useCurrentCall } from './hooks';
import { OpenCallCard } from './OpenCallCard';

/** Floats the current call and any ringing ones in a corner, so the diary stays usable meanwhile. */
export function CallOverlay() {
  const controller = useCallController();
  const current = useCurrentCall();
  const session = current?.session;
  const isOnCall = current !== null && !current.outcome;
  const { data: call } = useCall(
    isOnCall ? current.call?.id : undefined,
    current?.call?.participantId,
  );
  useEffect(() => call && session?.applyCall(call), [call, session]);
  useEffect(() => controller.dismiss, [controller]);
  useEffect(() => {
    if (!isOnCall) return;
    const confirmUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    addEventListener('beforeunload', confirmUnload);
    return () => removeEventListener('beforeunload', confirmUnload);
  }, [isOnCall]);

  const otherCalls = (useCallOverview().data?.openCalls ?? []).filter(
    ({ id, status, direction }) =>
      id !== current?.call?.id && (status === 'active' || direction === 'to_team'),
  );
  return (
    <div className={classes.overlay} data-print="hidden">
      {otherCalls.map((otherCall) => (
        <OpenCallCard key={otherCall.id} call={otherCall} isOnCall={isOnCall} />
      ))}
      {current && <CallWindow current={current} />}
    </div>
  );
}
