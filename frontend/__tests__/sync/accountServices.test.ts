import { QueryObserver } from '@tanstack/react-query';
import { createStandIns } from '../../dev/standIns';
import { loadAccountServices } from '../../services/accountServices';
import { Session } from '../../services/session';
import { echoId, installFakeApi } from '../support/fakeApi';

it('restarts a first fetch that began before a write was stored', async () => {
  jest.useFakeTimers();
  installFakeApi({ 'POST /entries': echoId });
  const adapters = createStandIns('http://127.0.0.1');
  const session = new Session(adapters.apiUrl, adapters.tokenStore);
  const { queryClient, syncQueue } = await loadAccountServices(adapters, session, 'id', 'token');
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1_000, [])))
    .mockResolvedValue(['entry']);
  const meta = { refetchOn: ['/entries'] };
  new QueryObserver(queryClient, { queryKey: ['entries'], queryFn, meta }).subscribe(jest.fn());
  const body = { id: 'revision-1', recordedAt: '2027-01-12T10:00:00Z', timeZone: 'UTC' };
  const write = { path: '/entries', body, title: '', summary: '', isAlerting: false };

  syncQueue.start();
  await syncQueue.add('revision-1', 'entry/2027-01-12', write);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(queryClient.getQueryData(['entries'])).toEqual(['entry']);
});
