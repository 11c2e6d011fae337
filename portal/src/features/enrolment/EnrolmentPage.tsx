export function EnrolmentPage() {
  return null;
}
