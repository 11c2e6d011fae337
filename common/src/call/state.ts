import { ApiError } from '../apiClient';
import type { Schema } from '../schemas';
import type { MediaTrack, Peer } from './client';

export type Call = Schema<'Call'>;
export type CallMode = Schema<'CallMode'>;

export type CallPhase =
  'incoming' | 'outgoing' | 'connecting' | 'active' | 'reconnecting' | 'finished';

export type CallOutcome =
  | 'ended'
  | 'dropped'
  | 'missed'
  | 'noAnswer'
  | 'declined'
  | 'cancelled'
  | 'answeredElsewhere'
  | 'busy'
  | 'failed'
  | 'unavailable'
  | 'microphoneRefused';

export interface CallState {
  /** Undefined until the server has created an outgoing call. */
  call?: Call;
  /** The participant whom staff are calling. */
  participantId?: string;
  mode: CallMode;
  isCaller: boolean;
  /** False while an incoming call waits for an answer. */
  isAccepted: boolean;
  hasJoined: boolean;
  isInterrupted: boolean;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isCameraRefused: boolean;
  isFrontCamera: boolean;
  localVideoTrack?: MediaTrack;
  peer?: Peer;
  /** When the two sides first reached each other, in epoch milliseconds. */
  connectedAt?: number;
  finishedAt?: number;
  outcome?: CallOutcome;
}

export type InitialCallState = Pick<CallState, 'call' | 'participantId' | 'mode' | 'isCaller'>;

export function getCallPhase(state: CallState): CallPhase {
  if (state.outcome) return 'finished';
  if (!state.isAccepted) return 'incoming';
  if (state.call?.status !== 'active') return state.isCaller ? 'outgoing' : 'connecting';
  if (state.hasJoined && state.peer && !state.isInterrupted) return 'active';
  return state.connectedAt === undefined ? 'connecting' : 'reconnecting';
}

/** Returns the outcome that the server's record implies, or undefined if the call goes on. */
export function getCallOutcome(call: Call, state: CallState): CallOutcome | undefined {
  if (call.status === 'ringing') return undefined;
  if (call.status !== 'missed') {
    if (!state.isAccepted) return 'answeredElsewhere';
    return call.status === 'ended' ? 'ended' : undefined;
  }
  if (!state.isAccepted) return call.missReason === 'declined' ? 'declined' : 'missed';
  if (call.missReason === 'failed') return 'failed';
  if (!state.isCaller) return 'missed';
  return call.missReason === 'declined' ? 'declined' : 'noAnswer';
}

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, CallOutcome>> = {
  calls_unavailable: 'unavailable',
  call_in_progress: 'busy',
  call_taken: 'answeredElsewhere',
  call_over: 'missed',
};

export function getErrorOutcome(error: unknown): CallOutcome {
  return (error instanceof ApiError && OUTCOMES_BY_ERROR_CODE[error.code]) || 'failed';
}

/** Formats a duration as `4:07`, or `1:04:07` from one hour. */
export function formatCallDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const prefix = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${prefix}:${padDigits(totalSeconds % 60)}`;
}

/** Returns the first letters of a name's last two words, which skips a title such as "Dr". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(-2);
  return words.map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}
