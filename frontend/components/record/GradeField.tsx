import { GRADES, type Schema } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Choice, GradeBadge, Heading } from '../ui';
import { MistakeSheet } from './MistakeSheet';
import { useRecordForm } from './RecordFormContext';
import { useEntryWording } from './useEntryWording';

interface Props {
  symptom: Schema<'Symptom'>;
  value: number | undefined;
  onChange: (grade: number) => void;
}

/** The five anchors. Choosing one below today's saved grade asks whether that was a mistake. */
export function GradeField({ symptom, value, onChange }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { describeGrade } = useEntryWording();
  const savedGrade = useRecordForm().getSavedGrade(symptom.id);
  const [pendingGrade, setPendingGrade] = useState<number>();
  const chooseGrade = (grade: number) => {
    if (grade < savedGrade && (value ?? savedGrade) >= savedGrade) setPendingGrade(grade);
    else onChange(grade);
  };
  return (
    <>
      <View style={styles.field}>
        <Heading variant="title" style={styles.question}>
          {t('gradeQuestion')}
        </Heading>
        <View role="radiogroup" aria-label={t('gradeQuestion')} style={styles.grades}>
          {GRADES.map((grade) => (
            <Choice
              key={grade}
              role="radio"
              label={describeGrade(grade)}
              description={symptom.gradeAnchors[grade]}
              leading={<GradeBadge grade={grade} />}
              isSelected={value === grade}
              onPress={() => chooseGrade(grade)}
            />
          ))}
        </View>
      </View>
      <MistakeSheet
        applyChange={pendingGrade === undefined ? undefined : () => onChange(pendingGrade)}
        onClose={() => setPendingGrade(undefined)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  question: { fontSize: typography.heading.fontSize + 4 },
  field: { gap: spacing.md },
  grades: { gap: spacing.sm },
}));
