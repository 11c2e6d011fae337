import type { GuidancePorts } from '../../services/guidance/ports';

export function createGuidanceAdapters(): GuidancePorts {
  return {};
}
