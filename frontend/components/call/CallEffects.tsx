export function CallEffects() {
  return null;
}
