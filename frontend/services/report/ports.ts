export type ReportPorts = object;
