import type { ReactElement } from 'react';
import { formatDay, formatFromToday } from '../../utils/calendar';
import { deviceCalendar, parseDay, type DateOrder } from '../../utils/dateEntry';
import { dotted } from '../../utils/text';
import { DayPicker } from './DayPicker';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

const PATTERNS: Record<DateOrder, string> = { DMY: 'DD/MM/YYYY', MDY: 'MM/DD/YYYY', YMD: 'YYYY/MM/DD' };

/** A date that can be typed or picked. The form holds the text, and the hint says what was understood. */
export function DateField({ future, ...rest }: TextFieldProps & { future?: boolean }): ReactElement {
  const { value, setValue } = useFormField<string>(rest.name);
  const calendar = deviceCalendar();
  const day = parseDay(value, calendar);
  return (
    <TextField
      placeholder={PATTERNS[calendar.order]}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      hint={
        day.ok
          ? dotted(formatDay(day.value), formatFromToday(day.value, calendar.today))
          : 'In numbers, or with the name of the month'
      }
      after={
        <DayPicker
          title={rest.label}
          day={day.ok ? day.value : null}
          latest={future ? undefined : calendar.today}
          onPick={picked => setValue(formatDay(picked))}
        />
      }
      {...rest}
    />
  );
}
