import type { ConditionPorts } from '../../services/condition/ports';

export function createConditionAdapters(): ConditionPorts {
  return {};
}
