const LEVEL_SPACING = 25;

export const MOOD_LEVELS = [
  { value: 100, name: 'veryGood', icon: 'emoticon-excited-outline' },
  { value: 75, name: 'good', icon: 'emoticon-happy-outline' },
  { value: 50, name: 'middling', icon: 'emoticon-neutral-outline' },
  { value: 25, name: 'low', icon: 'emoticon-sad-outline' },
  { value: 0, name: 'veryLow', icon: 'emoticon-cry-outline' },
] as const;

/** Returns the level that is nearest to an emotional temperature. */
export function getMoodLevel(value: number) {
  return MOOD_LEVELS.find((level) => value >= level.value - LEVEL_SPACING / 2) ?? MOOD_LEVELS[4];
}
