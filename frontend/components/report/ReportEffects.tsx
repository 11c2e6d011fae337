export function ReportEffects() {
  return null;
}
