import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { findAnswerLabel } from '../../utils/survey';
import { Button, Choice } from '../ui';

interface Props {
  question: Schema<'SurveyQuestion'>;
  answers: Schema<'SurveyAnswer'>[];
  /** Null withdraws the answer. */
  onChange: (value: number | null) => void;
}

export function AnswerScale({ question, answers, onChange }: Props) {
  const { t } = useTranslation('survey');
  const styles = useStyles();
  const chosenLabel = findAnswerLabel(question, answers);
  return (
    <>
      <View role="radiogroup" aria-label={question.text} style={styles.choices}>
        {question.labels.map((label, value) => (
          <Choice
            key={label}
            role="radio"
            label={label}
            isSelected={label === chosenLabel}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
      {chosenLabel !== undefined && (
        <Button label={t('clear')} variant="plain" onPress={() => onChange(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ choices: { gap: spacing.sm } }));
