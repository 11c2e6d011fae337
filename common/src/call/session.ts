import type { ApiClient } from '../apiClient';
import type { Schema } from '../schemas';
import type { CallClient, CallConnection, MediaEvent } from './client';
import {
  getCallOutcome,
  getCallPhase,
  getErrorOutcome,
  type Call,
  type CallMode,
  type CallOutcome,
  type CallPhase,
  type CallState,
  type InitialCallState,
} from './state';

/** The server ends a ring after 45 s. These limits apply when its events do not arrive. */
const PHASE_TIMEOUTS: Partial<Record<CallPhase, { delayMs: number; outcome: CallOutcome }>> = {
  incoming: { delayMs: 50_000, outcome: 'missed' },
  outgoing: { delayMs: 50_000, outcome: 'noAnswer' },
  connecting: { delayMs: 30_000, outcome: 'failed' },
  reconnecting: { delayMs: 45_000, outcome: 'dropped' },
};

export interface CallDependencies {
  api: ApiClient;
  client: CallClient;
  /** Without a camera, a patient's call becomes a voice call; staff can still see the patient. */
  side: 'patient' | 'staff';
}

/** One call, from its first ring to its outcome. It joins the server's record to the media events. */
export class CallSession {
  state: CallState;
  private connection?: CallConnection;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly dependencies: CallDependencies,
    initial: InitialCallState,
    private readonly onChange: () => void,
  ) {
    this.state = {
      ...initial,
      isAccepted: false,
      hasJoined: false,
      isInterrupted: false,
      isMicrophoneOn: true,
      isCameraOn: false,
      isCameraRefused: false,
      isFrontCamera: true,
    };
    this.restartTimer();
  }

  /** Rings the participant or, for a patient, her care team. */
  start() {
    const { participantId } = this.state;
    return this.connect(this.state.mode, (mode) =>
      this.dependencies.api.post('/calls', { body: { mode, participantId } }),
    );
  }

  /** Answers the call, or returns to it. */
  async join(requestedMode: CallMode) {
    const callId = this.state.call?.id;
    if (!callId) return;
    await this.connect(requestedMode, (mode) =>
      this.dependencies.api.post('/calls/{callId}/join', { path: { callId }, body: { mode } }),
    );
  }

  /** Declines, cancels or ends the call, according to its phase. */
  hangUp() {
    const phase = getCallPhase(this.state);
    this.leaveCall(
      phase === 'incoming' ? 'declined' : phase === 'outgoing' ? 'cancelled' : 'ended',
    );
  }

  toggleMicrophone() {
    this.update({ isMicrophoneOn: !this.state.isMicrophoneOn });
    this.connection?.setMicrophoneOn(this.state.isMicrophoneOn);
  }

  toggleCamera() {
    this.update({ isCameraOn: !this.state.isCameraOn });
    this.connection?.setCameraOn(this.state.isCameraOn);
  }

  flipCamera() {
    if (!this.connection) return;
    this.connection.flipCamera();
    this.update({ isFrontCamera: !this.state.isFrontCamera });
  }

  /** Applies the server's latest record of this call. */
  applyCall(call: Call) {
    const known = this.state.call;
    const isStale = call.status === 'ringing' && known?.status !== 'ringing';
    if (this.state.outcome || call.id !== known?.id || isStale) return;
    const outcome = getCallOutcome(call, this.state);
    if (outcome) return this.finish(outcome, call);
    const mode = call.mode === 'voice' ? 'voice' : this.state.mode;
    if (mode === 'voice' && this.state.isCameraOn) this.toggleCamera();
    this.update({ call, mode });
  }

  private async connect(
    requestedMode: CallMode,
    fetchTicket: (mode: CallMode) => Promise<Schema<'CallTicket'>>,
  ) {
    if (this.state.isAccepted || this.state.outcome) return;
    this.update({ isAccepted: true, mode: requestedMode });
    // A permission prompt may stay open for any time, and the request has its own timeout.
    clearTimeout(this.timer);
    try {
      if (!(await this.dependencies.client.requestPermission('microphone'))) {
        return this.leaveCall('microphoneRefused');
      }
      if (this.state.mode === 'video') await this.requestCamera();
      if (this.state.outcome) return;
      this.enterRoom(await fetchTicket(this.state.mode));
    } catch (error) {
      const outcome = getErrorOutcome(error);
      if (outcome === 'failed') this.leaveCall(outcome);
      else this.finish(outcome);
    }
  }

  private async requestCamera() {
    const { client, side } = this.dependencies;
    if (await client.requestPermission('camera')) {
      this.update({ isCameraOn: this.state.mode === 'video' });
    } else {
      this.update({ isCameraRefused: true, mode: side === 'patient' ? 'voice' : this.state.mode });
    }
  }

  private enterRoom({ call, roomUrl, token }: Schema<'CallTicket'>) {
    // The user hung up while the ticket was being fetched.
    if (this.state.outcome) return this.reportEnd(call, call.status === 'active');
    const hasCamera = call.mode === 'video' && !this.state.isCameraRefused;
    this.update({ call, mode: call.mode, isCameraOn: hasCamera && this.state.isCameraOn });
    this.restartTimer();
    this.connection = this.dependencies.client.join({ roomUrl, token, hasCamera }, (event) =>
      this.applyMediaEvent(event),
    );
    this.connection.setMicrophoneOn(this.state.isMicrophoneOn);
    this.connection.setCameraOn(this.state.isCameraOn);
  }

  private applyMediaEvent(event: MediaEvent) {
    switch (event.type) {
      case 'joined':
        return this.update({ hasJoined: true });
      case 'participants':
        return this.update({ localVideoTrack: event.localVideoTrack, peer: event.peer });
      case 'network':
        return this.update({ isInterrupted: event.isInterrupted });
      case 'camera-failed':
        return this.update({ isCameraRefused: true, isCameraOn: false });
      case 'left':
        return this.leaveCall(this.state.connectedAt === undefined ? 'failed' : 'dropped');
    }
  }

  /** Finishes the call from this side, and tells the server. */
  private leaveCall(outcome: CallOutcome) {
    if (this.state.outcome) return;
    const { call, connectedAt } = this.state;
    this.finish(outcome);
    // A ring that timed out is the server's to finish: reporting it would count as a decline.
    if (!call || outcome === 'missed' || outcome === 'noAnswer') return;
    const isDeliberate = outcome === 'declined' || outcome === 'cancelled';
    this.reportEnd(call, !isDeliberate && connectedAt === undefined);
  }

  private reportEnd(call: Call, hasFailed: boolean) {
    // If this request is lost, the other side's timeout or the server's ends the call.
    this.dependencies.api
      .post('/calls/{callId}/end', { path: { callId: call.id }, body: { hasFailed } })
      .catch(console.warn);
  }

  private finish(outcome: CallOutcome, call = this.state.call) {
    if (this.state.outcome) return;
    this.connection?.leave();
    this.update({ call, outcome, finishedAt: Date.now() });
  }

  private update(changes: Partial<CallState>) {
    const previousPhase = getCallPhase(this.state);
    this.state = { ...this.state, ...changes };
    const phase = getCallPhase(this.state);
    if (phase === 'active') this.state.connectedAt ??= Date.now();
    if (phase !== previousPhase) this.restartTimer();
    this.onChange();
  }

  private restartTimer() {
    clearTimeout(this.timer);
    const timeout = PHASE_TIMEOUTS[getCallPhase(this.state)];
    if (timeout) this.timer = setTimeout(() => this.leaveCall(timeout.outcome), timeout.delayMs);
  }
}
