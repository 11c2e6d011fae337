import type { Schema } from '@calendula/common';
import { getAlertStatus } from '../../utils/alertStatus';
import { overlayEntries } from '../../utils/diary';
import type { DraftItem, RecordDraft } from '../../utils/recordDraft';
import { buildEntry, buildItem, CATALOGUE, SITE } from '../support/fixtures';

function getKind(entries: Schema<'Entry'>[], draft?: RecordDraft) {
  return getAlertStatus({
    today: '2027-01-12',
    entries: overlayEntries(entries, []),
    draft,
    symptoms: CATALOGUE.symptoms,
    thresholds: SITE.thresholds,
  })?.kind;
}

const buildFeverEntry = (date: string, alertAcknowledgedAt?: string) => ({
  ...buildEntry(date, [buildItem('fever', 1)]),
  alertAcknowledgedAt,
});

const buildFeverDraft = (item: Partial<DraftItem>): RecordDraft => ({
  date: '2027-01-12',
  items: { fever: { answers: [], photoIds: [], ...item } },
  newPhotoIds: [],
});

it('reports a temperature that was typed in an abandoned form, with no grade', () => {
  const answers = [{ questionId: 'temperature', number: 38.4, unit: 'C' as const }];

  expect(getKind([], buildFeverDraft({ answers }))).toBe('unsaved');
});

it('reports the entry once a partial revision has saved the draft', () => {
  expect(getKind([buildFeverEntry('2027-01-12')], buildFeverDraft({ grade: 1 }))).toBe('today');
});

it('reports an unsaved higher grade rather than the earlier acknowledgement', () => {
  const entry = buildFeverEntry('2027-01-12', '2027-01-12T09:00:00Z');

  expect(getKind([entry], buildFeverDraft({ grade: 2 }))).toBe('unsaved');
});

it("reports yesterday's unacknowledged fever", () => {
  expect(getKind([buildFeverEntry('2027-01-11')])).toBe('yesterday');
});

it("ignores yesterday's acknowledged fever", () => {
  expect(getKind([buildFeverEntry('2027-01-11', '2027-01-11T09:00:00Z')])).toBeUndefined();
});

it('ignores an older fever', () => {
  expect(getKind([buildFeverEntry('2027-01-10')])).toBeUndefined();
});
