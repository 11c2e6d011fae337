import type { ReportPorts } from '../../services/report/ports';

export function createReportStandIns(): ReportPorts {
  return {};
}
