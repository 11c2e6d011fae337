import type { SessionState } from '../services/session';

const CLOSED_STATUSES = ['suspended', 'withdrawn', 'completed'] as const;

export function isClosedStatus(status?: string): status is (typeof CLOSED_STATUSES)[number] {
  return CLOSED_STATUSES.some((closed) => closed === status);
}

export type Destination = 'welcome' | 'closed' | 'applicant' | 'home';

/** Decides which part of the app a session may see. Only an active participant reaches home. */
export function getDestination({ account, endReason }: SessionState): Destination {
  if (!account) return isClosedStatus(endReason) ? 'closed' : 'welcome';
  return account.participant?.status === 'active' ? 'home' : 'applicant';
}
