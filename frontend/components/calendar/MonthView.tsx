import type { IsoDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import type { CalendarDays } from '../../utils/calendar';
import { Button, Card, Heading, Text } from '../ui';
import { DayItems } from './DayItems';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';

interface Props {
  days: CalendarDays;
  hasEvents: boolean;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onAdd: () => void;
}

export function MonthView({ days, hasEvents, selectedDate, onSelect, onAdd }: Props) {
  const { t } = useTranslation('calendar');
  const day = days.get(selectedDate) ?? { date: selectedDate, events: [] };
  return (
    <>
      <MonthGrid days={days} selectedDate={selectedDate} onSelect={onSelect} />
      <Legend hasHardDays={[...days.values()].some(({ hardDay }) => hardDay)} />
      <DayItems day={day} />
      {hasEvents && day.events.length === 0 && (
        <Text color="textSecondary">{t('day.nothingPlanned')}</Text>
      )}
      {hasEvents ? (
        <Button label={t('day.add')} icon="plus" variant="secondary" onPress={onAdd} />
      ) : (
        <Card>
          <Heading isCentered>{t('empty.title')}</Heading>
          <Button label={t('empty.action')} icon="plus" onPress={onAdd} />
        </Card>
      )}
    </>
  );
}
