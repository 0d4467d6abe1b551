import { addIndiaDays, indiaInstant, indiaWeekday, WEEKDAYS } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, space } from '../../theme';
import { Row, Stack, Text, Touchable } from '../ui';

interface Props {
  today: string;
  weeksAhead: number;
  value: string;
  onChange: (date: string) => void;
}

export function DateGrid({ today, weeksAhead, value, onChange }: Props): ReactElement {
  const format = useFormat();
  const dates = Array.from({ length: weeksAhead * 7 }, (_, day) => addIndiaDays(today, day));
  const months = [...new Set(dates.map((date) => date.slice(0, 7)))];
  return (
    <>
      {months.map((month) => {
        const days = dates.filter((date) => date.startsWith(month));
        const first = days[0] ?? today;
        return (
          <Stack key={month} gap="xs">
            <Text variant="subheading">{format.month(first)}</Text>
            <Row wrap gap="none" style={styles.grid}>
              {WEEKDAYS.map((day) => (
                <Text
                  key={day}
                  aria-hidden
                  variant="caption"
                  color="secondary"
                  align="center"
                  style={styles.cell}
                >
                  {format.weekday(day)}
                </Text>
              ))}
              {WEEKDAYS.slice(0, indiaWeekday(indiaInstant(first)) - 1).map((day) => (
                <View key={day} style={styles.cell} />
              ))}
              {days.map((date) => (
                <Touchable
                  key={date}
                  label={format.date(date)}
                  onPress={() => onChange(date)}
                  style={[
                    styles.cell,
                    styles.day,
                    date === today && styles.today,
                    date === value && styles.chosen,
                  ]}
                >
                  <Text variant="label" align="center" color={date === value ? 'onAccent' : 'text'}>
                    {Number(date.slice(8))}
                  </Text>
                </Touchable>
              ))}
            </Row>
          </Stack>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized days need a little more than the padded width of a small phone.
  grid: { marginHorizontal: -space.sm, maxWidth: '110%', rowGap: space.xs },
  cell: { width: '14.28%', minWidth: 0 },
  day: { justifyContent: 'center', borderRadius: radius.control },
  today: { backgroundColor: colors.card },
  chosen: { backgroundColor: colors.accent },
});
