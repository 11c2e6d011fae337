import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { CalendarDays } from '../../utils/calendar';
import { Button, EmptyState } from '../ui';
import { DayItems } from './DayItems';

interface Props {
  days: CalendarDays;
  hasEvents: boolean;
  /** Scrolls with the list. */
  header: ReactNode;
  onAdd: () => void;
  onRefresh: () => Promise<unknown>;
}

/** The days that have something on them: upcoming ones in order, or earlier ones newest first. */
export function ListView({ days, hasEvents, header, onAdd, onRefresh }: Props) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const today = useToday();
  const [isPastShown, setIsPastShown] = useState(false);
  const refreshProps = usePullToRefresh(onRefresh);
  const sortedDays = [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  const pastDays = sortedDays.filter(({ date }) => date < today).reverse();
  const upcomingDays = sortedDays.filter(({ date }) => date >= today);
  const emptyName = hasEvents ? 'nothingUpcoming' : 'empty';
  return (
    <FlatList
      tabIndex={0}
      data={isPastShown ? pastDays : upcomingDays}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayItems day={item} />}
      {...refreshProps}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {pastDays.length > 0 && (
            <Button
              label={t(isPastShown ? 'list.showUpcoming' : 'list.showPast')}
              icon={isPastShown ? 'calendar-arrow-right' : 'history'}
              variant="plain"
              onPress={() => setIsPastShown(!isPastShown)}
            />
          )}
          {!isPastShown && (!hasEvents || upcomingDays.length === 0) && (
            <EmptyState
              icon="calendar-heart"
              title={t(`${emptyName}.title`)}
              message={t('empty.message')}
            >
              <Button label={t(`${emptyName}.action`)} icon="plus" onPress={onAdd} />
            </EmptyState>
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
  header: { gap: spacing.sm },
}));
