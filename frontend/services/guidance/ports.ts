export type GuidancePorts = object;
