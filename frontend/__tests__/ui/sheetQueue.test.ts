import { SheetQueue } from '../../utils/sheetQueue';

beforeEach(() => jest.useFakeTimers());

it('keeps a second sheet waiting until the first is hidden', () => {
  const queue = new SheetQueue();
  const closeFirst = queue.request('first', false);
  queue.request('second', false);

  closeFirst();
  jest.advanceTimersByTime(500);
  expect(queue.getState()).toBeUndefined();
  queue.confirmHidden('first');
  jest.advanceTimersByTime(100);

  expect(queue.getState()).toBe('second');
});

it('shows an urgent sheet even if the open one never confirms that it is hidden', () => {
  const queue = new SheetQueue();
  queue.request('contacts', false);

  queue.request('urgent', true);
  jest.advanceTimersByTime(1500);

  expect(queue.getState()).toBe('urgent');
});

it('does not displace an urgent sheet with another', () => {
  const queue = new SheetQueue();
  queue.request('fever', true);

  queue.request('pressure', true);
  jest.runAllTimers();

  expect(queue.getState()).toBe('fever');
});

it('skips a sheet that was withdrawn while it waited', () => {
  const queue = new SheetQueue();
  const closeFirst = queue.request('first', false);
  const withdrawSecond = queue.request('second', false);

  withdrawSecond();
  closeFirst();
  jest.runAllTimers();

  expect(queue.getState()).toBeUndefined();
});
