import type { CallPorts } from '../src/features/call/ports';

export function createCallStandIns(): CallPorts {
  return {};
}
