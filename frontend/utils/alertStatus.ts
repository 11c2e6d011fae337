import { shiftDate, type IsoDate, type Schema } from '@calendula/common';
import type { DiaryEntry } from './diary';
import { buildItems, type RecordDraft } from './recordDraft';
import { computeUrgency, type UrgentCause } from './urgency';

type AlertStatus =
  | { kind: 'unsaved' | 'today' | 'yesterday'; causes: UrgentCause[]; revisionId?: string }
  | { kind: 'acknowledged'; acknowledgedAt: string };

interface Inputs {
  today: IsoDate;
  entries: Map<IsoDate, DiaryEntry>;
  draft: RecordDraft | null | undefined;
  symptoms: Schema<'Symptom'>[];
  thresholds: Schema<'AlertThresholds'>;
}

/**
 * Returns what still needs a call: an alerting answer in an abandoned form, or an unacknowledged
 * entry. Yesterday counts too, because a fever at 23:50 does not end at midnight.
 */
export function getAlertStatus(inputs: Inputs): AlertStatus | undefined {
  const { today, entries, draft, symptoms, thresholds } = inputs;
  const yesterday = shiftDate(today, -1);
  const findCauses = (items: Schema<'SymptomItem'>[] = []) =>
    computeUrgency(symptoms, thresholds, items).causes;

  if (draft && draft.date >= yesterday) {
    const savedCauses = findCauses(entries.get(draft.date)?.items);
    const causes = findCauses(buildItems(draft, symptoms, thresholds));
    if (listNewCauses(causes, savedCauses).length > 0) return { kind: 'unsaved', causes };
  }

  for (const [kind, date] of [
    ['today', today],
    ['yesterday', yesterday],
  ] as const) {
    const entry = entries.get(date);
    const causes = findCauses(entry?.items);
    if (!entry?.alertAcknowledgedAt && causes.length > 0) {
      return { kind, causes, revisionId: entry?.revisionId };
    }
    if (kind === 'today' && entry?.alertAcknowledgedAt) {
      return { kind: 'acknowledged', acknowledgedAt: entry.alertAcknowledgedAt };
    }
  }
  return undefined;
}

/** Returns those of `causes` that are new or worse to a team that has `savedCauses`. */
export function listNewCauses(causes: UrgentCause[], savedCauses: UrgentCause[]): UrgentCause[] {
  return causes.filter((cause) => !savedCauses.some((saved) => coversCause(saved, cause)));
}

/** Whether a team that knows of `first` learns nothing from `second`. */
function coversCause(first: UrgentCause, second: UrgentCause): boolean {
  if (first.key !== second.key) return false;
  if (first.kind === 'grade' && second.kind === 'grade') return first.grade >= second.grade;
  if (first.kind === 'temperature' && second.kind === 'temperature') {
    return first.value === second.value;
  }
  return true;
}
