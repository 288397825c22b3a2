import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { use } from 'react';
import { Platform } from 'react-native';

import { SchemeContext, usePalette } from '@/hooks/usePalette';
import { formatDate, localDay } from '@/lib/dates';

import { Row, RowGroup } from './Rows';

/** Days are `YYYY-MM-DD`. In a browser, `onChange` also gets '' and days out of range. */
export interface DayFieldProps {
  label: string;
  value: string;
  min: string;
  max: string;
  onChange(day: string): void;
}

// Hermes keeps the old time zone after a flight, and noon stays on its day through most such errors.
const noonOf = (day: string) => parseISO(`${day}T12:00`);

/** Android has a dialog of its own for choosing a day. iOS shows a calendar in place. */
export function DayField({ label, value, min, max, onChange }: DayFieldProps) {
  const scheme = use(SchemeContext);
  const palette = usePalette();
  const picker = {
    mode: 'date',
    value: noonOf(value),
    minimumDate: noonOf(min),
    maximumDate: noonOf(max),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  } as const;

  return Platform.OS === 'android' ? (
    <RowGroup>
      <Row
        icon="calendar-outline"
        label={label}
        detail={formatDate(value, 'fullDate')}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    </RowGroup>
  ) : (
    <DateTimePicker
      {...picker}
      aria-label={label}
      display="inline"
      themeVariant={scheme}
      accentColor={palette.action}
      style={{ alignSelf: 'center' }}
    />
  );
}
