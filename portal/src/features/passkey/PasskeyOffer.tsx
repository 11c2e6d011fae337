export function PasskeyOffer() {
  return null;
}
