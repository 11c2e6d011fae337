export function PasskeySettings() {
  return null;
}
