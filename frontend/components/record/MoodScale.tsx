import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles } from '../../hooks/useTheme';
import { Card, Choice, Icon, IconButton, ProgressBar, Text } from '../ui';
import { getMoodLevel, MOOD_LEVELS } from './moodLevels';

const MAX_VALUE = 100;
const FINE_STEP = 5;

interface Props {
  value: number | undefined;
  onChange: (value: number) => void;
}

/** Emotional temperature from 0 to 100: five levels to tap, then buttons for the values between. */
export function MoodScale({ value, onChange }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  useAnnouncement(value?.toString());
  const nearestLevel = value === undefined ? undefined : getMoodLevel(value);
  return (
    <>
      <View role="radiogroup" aria-label={t('mood.title')} style={styles.levels}>
        {MOOD_LEVELS.map((level) => (
          <Choice
            key={level.value}
            role="radio"
            label={t(`mood.levels.${level.name}`)}
            leading={
              <Icon
                name={level.icon}
                size={34}
                color={level === nearestLevel ? 'text' : 'primary'}
              />
            }
            isSelected={level === nearestLevel}
            onPress={() => onChange(level.value)}
          />
        ))}
      </View>
      {value !== undefined && (
        <Card>
          <View style={styles.stepper}>
            <IconButton
              label={t('mood.lower')}
              icon="minus"
              isOutlined
              isDisabled={value === 0}
              onPress={() => onChange(Math.max(0, value - FINE_STEP))}
            />
            <View accessible aria-live="polite" style={styles.reading}>
              <Text variant="display">{value}</Text>
            </View>
            <IconButton
              label={t('mood.higher')}
              icon="plus"
              isOutlined
              isDisabled={value === MAX_VALUE}
              onPress={() => onChange(Math.min(MAX_VALUE, value + FINE_STEP))}
            />
          </View>
          <ProgressBar label={t('mood.title')} value={value} max={MAX_VALUE} />
          <Text variant="caption" color="textSecondary" isCentered>
            {t('mood.caption')}
          </Text>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  levels: { gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  reading: { flex: 1, alignItems: 'center' },
}));
