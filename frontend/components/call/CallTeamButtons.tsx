import { useTranslation } from 'react-i18next';
import { useCallOverview, useStartCall } from '../../services/call/hooks';
import { Button, Card, Heading, Notice, Text } from '../ui';

export function CallTeamButtons() {
  const { t } = useTranslation('call');
  const startCall = useStartCall();
  if (useCallOverview().data?.isAvailable === false) {
    return <Notice icon="phone-off-outline" message={t('team.unavailable')} />;
  }
  return (
    <Card>
      <Heading>{t('team.title')}</Heading>
      <Text color="textSecondary">{t('team.message')}</Text>
      <Button label={t('mode.voice')} icon="phone" onPress={() => startCall('voice')} />
      <Button
        label={t('mode.video')}
        icon="video"
        variant="secondary"
        onPress={() => startCall('video')}
      />
    </Card>
  );
}
