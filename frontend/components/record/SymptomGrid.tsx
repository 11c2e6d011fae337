import type { Schema } from '@calendula/common';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createStyles } from '../../hooks/useTheme';
import { Heading, Icon, Text, Touchable } from '../ui';
import { getSymptomIcon } from './symptomIcons';

/** The screen width, in dp at normal text size, from which two names fit side by side. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 350;

interface Props {
  title: string;
  symptoms: Schema<'Symptom'>[];
  selectedIds: string[];
  onToggle: (symptomId: string) => void;
}

export function SymptomGrid({ title, symptoms, selectedIds, onToggle }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const toggleSymptom = useStableCallback(onToggle);
  const hasTwoColumns = width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS && symptoms.length > 1;
  return (
    <View style={styles.section}>
      <Heading variant="captionStrong" color="textSecondary">
        {title}
      </Heading>
      <View style={styles.grid}>
        {symptoms.map((symptom) => (
          <SymptomCheckbox
            key={symptom.id}
            symptom={symptom}
            isSelected={selectedIds.includes(symptom.id)}
            isHalfWidth={hasTwoColumns}
            onToggle={toggleSymptom}
          />
        ))}
      </View>
    </View>
  );
}

interface CheckboxProps {
  symptom: Schema<'Symptom'>;
  isSelected: boolean;
  isHalfWidth: boolean;
  onToggle: (symptomId: string) => void;
}

/** Memoised, because the checklist stays mounted under the form's pages and renders at each answer. */
const SymptomCheckbox = memo(function SymptomCheckbox(props: CheckboxProps) {
  const { symptom, isSelected, isHalfWidth, onToggle } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={symptom.name}
      aria-checked={isSelected}
      onPress={() => onToggle(symptom.id)}
      style={[styles.symptom, isHalfWidth && styles.half, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : getSymptomIcon(symptom.id)}
        color={isSelected ? 'text' : 'primary'}
      />
      <Text variant="label" style={[styles.name, !isSelected && styles.unselectedName]}>
        {symptom.name}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  symptom: {
    width: '100%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  half: { width: '48.8%' },
  selected: { borderColor: colors.text, backgroundColor: colors.selected },
  name: { flex: 1 },
  unselectedName: { fontWeight: '500' },
}));
