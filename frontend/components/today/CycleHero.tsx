import { formatDate, getCycleDay, listDates, shiftDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useCycles } from '../../services/calendar/cycles';
import { useDiary } from '../../services/record/queries';
import { HeroCard, Icon, Skeleton, Text, Touchable } from '../ui';
import { CycleFlower, type PetalState } from './CycleFlower';

const HERO_HEIGHT = 132;
/** Outside a cycle, the flower shows the last two weeks. */
const DAY_COUNT_WITHOUT_CYCLE = 14;

export function CycleHero() {
  const { t } = useTranslation('today');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const today = useToday();
  const cycleLabel = useCycleLabel(today);
  const { data: cycles, isPending } = useCycles();
  const { entries } = useDiary();
  if (isPending) return <Skeleton heights={[HERO_HEIGHT]} />;

  const position = getCycleDay(cycles ?? [], today);
  const dates = position
    ? listDates(position.cycle.startDate, position.cycle.lengthDays)
    : listDates(shiftDate(today, 1 - DAY_COUNT_WITHOUT_CYCLE), DAY_COUNT_WITHOUT_CYCLE);
  const petals = dates.map((date): PetalState => {
    if (entries.has(date)) return 'recorded';
    return date === today ? 'today' : 'empty';
  });
  const nextCycle = cycles?.find(({ startDate }) => startDate > today);
  const hasStarted = cycles?.some(({ startDate }) => startDate <= today);
  const getTitle = () => {
    if (!cycles) return t('hero.unknown');
    if (!hasStarted) return t('hero.beforeTreatment');
    return cycleLabel ?? t(nextCycle ? 'hero.betweenCycles' : 'hero.afterCycles');
  };
  const recordedCount = dates.filter((date) => entries.has(date)).length;
  const getSummary = () => {
    if (!cycles) return t('hero.loadFailed');
    if (recordedCount === 0) return t('hero.firstRecord');
    return position ? t('hero.recorded', { count: recordedCount }) : t('hero.keepRecording');
  };
  const sentences = [
    getSummary(),
    nextCycle &&
      t(hasStarted ? 'hero.nextCycle' : 'hero.firstCycle', {
        date: formatDate(nextCycle.startDate, 'dayMonth'),
      }),
  ];
  const message = sentences.filter(Boolean).join(' ');

  return (
    <Touchable
      label={`${getTitle()}. ${message} ${t('hero.openDiary')}`}
      onPress={() => router.push('/diary')}
    >
      <HeroCard style={styles.hero}>
        {!isTextLarge && <CycleFlower petals={petals} day={position?.day} />}
        <View style={styles.texts}>
          <Text variant="heading" color="onHero">
            {getTitle()}
          </Text>
          <Text variant="caption" color="onHero">
            {message}
          </Text>
          <View style={styles.link}>
            <Text variant="captionStrong" color="onHero">
              {t('hero.openDiary')}
            </Text>
            <Icon name="chevron-right" size={18} color="onHero" />
          </View>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: {
    minHeight: HERO_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center' },
}));
