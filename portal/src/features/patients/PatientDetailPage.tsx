export function PatientDetailPage() {
  return null;
}
