export type CallPorts = object;
