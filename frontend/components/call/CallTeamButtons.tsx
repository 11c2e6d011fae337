export function CallTeamButtons() {
  return null;
}
