import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useEntry } from '../../services/record/queries';
import { usePatternDays } from '../../services/report/pattern';
import { summariseNextDays } from '../../utils/pattern';
import { Card, IconCircle, Text } from '../ui';

const SEVERITIES = ['none', 'mild', 'moderate', 'severe', 'verySevere'] as const;

/** Says how the next days went last cycle. It waits for today's entry, which it could bias. */
export function PatternNote() {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const today = useToday();
  const summary = summariseNextDays(usePatternDays(), today);
  // An entry with no emotional temperature is a partial one: she is still filling in the form.
  const isEntrySaved = useEntry(today)?.emotionTemp !== undefined;
  if (!summary || !isEntrySaved) return null;

  const { firstDay, lastDay, worstDay } = summary;
  const sentence = t(`pattern.${SEVERITIES[worstDay.maxGrade] ?? 'none'}`, {
    days: t(firstDay === lastDay ? 'pattern.day' : 'pattern.days', { firstDay, lastDay }),
    symptom: worstDay.symptomNames[0]?.toLowerCase(),
  });
  return (
    <Card accessible style={styles.note}>
      <IconCircle name="history" />
      <View style={styles.texts}>
        <Text>{sentence}</Text>
        <Text variant="caption" color="textSecondary">
          {t('pattern.caveat')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
}));
