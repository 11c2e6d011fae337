import type { CallPorts } from '../../services/call/ports';

export function createCallStandIns(): CallPorts {
  return {};
}
