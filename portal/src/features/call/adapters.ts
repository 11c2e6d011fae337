import type { CallPorts } from './ports';

export function createCallAdapters(): CallPorts {
  return {};
}
