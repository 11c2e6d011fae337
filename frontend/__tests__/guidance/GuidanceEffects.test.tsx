import { waitFor } from '@testing-library/react-native';
import { GuidanceEffects } from '../../components/guidance/GuidanceEffects';
import type { MediaSource } from '../../services/guidance/ports';
import { renderScreen } from '../support/renderScreen';
import { LIBRARY } from './fixtures';

it('caches each card image and poster once, before any entry exists', async () => {
  const uris: string[] = [];
  const mediaLoader = {
    prefetchImage: ({ uri }: MediaSource) => Promise.resolve(void uris.push(uri)),
    resolveVideo: jest.fn(),
  };

  await renderScreen(GuidanceEffects, {
    api: { 'GET /guidance': LIBRARY },
    adapters: { mediaLoader },
  });

  await waitFor(() =>
    expect(uris).toEqual([
      'http://127.0.0.1/guidance/media/image-1',
      'http://127.0.0.1/guidance/media/image-2',
      'http://127.0.0.1/guidance/media/poster-1',
    ]),
  );
});
