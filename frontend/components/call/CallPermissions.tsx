export function CallPermissions() {
  return null;
}
