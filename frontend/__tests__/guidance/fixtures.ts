import type { Schema } from '@calendula/common';
import { GuidanceScreen } from '../../components/guidance/GuidanceScreen';
import { MissionScreen } from '../../components/guidance/MissionScreen';
import { MissionTile } from '../../components/guidance/MissionTile';
import type { Adapters } from '../../services/ports';
import type { FakeRoutes } from '../support/fakeApi';
import { buildEntry } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

export const TODAY = '2027-01-12';

export function buildGuidance(
  id: string,
  content: Partial<Schema<'GuidanceContent'>>,
): Schema<'Guidance'> {
  const cards = [
    { title: 'Rest', text: 'Take a short nap.', imageId: 'image-1' },
    { title: 'When to call', text: 'Call if rest stops helping.', imageId: 'image-2' },
  ];
  return {
    id,
    version: 1,
    content: {
      symptomId: 'fatigue',
      minGrade: 1,
      maxGrade: 2,
      purpose: 'self_care',
      title: id,
      kind: 'cards',
      cards,
      ...content,
    },
  };
}

export const NAPS = buildGuidance('naps', { title: 'Short naps' });

export const LIBRARY = [
  NAPS,
  buildGuidance('fatigue-help', { title: 'Too tired', purpose: 'get_help', maxGrade: 4 }),
  buildGuidance('breathing', {
    symptomId: 'anxiety',
    title: 'Slow breathing',
    kind: 'video',
    cards: [],
    video: {
      videoId: 'video-1',
      posterId: 'poster-1',
      durationSeconds: 45,
      captions: [{ startSeconds: 0, endSeconds: 45, text: 'Breathe out slowly.' }],
    },
  }),
];

interface Options {
  api?: FakeRoutes;
  adapters?: Partial<Adapters>;
  initialUrl?: string;
  now?: Date;
}

/** Renders the mission routes, with the tile at `/`. Null `items` means that today has no entry. */
export function renderMissions(items: Schema<'SymptomItem'>[] | null, options: Options = {}) {
  return renderScreen(MissionTile, {
    initialUrl: '/mission',
    routes: { 'mission/index': MissionScreen, 'mission/[guidanceId]': GuidanceScreen },
    ...options,
    api: {
      'GET /entries': items ? [buildEntry(TODAY, items)] : [],
      'GET /guidance': LIBRARY,
      'GET /missions': [],
      ...options.api,
    },
  });
}
