export type CalendarPorts = object;
