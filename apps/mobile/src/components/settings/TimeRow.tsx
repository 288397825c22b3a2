import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseAndroidPicker } from '@/hooks/useCloseAndroidPicker';
import { SchemeContext } from '@/hooks/usePalette';
import { formatDate } from '@/lib/dates';

interface Props {
  /** `HH:MM` */
  time: string;
  onChange(time: string): void;
}

/** Android has a dialog of its own for choosing a time. iOS has a wheel, which needs a sheet. */
export function TimeRow({ time, onChange }: Props) {
  const scheme = use(SchemeContext);
  const [onWheel, setOnWheel] = useState<Date>();
  useCloseAndroidPicker('time');
  // A time of day is picked in UTC, so that no zone or change of clocks can move it.
  const value = new Date(`2000-01-01T${time}:00Z`);
  const shown = formatDate(value, 'time', 'UTC');

  function choose(chosen: Date) {
    setOnWheel(undefined);
    onChange(chosen.toISOString().slice(11, 16));
  }

  function open() {
    if (Platform.OS !== 'android') return setOnWheel(value);
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      timeZoneName: 'UTC',
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      {/* Without the exact-alarm permission, Android may be up to an hour late. */}
      <Row
        icon="time-outline"
        label="Time"
        detail={Platform.OS === 'android' ? `Around ${shown}` : shown}
        onPress={open}
      />
      {onWheel && (
        <Sheet
          title="Remind me at"
          footer={<Button label="Set time" onPress={() => choose(onWheel)} />}
          onClose={() => setOnWheel(undefined)}
        >
          <DateTimePicker
            mode="time"
            display="spinner"
            timeZoneName="UTC"
            themeVariant={scheme}
            value={onWheel}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setOnWheel(date)}
          />
        </Sheet>
      )}
    </>
  );
}
