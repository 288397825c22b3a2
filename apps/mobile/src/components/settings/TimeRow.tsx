import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { use, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { SchemeContext } from '@/hooks/usePalette';
import { formatTime } from '@/lib/dates';

interface Props {
  /** `HH:MM` */
  time: string;
  onChange(time: string): void;
}

/** Android has a dialog of its own for choosing a time. iOS has a wheel, which needs a sheet. */
export function TimeRow({ time, onChange }: Props) {
  const scheme = use(SchemeContext);
  const [onWheel, setOnWheel] = useState<Date>();
  // On a day when no country changes its clocks, every time exists. Zones change over the years.
  const value = parseISO(`${new Date().getFullYear()}-01-10T${time}`);

  function choose(chosen: Date) {
    setOnWheel(undefined);
    onChange(lightFormat(chosen, 'HH:mm'));
  }

  function open() {
    if (Platform.OS !== 'android') return setOnWheel(value);
    DateTimePickerAndroid.open({ mode: 'time', value, onValueChange: (_, date) => choose(date) });
  }

  return (
    <>
      <Row icon="time-outline" label="Time" detail={formatTime(value)} onPress={open} />
      {onWheel && (
        <Sheet
          title="Remind me at"
          footer={<Button label="Set time" onPress={() => choose(onWheel)} />}
          onClose={() => setOnWheel(undefined)}
        >
          <DateTimePicker
            mode="time"
            display="spinner"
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
