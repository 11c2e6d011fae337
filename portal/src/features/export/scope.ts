import type { IsoDate } from '@calendula/common';

/** Which records an export or the audit trail covers. An absent field covers all. */
export interface Scope {
  participantCode?: string;
  from?: IsoDate;
  to?: IsoDate;
}

export function hasReversedDates({ from, to }: Scope): boolean {
  return from !== undefined && to !== undefined && to < from;
}
