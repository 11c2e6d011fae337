import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useReadings } from '../../services/condition/queries';
import type { ListedReading } from '../../utils/readings';
import { ContactSheet } from '../help/ContactList';
import { Button, Card, Heading, Icon, Notice, Skeleton, Text } from '../ui';
import { useConditionLabels } from './useConditionLabels';

export function LatestReading() {
  const { t } = useTranslation(['condition', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const { data: readings, error, refetch } = useReadings();
  const [areContactsOpen, setAreContactsOpen] = useState(false);

  if (!readings && !error) return <Skeleton heights={[164]} />;
  if (!readings) {
    return (
      <Card>
        <Heading>{t('pressure.title')}</Heading>
        <Notice tone="accent" message={getErrorMessage(error)} />
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          onPress={() => void refetch()}
        />
      </Card>
    );
  }
  const [latest] = readings;
  return (
    <>
      <View style={styles.hero}>
        <LinearGradient
          colors={[colors.heroStart, colors.heroEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
        <View style={styles.row}>
          <Heading variant="captionStrong" color="onHero" style={styles.fill}>
            {t(latest ? 'pressure.latest' : 'pressure.title')}
          </Heading>
          <Svg aria-hidden width={64} height={26} viewBox="0 0 64 26">
            <Path
              d="M2 15h15l5-7 7 16 7-22 6 13h20"
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        {latest ? (
          <ReadingSummary reading={latest} />
        ) : (
          <>
            <Text variant="title" color="onHero">
              {t('pressure.emptyTitle')}
            </Text>
            <Text color="onHero">{t('pressure.emptyMessage')}</Text>
          </>
        )}
      </View>
      {latest?.isUrgent && latest.date === today && (
        <Notice
          tone="danger"
          icon="phone-alert"
          title={t('pressure.urgentTitle')}
          message={t('pressure.urgentMessage')}
          onPress={() => setAreContactsOpen(true)}
        />
      )}
      {readings.some((reading) => reading.isWaiting) && (
        <Notice tone="accent" message={t('common:waitingToSync')} />
      )}
      <ContactSheet isVisible={areContactsOpen} onClose={() => setAreContactsOpen(false)} />
    </>
  );
}

function ReadingSummary({ reading }: { reading: ListedReading }) {
  const { t } = useTranslation('condition');
  const styles = useStyles();
  const { formatMoment, formatPressure, speakPressure, formatPulse } = useConditionLabels();
  const details = [formatMoment(reading.measuredAt), t(`pressure.source.${reading.source}`)];
  if (reading.timeQuality !== 'exact')
    details.push(t(`pressure.timeQuality.${reading.timeQuality}`));
  return (
    <>
      <View accessible role="group" aria-label={speakPressure(reading)} style={styles.value}>
        <Text variant="display" color="onHero" maxFontSizeMultiplier={1.5}>
          {formatPressure(reading)}
        </Text>
        <Text color="onHero">{t('pressure.unit')}</Text>
      </View>
      <View style={styles.row}>
        <Icon name="heart" size={20} color="accent" />
        <Text variant="label" color="onHero" style={styles.fill}>
          {formatPulse(reading.pulse)}
        </Text>
      </View>
      <Text variant="caption" color="onHero">
        {details.join(' · ')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  hero: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg + spacing.xs,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.heroEnd,
  },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  fill: { flex: 1 },
}));
