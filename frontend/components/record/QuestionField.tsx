import type { Schema } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useTemperatureUnit } from '../../services/preferences';
import type { AnswerError } from '../../utils/recordDraft';
import { parseTemperature } from '../../utils/temperature';
import { Choice, Text, TextField } from '../ui';
import { ScaleSteps } from './ScaleSteps';
import { TemperatureUnitControl } from './TemperatureUnitControl';

const MAX_TEXT_LENGTH = 2000;
/** Two options with labels up to this length, such as Yes and No, share a row. */
const MAX_INLINE_LABEL_LENGTH = 4;

interface Props {
  question: Schema<'Question'>;
  answer: Schema<'Answer'> | undefined;
  error: AnswerError | undefined;
  onChange: (answer: Omit<Schema<'Answer'>, 'questionId'> | undefined) => void;
}

export function QuestionField(props: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { question, answer, error, onChange } = props;
  if (question.type === 'number') return <TemperatureField {...props} />;
  if (question.type === 'text') {
    return (
      <TextField
        label={question.text}
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={answer?.text ?? ''}
        error={error && t('answerMissing')}
        onChangeText={(text) => onChange({ text })}
        containerStyle={styles.field}
      />
    );
  }
  return (
    <View
      role={question.type === 'multi' ? 'group' : 'radiogroup'}
      aria-label={question.text}
      style={styles.field}
    >
      <Text variant="label">{question.text}</Text>
      {error && (
        <Text variant="captionStrong" color="danger">
          {t('answerMissing')}
        </Text>
      )}
      {question.type === 'scale' ? (
        <ScaleSteps
          question={question}
          value={answer?.number}
          onChange={(number) => onChange({ number })}
        />
      ) : (
        <Options {...props} />
      )}
    </View>
  );
}

function Options({ question, answer, onChange }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const chosenIds = answer?.optionIds ?? [];
  const options = (question.options ?? []).filter(
    ({ id, isRetired }) => !isRetired || chosenIds.includes(id),
  );
  const isMulti = question.type === 'multi';
  const isInline =
    !isMulti &&
    options.length === 2 &&
    options.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);
  const toggleOption = (optionId: string) => {
    const others = isMulti ? chosenIds.filter((id) => id !== optionId) : [];
    const optionIds = isMulti && chosenIds.includes(optionId) ? others : [...others, optionId];
    onChange(optionIds.length > 0 ? { optionIds } : undefined);
  };
  const isNoneChosen = answer !== undefined && chosenIds.length === 0;
  return (
    <View style={[styles.options, isInline && styles.row]}>
      {options.map(({ id, label }) => (
        <Choice
          key={id}
          role={isMulti ? 'checkbox' : 'radio'}
          label={label}
          isSelected={chosenIds.includes(id)}
          onPress={() => toggleOption(id)}
          style={isInline && styles.fill}
        />
      ))}
      {isMulti && (
        <Choice
          role="checkbox"
          label={t('noneOfThese')}
          isSelected={isNoneChosen}
          onPress={() => onChange(isNoneChosen ? undefined : { optionIds: [] })}
        />
      )}
    </View>
  );
}

function TemperatureField({ question, answer, error, onChange }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const [preferredUnit, setPreferredUnit] = useTemperatureUnit();
  const [text, setText] = useState(answer?.number ? String(answer.number) : '');
  const unit = answer?.unit ?? preferredUnit;
  const updateAnswer = (newText: string, newUnit: Schema<'TemperatureUnit'>) => {
    setText(newText);
    onChange(newText.trim() ? { number: parseTemperature(newText), unit: newUnit } : undefined);
  };
  return (
    <View style={styles.field}>
      <TextField
        label={question.text}
        hint={question.isRequired ? undefined : t('temperatureHint')}
        isLarge
        inputMode="decimal"
        maxLength={6}
        value={text}
        error={error && t(error === 'invalid' ? `temperatureInvalid.${unit}` : 'answerMissing')}
        onChangeText={(newText) => updateAnswer(newText, unit)}
      />
      <TemperatureUnitControl
        value={unit}
        onChange={(newUnit) => {
          updateAnswer(text, newUnit);
          setPreferredUnit(newUnit).catch(console.warn);
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
