export function ConditionEffects() {
  return null;
}
