import { formatNumber, type Schema } from '@calendula/common';
import i18next from 'i18next';

/** Words an answer for staff. Without its question, options are shown by their ids. */
export function describeAnswer(answer: Schema<'Answer'>, question?: Schema<'Question'>): string {
  const t = i18next.getFixedT(null, 'patients');
  const { text, number, unit, optionIds = [] } = answer;
  if (text !== undefined) return text;
  if (number !== undefined && unit) {
    const celsius = unit === 'F' ? ((number - 32) * 5) / 9 : number;
    return t(`timeline.temperature.${unit}`, {
      celsius: formatNumber(celsius, 1),
      fahrenheit: formatNumber(number, 1),
    });
  }
  if (number !== undefined) {
    const value = formatNumber(number);
    return question?.max === undefined
      ? value
      : t('timeline.scaleAnswer', { value, max: question.max });
  }
  if (optionIds.length === 0) return t('timeline.noneSelected');
  return optionIds
    .map((optionId) => question?.options?.find(({ id }) => id === optionId)?.label ?? optionId)
    .join('; ');
}
