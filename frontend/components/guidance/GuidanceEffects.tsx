export function GuidanceEffects() {
  return null;
}
