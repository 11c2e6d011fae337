import type { CalendarPorts } from './calendar/ports';
import type { CallPorts } from './call/ports';
import type { ConditionPorts } from './condition/ports';
import type { GuidancePorts } from './guidance/ports';
import type { RecordPorts } from './record/ports';
import type { ReportPorts } from './report/ports';

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Everything native that the app uses. Each entry point passes in its own implementations. */
export type Adapters = { apiUrl: string; tokenStore: TokenStore } & RecordPorts &
  GuidancePorts &
  ConditionPorts &
  CalendarPorts &
  ReportPorts &
  CallPorts;
