import type { IconName } from '../ui';

const ICONS: Record<string, IconName> = {
  fever: 'thermometer',
  chest_pain: 'heart-flash',
  breathlessness: 'lungs',
  bleeding: 'water-alert-outline',
  palpitations: 'heart-pulse',
  line_problem: 'needle',
  nausea: 'emoticon-sick-outline',
  vomiting: 'pail-outline',
  diarrhoea: 'toilet',
  constipation: 'timer-sand',
  sore_mouth: 'tooth-outline',
  appetite_loss: 'food-off-outline',
  taste_change: 'silverware-fork-knife',
  belly_pain: 'stomach',
  fatigue: 'battery-low',
  aches: 'bone',
  numbness: 'hand-wave-outline',
  swelling: 'arrow-expand-horizontal',
  headache: 'head-flash-outline',
  hot_flushes: 'heat-wave',
  hand_foot: 'shoe-print',
  rash: 'dots-hexagon',
  nail_changes: 'hand-back-right-outline',
  hair_loss: 'face-woman-outline',
  sleep_trouble: 'weather-night',
  anxiety: 'head-alert-outline',
  low_mood: 'weather-cloudy',
};

export function getSymptomIcon(symptomId: string): IconName {
  return ICONS[symptomId] ?? 'dots-horizontal-circle-outline';
}
