import { formatDate } from '@calendula/common';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Children, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { useHour, useToday } from '../../hooks/useToday';
import { NextEventCard } from '../calendar/NextEventCard';
import { ReminderOffer } from '../calendar/ReminderOffer';
import { MissedCallNotice } from '../call/MissedCallNotice';
import { ConditionTile } from '../condition/ConditionTile';
import { MissionTile } from '../guidance/MissionTile';
import { PasskeyOffer } from '../passkey/PasskeyOffer';
import { AlertNotice } from '../record/AlertNotice';
import { RecordTile } from '../record/RecordTile';
import { PatternNote } from '../report/PatternNote';
import { SurveyTile } from '../survey/SurveyTile';
import { SyncNotice } from '../sync/SyncNotice';
import { UnsentReminderOffer } from '../sync/UnsentReminderOffer';
import { IconButton, Screen, TabHeader } from '../ui';
import { CycleHero } from './CycleHero';
import { DeviceBanner } from './DeviceBanner';

function getDayPeriod(hour: number) {
  if (hour >= 5 && hour < 12) return 'morning';
  if (hour >= 12 && hour < 18) return 'afternoon';
  return hour >= 18 ? 'evening' : 'night';
}

export function TodayScreen() {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const today = useToday();
  const hour = useHour();
  const queryClient = useQueryClient();
  const header = (
    <TabHeader
      subtitle={formatDate(today, 'weekdayDayMonth')}
      title={t(`greeting.${getDayPeriod(hour)}`)}
      action={
        <IconButton
          label={t('settings')}
          icon="cog-outline"
          isOutlined
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
  return (
    <View style={styles.fill}>
      <Screen isTab header={header} onRefresh={() => queryClient.invalidateQueries()}>
        <AlertNotice />
        <SyncNotice />
        <UnsentReminderOffer />
        <MissedCallNotice />
        <CycleHero />
        <TileRow>
          <RecordTile />
          <MissionTile />
        </TileRow>
        <TileRow>
          <ConditionTile />
          <SurveyTile />
        </TileRow>
        <NextEventCard />
        <PatternNote />
        <ReminderOffer />
        <PasskeyOffer />
      </Screen>
      <DeviceBanner />
    </View>
  );
}

function TileRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isRow = !useIsTextLarge();
  return (
    <View style={[styles.tiles, isRow && styles.row]}>
      {Children.map(children, (tile) => (
        <View style={isRow && styles.fill}>{tile}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
}));
