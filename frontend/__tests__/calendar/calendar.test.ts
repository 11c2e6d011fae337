import { findNextEvent, listEventDates, parseDateParameter } from '../../utils/calendar';
import { createDraft, moveStart } from '../../utils/planDraft';
import { buildEvent } from './fixtures';

it('lists every date of a plan that lasts a weekend', () => {
  const period = {
    start: new Date(2027, 0, 15, 18).toISOString(),
    end: new Date(2027, 0, 17, 9).toISOString(),
  };

  expect(listEventDates(period)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
});

it('keeps an event that ends at midnight on one date', () => {
  expect(listEventDates(buildEvent('personal', 'Film', new Date(2027, 0, 15, 23)))).toEqual([
    '2027-01-15',
  ]);
});

it('prefers an upcoming visit to a long plan that is under way', () => {
  const stay = {
    ...buildEvent('personal', 'Stay', new Date(2027, 0, 10)),
    end: new Date(2027, 0, 20).toISOString(),
  };
  const visit = buildEvent('visit', 'Scan', new Date(2027, 0, 14, 9));
  const events = [stay, visit].map((event) => ({ ...event, isWaiting: false }));

  expect(findNextEvent(events, new Date(2027, 0, 12, 10))?.title).toBe('Scan');
});

it.each(['2027-02-30', 'tomorrow', '', undefined])('ignores the date parameter %p', (value) => {
  expect(parseDateParameter(value)).toBeUndefined();
});

it("keeps a plan's duration when its start moves", () => {
  const draft = createDraft('2027-01-14', new Date(2027, 0, 12, 10));

  expect(moveStart(draft, new Date(2027, 0, 14, 23, 30)).end).toEqual(new Date(2027, 0, 15, 0, 30));
});
