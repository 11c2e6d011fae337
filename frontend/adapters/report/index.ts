import type { ReportPorts } from '../../services/report/ports';

export function createReportAdapters(): ReportPorts {
  return {};
}
