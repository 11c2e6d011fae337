export function MissionTile() {
  return null;
}
