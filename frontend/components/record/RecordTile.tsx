import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useStoredDraft } from '../../services/record/draft';
import { useEntry } from '../../services/record/queries';
import { Tile } from '../ui';

const APPEARANCES = {
  empty: { icon: 'notebook-edit-outline', tone: 'highlight' },
  unfinished: { icon: 'notebook-edit-outline', tone: 'highlight' },
  waiting: { icon: 'cloud-off-outline', tone: 'accent' },
  saved: { icon: 'check', tone: 'success' },
} as const;

export function RecordTile() {
  const { t } = useTranslation('record');
  const entry = useEntry(useToday());
  const [draft] = useStoredDraft();
  const getState = () => {
    if (draft || (entry && entry.emotionTemp === undefined)) return 'unfinished';
    if (!entry) return 'empty';
    return entry.isWaiting ? 'waiting' : 'saved';
  };
  const state = getState();
  return (
    <Tile
      title={t('tile.title')}
      caption={t(`tile.${state}`)}
      {...APPEARANCES[state]}
      onPress={() => router.push('/record')}
    />
  );
}
