import type { Schema } from '@calendula/common';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import type { TFunction } from 'i18next';
import { GUIDED_GRADES } from '../coverage';

const DEFAULT_CAPTION_SECONDS = 5;

type Content = Schema<'GuidanceContent'>;

/** The editor keeps both the cards and the video, so that switching the format loses nothing. */
export interface ItemDraft extends Omit<Content, 'cards' | 'video'> {
  /** `key` follows a card, and its upload in progress, when the cards are reordered. */
  cards: (Schema<'GuidanceCard'> & { key: string })[];
  video: Schema<'GuidanceVideo'>;
}

export type ItemForm = UseFormReturnType<ItemDraft>;

export function buildCard(): ItemDraft['cards'][number] {
  return { key: randomId(), title: '', text: '' };
}

export function buildCaption(startSeconds: number): Schema<'GuidanceCaption'> {
  return { startSeconds, endSeconds: startSeconds + DEFAULT_CAPTION_SECONDS, text: '' };
}

/** Returns an empty deck, tagged by the `symptomId`, `grade` and `purpose` in `search`. */
export function buildNewContent(search: URLSearchParams, symptoms: Schema<'Symptom'>[]): Content {
  const grade = GUIDED_GRADES.find((candidate) => String(candidate) === search.get('grade'));
  return {
    symptomId: symptoms.find(({ id }) => id === search.get('symptomId'))?.id ?? '',
    minGrade: grade ?? 1,
    maxGrade: grade ?? 2,
    purpose: search.get('purpose') === 'get_help' ? 'get_help' : 'self_care',
    title: '',
    kind: 'cards',
    cards: [],
  };
}

export function convertToDraft({ cards, video, ...tags }: Content): ItemDraft {
  return {
    ...tags,
    cards: cards.length > 0 ? cards.map((card) => ({ ...card, key: randomId() })) : [buildCard()],
    video: video ?? { videoId: '', posterId: '', durationSeconds: 0, captions: [buildCaption(0)] },
  };
}

export function convertToContent({ cards, video, ...tags }: ItemDraft): Content {
  if (tags.kind === 'video') return { ...tags, cards: [], video };
  return { ...tags, cards: cards.map(({ key, ...card }) => card) };
}

export function validateDraft(draft: ItemDraft, t: TFunction<['guidance', 'common']>): FormErrors {
  const errors: FormErrors = {};
  const requireText = (path: string, text: string) => {
    if (!text.trim()) errors[path] = t('common:required');
  };
  requireText('title', draft.title);
  requireText('symptomId', draft.symptomId);
  if (draft.minGrade > draft.maxGrade) errors.maxGrade = t('editor.gradeOrder');
  if (draft.kind === 'cards') {
    draft.cards.forEach(({ title, text }, index) => {
      requireText(`cards.${index}.title`, title);
      requireText(`cards.${index}.text`, text);
    });
    return errors;
  }
  const { videoId, posterId, durationSeconds, captions } = draft.video;
  if (!videoId) errors['video.videoId'] = t('media.videoRequired');
  if (!posterId) errors['video.posterId'] = t('media.posterRequired');
  captions.forEach(({ startSeconds, endSeconds, text }, index) => {
    const path = `video.captions.${index}`;
    requireText(`${path}.text`, text);
    // A cleared number input holds an empty string.
    requireText(`${path}.startSeconds`, String(startSeconds));
    if (startSeconds < (captions[index - 1]?.endSeconds ?? 0))
      errors[`${path}.startSeconds`] = t('captions.overlaps');
    if (videoId && startSeconds >= durationSeconds)
      errors[`${path}.startSeconds`] = t('captions.afterEnd');
    if (endSeconds <= startSeconds) errors[`${path}.endSeconds`] = t('captions.endOrder');
  });
  return errors;
}
