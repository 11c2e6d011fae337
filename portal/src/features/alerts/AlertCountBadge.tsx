export function AlertCountBadge() {
  return null;
}
