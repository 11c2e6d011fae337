export function MissedCallNotice() {
  return null;
}
