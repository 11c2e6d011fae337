import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import type { SurveyContent } from '../../services/survey/draft';
import { findAnswerLabel } from '../../utils/survey';
import { Card, Icon, Text, Touchable } from '../ui';

interface Props {
  content: SurveyContent;
  /** Makes each answer a button that opens its question. */
  onEdit?: (questionIndex: number) => void;
}

export function AnswerList({ content: { questionSet, answers }, onEdit }: Props) {
  const { t } = useTranslation('survey');
  const styles = useStyles();
  return questionSet.questions.map((question, index) => {
    const label = findAnswerLabel(question, answers);
    const row = (
      <Card key={question.id} accessible={!onEdit} style={styles.row}>
        <View style={styles.texts}>
          <Text color="textSecondary">{question.text}</Text>
          <Text variant="label" color={label ? 'text' : 'accentText'}>
            {label ?? t('skipped')}
          </Text>
        </View>
        {onEdit && <Icon name="pencil-outline" color="primary" />}
      </Card>
    );
    if (!onEdit) return row;
    return (
      <Touchable
        key={question.id}
        label={`${question.text} ${label ?? t('skipped')}`}
        onPress={() => onEdit(index)}
      >
        {row}
      </Touchable>
    );
  });
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
}));
