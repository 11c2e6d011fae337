import type { CallPorts } from '../../services/call/ports';

export function createCallAdapters(): CallPorts {
  return {};
}
