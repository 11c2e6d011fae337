import type { Call, Schema } from '../src';

/** Returns a clinician's ringing video call. */
export function buildCall(changes: Partial<Call> = {}): Call {
  return {
    id: 'call-1',
    participantId: 'participant-1',
    participantCode: 'LDN-0101',
    participantName: 'Test Patient',
    participantPhone: '07700 900123',
    staffName: 'Grace Adeyemi',
    direction: 'to_patient',
    mode: 'video',
    status: 'ringing',
    createdAt: '2027-01-12T10:00:00Z',
    ...changes,
  };
}

export function buildTicket(changes: Partial<Call> = {}): Schema<'CallTicket'> {
  return {
    call: buildCall(changes),
    roomName: 'room-1',
    roomUrl: 'http://127.0.0.1/room-1',
    token: 'meeting-token',
  };
}
