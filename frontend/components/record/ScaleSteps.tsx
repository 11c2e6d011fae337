import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Text, Touchable } from '../ui';

interface Props {
  question: Schema<'Question'>;
  value: number | undefined;
  onChange: (value: number) => void;
}

export function ScaleSteps({
  question: { min = 0, max = 0, minLabel, maxLabel },
  value,
  onChange,
}: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const steps = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    <>
      {!!minLabel && !!maxLabel && (
        <Text variant="caption" color="textSecondary">
          {t('scaleEnds', { min, max, minLabel, maxLabel })}
        </Text>
      )}
      <View style={styles.steps}>
        {steps.map((step) => (
          <Touchable
            key={step}
            role="radio"
            label={t('scaleAnswer', { number: step, max })}
            aria-checked={step === value}
            onPress={() => onChange(step)}
            style={[styles.step, step === value && styles.selected]}
          >
            <Text variant="label" color={step === value ? 'onAction' : 'text'}>
              {step}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  step: {
    minWidth: touchSize + 2,
    minHeight: touchSize + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.actionEnd, backgroundColor: colors.actionEnd },
}));
