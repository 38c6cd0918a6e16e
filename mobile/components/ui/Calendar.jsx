import { coastTime, formatDate, parseCoastTime } from '@grassline/rules/time';
import { FIRST_YEAR } from '@grassline/rules/validation';
import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { useWeekMargin } from '../../hooks/useWeekMargin.js';
import Chip from './Chip.jsx';
import IconButton from './IconButton.jsx';
import KeyGrid from './KeyGrid.jsx';
import Type from './Type.jsx';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const monthHolding = (date) => coastTime(parseCoastTime(date)).startOf('month');

const Days = ({ month, from, to, lastDate, onPick }) => (
  <View style={[styles.calendar, useWeekMargin()]}>
    <View aria-hidden style={styles.row}>
      {WEEKDAYS.map((name) => (
        <Type key={name} variant="tag" tone="muted" isCentered style={styles.weekday}>
          {name}
        </Type>
      ))}
    </View>
    <KeyGrid
      label="Day"
      columns={WEEKDAYS.length}
      skip={month.weekday % WEEKDAYS.length}
      keys={range(1, month.daysInMonth + 1).map((day) => {
        const date = month.set({ day }).toISODate();
        return {
          value: date,
          text: `${day}`,
          label: formatDate(date, 'withYear'),
          isChosen: date >= from && date <= to,
          isDisabled: date > lastDate,
        };
      })}
      onPress={onPick}
    />
  </View>
);

const Months = ({ month, lastMonth, onYear, onMonth }) => (
  <>
    <ScrollView horizontal role="radiogroup" aria-label="Year" contentContainerStyle={styles.years}>
      {range(lastMonth.year, FIRST_YEAR - 1, -1).map((year) => (
        <Chip
          key={year}
          role="radio"
          label={`${year}`}
          isSelected={year === month.year}
          onPress={() => onYear(month.set({ year }))}
        />
      ))}
    </ScrollView>
    <KeyGrid
      label="Month"
      columns={3}
      keys={range(1, 13).map((number) => {
        const value = month.set({ month: number });
        return {
          value,
          text: value.toFormat('LLL'),
          isChosen: number === month.month,
          isDisabled: value > lastMonth,
        };
      })}
      onPress={onMonth}
    />
  </>
);

/**
 * A month of days to pick from. Its title opens the years, so any past date is a few taps away.
 *
 * @param {object} props - dates are such as `2027-01-09`
 * @param {string} [props.from] - the first of the chosen days
 * @param {string} [props.to] - the last of them
 * @param {string} props.lastDate - later days cannot be picked
 * @param {(date: string) => void} props.onPick
 */
const Calendar = ({ from, to = from, lastDate, onPick }) => {
  const [month, setMonth] = useState(() => monthHolding(to ?? lastDate));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const lastMonth = monthHolding(lastDate);
  const isLast = month >= lastMonth;
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          isRepeatable
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Chip
          label={formatDate(month.toISODate(), 'month')}
          trailingIcon={isChoosingMonth ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
        />
        <IconButton
          isRepeatable
          icon="chevron-forward"
          label="Next month"
          tone={isLast ? 'rule' : 'ink'}
          disabled={isLast}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </View>
      {isChoosingMonth ? (
        <Months
          month={month}
          lastMonth={lastMonth}
          onYear={(chosen) => setMonth(chosen > lastMonth ? lastMonth : chosen)}
          onMonth={(chosen) => {
            setMonth(chosen);
            setIsChoosingMonth(false);
          }}
        />
      ) : (
        <Days month={month} from={from} to={to} lastDate={lastDate} onPick={onPick} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: { flex: 1 },
  years: { gap: SPACE.sm },
});

export default Calendar;
