import { createApiClient } from '@calendula/common';
import { createPhotoQueue } from '../../services/sync/photoQueue';
import { installFakeApi } from '../support/fakeApi';

it('refuses a photo whose file is missing, and uploads the next one', async () => {
  jest.useFakeTimers();
  installFakeApi({ 'POST /photos': { id: 'present' } });
  const queue = createPhotoQueue('account-1', createApiClient({ baseUrl: 'http://127.0.0.1' }), {
    store: jest.fn(),
    getUri: (photoId) => (photoId === 'present' ? 'file:///present.jpg' : null),
    appendToForm: jest.fn(),
    remove: jest.fn(),
  });
  await queue.add('missing', 'missing', { queuedAt: '2027-01-12T10:00:00Z' });
  await queue.add('present', 'present', { queuedAt: '2027-01-12T10:00:00Z' });

  queue.start();
  await jest.advanceTimersByTimeAsync(10);

  expect(queue.getState()).toMatchObject([{ id: 'missing', refusalCode: 'file_missing' }]);
});
