import { BluetoothError, type BluetoothProblem } from './ports';

export type MonitorProblem = BluetoothProblem | 'notFound';

export function getMonitorProblem(error: unknown): MonitorProblem {
  return error instanceof BluetoothError ? error.problem : 'linkFailed';
}
