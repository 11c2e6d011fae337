export type ConditionPorts = object;
