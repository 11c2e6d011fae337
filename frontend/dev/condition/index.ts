import type { ConditionPorts } from '../../services/condition/ports';

export function createConditionStandIns(): ConditionPorts {
  return {};
}
