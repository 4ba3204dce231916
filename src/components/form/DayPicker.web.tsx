import { useRef, type ReactElement } from 'react';
import { RoundButton } from '../Button';
import { CALENDAR_BUTTON, type DayPickerProps } from './dayPickerContract';

const HIDDEN = { position: 'absolute', right: 0, bottom: 0, width: 0, visibility: 'hidden' } as const;

/** The browser's own calendar. */
export function DayPicker({ day, latest, onPick }: DayPickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <RoundButton {...CALENDAR_BUTTON} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type="date"
        value={day ?? ''}
        max={latest}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={HIDDEN}
      />
    </>
  );
}
