import { CallSession, type CallDependencies } from './session';
import {
  getCallPhase,
  type Call,
  type CallMode,
  type CallPhase,
  type CallState,
  type InitialCallState,
} from './state';

export interface CurrentCall extends CallState {
  phase: CallPhase;
  session: CallSession;
}

/** Holds the one call that is on screen, shaped for `useSyncExternalStore`. */
export class CallController {
  private session: CallSession | null = null;
  private current: CurrentCall | null = null;
  private lastRungCallId?: string;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly dependencies: CallDependencies) {}

  getCurrent = (): CurrentCall | null => this.current;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Shows an incoming call once. Returns false if it was shown before, or a call is in progress. */
  ring(call: Call): boolean {
    if (call.id === this.lastRungCallId) return false;
    if (!this.openSession({ call, mode: call.mode, isCaller: false })) return false;
    this.lastRungCallId = call.id;
    this.publishCurrent();
    return true;
  }

  /** Starts a call, unless one is in progress. Staff name the participant. */
  start(mode: CallMode, participantId?: string) {
    void this.openSession({ mode, participantId, isCaller: true })?.start();
  }

  /** Answers a call or returns to it, unless one is in progress. */
  join(call: Call) {
    void this.openSession({ call, mode: call.mode, isCaller: false })?.join(call.mode);
  }

  /** Hangs up if needed, and takes the call off the screen. */
  dismiss = () => {
    this.session?.hangUp();
    this.session = null;
    this.publishCurrent();
  };

  private openSession(initial: InitialCallState) {
    if (this.session && !this.session.state.outcome) return null;
    this.session = new CallSession(this.dependencies, initial, () => this.publishCurrent());
    return this.session;
  }

  private publishCurrent() {
    const { session } = this;
    this.current = session && { ...session.state, phase: getCallPhase(session.state), session };
    this.listeners.forEach((listener) => listener());
  }
}
