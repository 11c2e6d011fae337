export function RecordEffects() {
  return null;
}
