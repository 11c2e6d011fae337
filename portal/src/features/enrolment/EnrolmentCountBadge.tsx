export function EnrolmentCountBadge() {
  return null;
}
