import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { formatDuration, listImageIds } from '../../utils/guidanceMedia';
import type { Mission } from '../../utils/missions';
import { Card, Icon, Text, Touchable } from '../ui';
import { Illustration } from './Illustration';
import { useSymptomLabel } from './useSymptomLabel';

export function MissionRow({ mission }: { mission: Mission }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { id, content } = mission.guidance;
  const symptomLabel = useSymptomLabel(mission.symptom);
  const details = {
    open: content.video
      ? ({
          text: t('videoLength', { duration: formatDuration(content.video.durationSeconds) }),
          icon: 'play-circle-outline',
          color: 'primary',
        } as const)
      : ({
          text: t('cardCount', { count: content.cards.length }),
          icon: 'cards-outline',
          color: 'primary',
        } as const),
    waiting: { text: t('doneWaiting'), icon: 'cloud-off-outline', color: 'accentText' },
    done: { text: t('done'), icon: 'check-circle', color: 'success' },
  } as const;
  const { text, icon, color } = details[mission.status];
  return (
    <Touchable
      label={`${content.title}, ${symptomLabel}, ${text}`}
      onPress={() => router.push(`/mission/${id}`)}
    >
      <Card style={styles.row}>
        {!isTextLarge && (
          <Illustration imageId={listImageIds(content)[0]} fallbackSize={48} style={styles.image} />
        )}
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {symptomLabel}
          </Text>
          <Text variant="label">{content.title}</Text>
          <View style={styles.detail}>
            <Icon name={icon} size={18} color={color} />
            <Text variant="captionStrong" color={color} style={styles.detailText}>
              {text}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  image: { width: '26%', aspectRatio: 4 / 3.4, maxWidth: 120, borderRadius: radius.input },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  detailText: { flexShrink: 1 },
}));
