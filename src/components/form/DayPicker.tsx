import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { usePalette } from '../../theme/themed';
import { dayFrom, dayOf, noonOf } from '../../utils/calendar';
import { EARLIEST_YEAR } from '../../utils/dateEntry';
import { Button, RoundButton } from '../Button';
import { Sheet } from '../Sheet';
import { CALENDAR_BUTTON, type DayPickerProps } from './dayPickerContract';

/** The phone's own calendar: a system dialog on Android, and on iOS a view that needs a sheet around it. */
export function DayPicker({ title, day, latest, onPick }: DayPickerProps): ReactElement {
  const { accentText } = usePalette();
  const [shown, setShown] = useState<Date | null>(null);
  // Given only a latest day, Android moves any day before 1970 to 1 January 1970.
  const bounds = {
    minimumDate: noonOf(dayFrom(EARLIEST_YEAR, 1, 1)),
    maximumDate: latest ? noonOf(latest) : undefined,
  };

  function pick(date: Date): void {
    setShown(null);
    onPick(dayOf(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const value = noonOf(day ?? dayOf(new Date()));
    if (Platform.OS !== 'android') return setShown(value);
    DateTimePickerAndroid.open({ value, ...bounds, onValueChange: (_event, date) => pick(date) });
  }

  return (
    <>
      <RoundButton {...CALENDAR_BUTTON} onPress={open} />
      {shown && (
        <Sheet title={title} onClose={() => setShown(null)}>
          <DateTimePicker
            display="inline"
            value={shown}
            {...bounds}
            accentColor={accentText}
            onValueChange={(_event, date) => setShown(date)}
          />
          <Button label="Use this date" onPress={() => pick(shown)} />
        </Sheet>
      )}
    </>
  );
}
