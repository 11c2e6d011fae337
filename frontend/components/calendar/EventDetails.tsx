import { formatDate, parseIso, toIsoDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnrolment } from '../../context/AccountContext';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { createStyles } from '../../hooks/useTheme';
import type { CalendarEvent } from '../../utils/calendar';
import { Card, Heading, Icon, IconCircle, Notice, Text, type IconName } from '../ui';
import { MARKS } from './marks';
import { usePeriodLabel } from './usePeriodLabel';

export function EventDetails({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const { timeZone: siteZone } = useEnrolment().site;
  const periodLabel = usePeriodLabel(event);
  const cycleLabel = useCycleLabel(toIsoDate(parseIso(event.start)));
  const isPersonal = event.type === 'personal';
  const siteTime = formatDate(event.start, 'dateTime', siteZone);
  const isInOtherZone = !isPersonal && siteTime !== formatDate(event.start, 'dateTime');
  return (
    <>
      <View style={styles.summary}>
        <IconCircle name={MARKS[event.type].icon} tone={MARKS[event.type].tone} size={72} />
        <Heading variant="title" isCentered style={styles.title}>
          {event.title}
        </Heading>
      </View>
      <Card style={styles.facts}>
        <Fact
          icon="calendar-outline"
          text={formatDate(event.start, 'weekdayDayMonth')}
          caption={cycleLabel}
        />
        <Fact
          icon="clock-outline"
          text={periodLabel}
          caption={isInOtherZone ? t('event.siteTime', { time: siteTime }) : undefined}
        />
        {!!event.note && <Fact icon="text" text={event.note} />}
      </Card>
      {event.isWaiting && (
        <Notice
          tone="accent"
          title={`${t('common:waitingToSync')}.`}
          message={t('event.waiting')}
        />
      )}
      <Notice
        icon={isPersonal ? 'lock-outline' : undefined}
        message={t(isPersonal ? 'event.private' : 'event.readOnly')}
      />
    </>
  );
}

function Fact({ icon, text, caption }: { icon: IconName; text: string; caption?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="primary" />
      <View style={styles.factTexts}>
        <Text>{text}</Text>
        {!!caption && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  title: { alignSelf: 'stretch' },
  facts: { gap: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factTexts: { flex: 1 },
}));
