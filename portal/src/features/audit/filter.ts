import type { Scope } from '../export/scope';

export interface AuditFilter extends Scope {
  /** One action, or all the actions of one resource. */
  action?: string[];
  staffId?: string;
}

export function isFiltered(filter: AuditFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}
