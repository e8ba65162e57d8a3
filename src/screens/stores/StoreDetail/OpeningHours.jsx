import {
  addCalendarDays,
  getDayHours,
  getWeekday,
  getWeekdayIntervals,
  listSpecialDayHours,
} from '@bilberry/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text, TitledCard } from '../../../components';
import { useTheme } from '../../../theme';
import { formatCalendarDate } from '../../../utils/formatting';
import { formatIntervals } from '../formatting';
import { useStyles } from './styles';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const COLLAPSED_SPECIAL_DAY_COUNT = 4;

/** `tone`, if any, is primary or warning. */
function HoursRow({ label, hint, hours, tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const variant = tone ? 'strong' : 'body';
  return (
    <View
      accessible
      style={[styles.hoursRow, tone && { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.hoursLine}>
        <Text variant={variant} color={tone}>
          {label}
        </Text>
        <Text variant={variant} color={tone} style={styles.hours}>
          {hours}
        </Text>
      </View>
      {Boolean(hint) && (
        <Text variant="caption" color={tone}>
          {hint}
        </Text>
      )}
    </View>
  );
}

function WeekdayRow({ store, date, isToday }) {
  const { isSpecial, intervals } = getDayHours(store, date);
  const weekdayName = formatCalendarDate(date, 'weekday');
  const label = isToday ? `${weekdayName} (today)` : weekdayName;
  const hours = formatIntervals(intervals, '\n');
  if (!isSpecial)
    return <HoursRow label={label} hours={hours} tone={isToday ? 'primary' : undefined} />;

  const usualHours = formatIntervals(getWeekdayIntervals(store, getWeekday(date)), ', ');
  return (
    <HoursRow label={label} hours={hours} hint={`Usual hours: ${usualHours}`} tone="warning" />
  );
}

/** The hours of the seven days from `today`, with special days in place of the usual hours. */
export function OpeningHours({ store, today }) {
  const styles = useStyles();
  const dates = DAY_OFFSETS.map((offset) => addCalendarDays(today, offset));
  return (
    <TitledCard title="Opening hours" icon="time-outline" isFlush>
      <View style={styles.hoursTable}>
        {dates.map((date) => (
          <WeekdayRow key={date} store={store} date={date} isToday={date === today} />
        ))}
      </View>
    </TitledCard>
  );
}

export function SpecialDays({ store, today }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const days = listSpecialDayHours(store, today);
  if (days.length === 0) return null;

  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_SPECIAL_DAY_COUNT);
  return (
    <TitledCard title="Special opening days" icon="calendar-outline" isFlush>
      <View style={styles.hoursTable}>
        {visibleDays.map(({ date, intervals }) => (
          <HoursRow
            key={date}
            label={formatCalendarDate(date, 'weekdayDayMonth')}
            hours={formatIntervals(intervals, '\n')}
            tone="warning"
          />
        ))}
        {visibleDays.length < days.length && (
          <Button
            label={`Show all ${days.length} days`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </TitledCard>
  );
}
