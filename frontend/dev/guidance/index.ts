import type { GuidancePorts } from '../../services/guidance/ports';

export function createGuidanceStandIns(): GuidancePorts {
  return {};
}
