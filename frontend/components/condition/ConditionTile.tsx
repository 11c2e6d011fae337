export function ConditionTile() {
  return null;
}
