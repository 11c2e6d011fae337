import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTodayMissions } from '../../services/guidance/queries';
import type { Mission } from '../../utils/missions';
import { Button, EmptyState, QueryView, Screen, StackHeader } from '../ui';
import { DeckView } from './DeckView';
import { VideoGuidanceView } from './VideoGuidanceView';

export function GuidanceScreen() {
  const { t } = useTranslation('guidance');
  const { guidanceId } = useLocalSearchParams<{ guidanceId: string }>();
  const { query } = useTodayMissions();
  const match = query.data?.find(({ guidance }) => guidance.id === guidanceId);
  // The mission stays as it was opened, through a coordinator's edit and through midnight.
  const [mission, setMission] = useState<Mission | undefined>(match);
  if (match && !mission) setMission(match);

  if (mission) {
    const { video } = mission.guidance.content;
    return video ? (
      <VideoGuidanceView mission={mission} video={video} />
    ) : (
      <DeckView mission={mission} />
    );
  }
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView query={query} skeletonHeights={[420]}>
        {() => (
          <EmptyState
            icon="cards-outline"
            title={t('missing.title')}
            message={t('missing.message')}
          >
            <Button label={t('missing.action')} onPress={() => router.dismissTo('/mission')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
