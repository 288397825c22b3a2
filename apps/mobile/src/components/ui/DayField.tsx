import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use } from 'react';
import { Platform } from 'react-native';

import { useCloseAndroidPicker } from '@/hooks/useCloseAndroidPicker';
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

/** A moment that falls on `day` in the phone's present zone, which is the one the picker uses. */
function momentOn(day: string): Date {
  const noon = new Date(`${day}T12:00:00Z`);
  // Noon in UTC is already the next day in zones that are twelve hours or more ahead.
  return localDay(noon) === day ? noon : new Date(`${day}T00:00:00Z`);
}

/** Android has a dialog of its own for choosing a day. iOS shows a calendar in place. */
export function DayField({ label, value, min, max, onChange }: DayFieldProps) {
  const scheme = use(SchemeContext);
  const palette = usePalette();
  useCloseAndroidPicker('date');
  const picker = {
    mode: 'date',
    value: momentOn(value),
    minimumDate: momentOn(min),
    maximumDate: momentOn(max),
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
