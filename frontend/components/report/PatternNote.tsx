export function PatternNote() {
  return null;
}
