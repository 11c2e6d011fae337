export function ConditionSettings() {
  return null;
}
