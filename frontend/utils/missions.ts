import type { IsoDate, Schema } from '@calendula/common';
import type { LocalWrite } from '../services/sync/hooks';
import { getHighestUrgency, type UrgentCause } from './urgency';

const URGENCY_RANKS = { none: 0, urgent: 1, emergency: 2 };

type Guidance = Schema<'Guidance'>;

/** One symptom of an entry, with the highest urgency among its alert causes. */
export interface RecordedSymptom {
  symptomId: string;
  grade: number;
  urgency: Schema<'Urgency'>;
}

interface Match {
  guidance: Guidance;
  symptom: RecordedSymptom;
}

export interface Mission extends Match {
  date: IsoDate;
  /** `waiting` is done, but not yet uploaded. */
  status: 'open' | 'waiting' | 'done';
}

export function listRecordedSymptoms(
  items: Schema<'SymptomItem'>[],
  causes: UrgentCause[],
): RecordedSymptom[] {
  return items.map(({ symptomId, grade }) => ({
    symptomId,
    grade,
    urgency: getHighestUrgency(causes.filter((cause) => cause.symptomId === symptomId)),
  }));
}

/**
 * Returns the guidance for `symptoms`, by urgency, then grade, then library order. The server runs
 * the same rule; both are tested with common/testdata/missions.json.
 */
export function matchMissions(library: Guidance[], symptoms: RecordedSymptom[]): Match[] {
  return [...symptoms]
    .sort((a, b) => URGENCY_RANKS[b.urgency] - URGENCY_RANKS[a.urgency] || b.grade - a.grade)
    .flatMap((symptom) =>
      library
        .filter(({ content }) => isApplicable(content, symptom))
        .map((guidance) => ({ guidance, symptom })),
    );
}

function isApplicable(content: Guidance['content'], symptom: RecordedSymptom): boolean {
  const isAlerting = symptom.urgency !== 'none';
  // An answer, such as a low temperature, can alert at grade 0.
  const grade = isAlerting ? Math.max(symptom.grade, 1) : symptom.grade;
  return (
    content.symptomId === symptom.symptomId &&
    content.purpose === (isAlerting ? 'get_help' : 'self_care') &&
    content.minGrade <= grade &&
    grade <= content.maxGrade
  );
}

/** Gives a match its status on `date`. A completed mission keeps the version that was seen. */
export function buildMission(
  match: Match,
  date: IsoDate,
  completions: Schema<'MissionCompletion'>[],
  writes: LocalWrite<'/missions'>[],
): Mission {
  const { id } = match.guidance;
  const completion = completions.find((other) => other.date === date && other.guidance.id === id);
  if (completion) return { ...match, date, guidance: completion.guidance, status: 'done' };
  const write = writes.find(({ body }) => body.date === date && body.guidanceId === id);
  if (!write) return { ...match, date, status: 'open' };
  return { ...match, date, status: write.isWaiting ? 'waiting' : 'done' };
}

export function countDone(missions: Mission[]): number {
  return missions.filter(({ status }) => status !== 'open').length;
}
