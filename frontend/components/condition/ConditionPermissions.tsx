export function ConditionPermissions() {
  return null;
}
