import {
  READING_FIELDS,
  validateReading,
  type ReadingField,
  type ReadingValues,
} from './readingRules';

export type ReadingTexts = Record<ReadingField, string>;

export type ReadingFormError =
  'required' | 'not_a_number' | 'out_of_range' | 'systolic_not_above_diastolic';

export interface ParsedReadingForm {
  /** Set if every field could be read as a number, even when a rule then fails. */
  values?: ReadingValues;
  errors: Partial<Record<ReadingField, ReadingFormError>>;
}

/** Reads the manual entry form. The pulse may be left empty. */
export function parseReadingForm(texts: ReadingTexts): ParsedReadingForm {
  const errors: ParsedReadingForm['errors'] = {};
  for (const field of READING_FIELDS) {
    const text = texts[field].trim();
    if (text === '' && field !== 'pulse') errors[field] = 'required';
    else if (!/^\d*$/.test(text)) errors[field] = 'not_a_number';
  }
  if (Object.keys(errors).length > 0) return { errors };
  const values = {
    systolic: Number(texts.systolic),
    diastolic: Number(texts.diastolic),
    pulse: texts.pulse.trim() === '' ? null : Number(texts.pulse),
  };
  const validation = validateReading(values);
  return { values, errors: validation.ok ? {} : { [validation.field]: validation.reason } };
}
