export function PasskeySignInButton() {
  return null;
}
