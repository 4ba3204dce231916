import type { ClockTime, Day } from '../types/records';
import { dayFrom, dayOf, formatDay, isDay, MONTHS, shiftDay, timeFrom } from './calendar';
import { plainTyping } from './numbers';
import { accept, refuse, type Parsed } from './parsed';

export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** What reading a typed date depends on. */
export interface Calendar {
  today: Day;
  order: DateOrder;
}

/** A record's date lies between the birth and today. Leave either out where it does not apply. */
export interface DayBounds {
  dob?: Day;
  today?: Day;
}

export const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;
const NOT_A_DATE = 'Type the day, month and year, such as 3 Apr 2024';

/** The order in which a locale writes dates in numbers; the device's locale unless one is given. */
export function dateOrderOf(locale?: string): DateOrder {
  const options = { year: 'numeric', month: 'numeric', day: 'numeric', calendar: 'gregory' } as const;
  const sample = plainTyping(new Intl.DateTimeFormat(locale, options).format(new Date(2033, 10, 25, 12)));
  // The year is not looked for, since a phone may still count it in its own era, as Thai ones do.
  const [first] = sample.match(/\d+/) ?? [];
  if (!first || first === '25') return 'DMY';
  return first === '11' ? 'MDY' : 'YMD';
}

let deviceOrder: DateOrder | undefined;

export const deviceCalendar = (now = new Date()): Calendar => ({
  today: dayOf(now),
  order: (deviceOrder ??= dateOrderOf()),
});

function assemble(year: string, month: number, day: number): Parsed<Day> {
  if (year.length !== 4) return refuse('Type the year with four digits, such as 2024');
  if (Number(year) < EARLIEST_YEAR || Number(year) > LATEST_YEAR) return refuse(`Check the year: ${year}`);
  const monthName = MONTHS[month - 1];
  if (!monthName) return refuse(`There is no month ${month}. Try the month's name, as in 3 Apr 2024`);
  const date = dayFrom(Number(year), month, day);
  return isDay(date) ? accept(date) : refuse(`There is no ${day} ${monthName} ${year}`);
}

/** Reads ISO, a date with a month's name, or numbers in the locale's order. */
export function parseDay(text: string, { today, order }: Calendar): Parsed<Day> {
  const plain = plainTyping(text);
  if (plain === 'today') return accept(today);
  if (plain === 'yesterday') return accept(shiftDay(today, { days: -1 }));

  const bare = plain
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1 ');
  if (/[^\p{L}\d ,./'’-]/u.test(bare)) return refuse(NOT_A_DATE);
  const [word, ...otherWords] = bare.match(/\p{L}+/gu) ?? [];
  const numbers: string[] = bare.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  if (word) {
    if (word.length < 3 || otherWords.length || numbers.length !== 2) return refuse(NOT_A_DATE);
    const month = MONTHS.findIndex(name => name.toLowerCase().startsWith(word)) + 1;
    if (!month) return refuse('Type the month as a number, or its English name, such as Apr');
    return first.length === 4 ? assemble(first, month, Number(second)) : assemble(second, month, Number(first));
  }
  if (numbers.length !== 3) return refuse(NOT_A_DATE);
  if (order === 'YMD' && third.length === 4) return refuse('Type the year first, or name the month: 3 Apr 2024');
  if (order === 'YMD' || first.length === 4) return assemble(first, Number(second), Number(third));
  const [day, month] = order === 'DMY' ? [first, second] : [second, first];
  return assemble(third, Number(month), Number(day));
}

/** `what` names the date in the message, as in "Visit date". */
export function checkDay(day: Day, what: string, { dob, today }: DayBounds): Parsed<Day> {
  if (!isDay(day)) return refuse(`${what} is not a calendar date`);
  if (today && day > today) return refuse(`${what} cannot be in the future`);
  if (dob && day < dob) return refuse(`${what} cannot be before the date of birth (${formatDay(dob)})`);
  return accept(day);
}

/** Reads "14:30", "14.30", "1430", "14h30" or "2:30 pm". */
export function parseTime(text: string): Parsed<ClockTime> {
  const [, hour, minute = '0', half] =
    plainTyping(text).match(/^(\d{1,2}) ?[:.,h]? ?(\d\d)? ?(?:([ap])\.? ?m?\.?)?$/) ?? [];
  const hours = Number(hour);
  const validHours = half ? hours >= 1 && hours <= 12 : hours <= 23;
  if (!validHours || Number(minute) > 59) return refuse('Type a time such as 14:30 or 2:30 pm');
  return accept(timeFrom(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours, Number(minute)));
}
