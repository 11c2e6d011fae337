export function SetupNotice() {
  return null;
}
