export function SurveyTile() {
  return null;
}
