import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTodayMissions } from '../../services/guidance/queries';
import { countDone } from '../../utils/missions';
import { Tile, type IconName, type Tone } from '../ui';

export function MissionTile() {
  const { t } = useTranslation('guidance');
  const { entry, causes, query } = useTodayMissions();
  const getAppearance = (): { caption: string; icon?: IconName; tone?: Tone } => {
    if (causes.length > 0) return { caption: t('tile.help'), icon: 'phone-alert', tone: 'danger' };
    if (!query.data) return { caption: t('tile.unknown') };
    if (!entry) return { caption: t('tile.unrecorded') };
    const [count, doneCount] = [query.data.length, countDone(query.data)];
    if (count === 0) return { caption: t('tile.none') };
    if (doneCount === count) return { caption: t('tile.allDone'), icon: 'check', tone: 'success' };
    return { caption: t('progress.count', { doneCount, count }), tone: 'highlight' };
  };
  return (
    <Tile
      title={t('tile.title')}
      icon="hand-heart-outline"
      {...getAppearance()}
      onPress={() => router.push('/mission')}
    />
  );
}
