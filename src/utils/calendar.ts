import { add } from 'date-fns/add';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInYears } from 'date-fns/differenceInYears';
import type { ClockTime, Day, DayRange } from '../types/records';
import { counted } from './text';

export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const DAY_MS = 86_400_000;

export interface Span {
  years?: number;
  months?: number;
  weeks?: number;
  days?: number;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const dayFrom = (year: number, month: number, day: number): Day =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;
export const timeFrom = (hours: number, minutes: number): ClockTime => `${twoDigits(hours)}:${twoDigits(minutes)}`;

/** The device's local day at an instant. */
export const dayOf = (instant: Date): Day => dayFrom(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
export const timeOf = (instant: Date): ClockTime => timeFrom(instant.getHours(), instant.getMinutes());

/** Local noon, which no daylight-saving change moves to another day. */
export const noonOf = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);

/** Days since 1970, the same in every time zone. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
export const shiftDay = (day: Day, span: Span): Day => dayOf(add(noonOf(day), span));
export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export function isDay(text: string): boolean {
  const instant = /^\d{4}-(?:0[1-9]|1[0-2])-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(instant) && new Date(instant).getUTCDate() === Number(text.slice(8));
}

/** "Apr 2024". */
export const formatMonth = (day: Day): string =>
  `${MONTHS[Number(day.slice(5, 7)) - 1]?.slice(0, 3)} ${day.slice(0, 4)}`;
/** "3 Apr 2024". */
export const formatDay = (day: Day): string => `${Number(day.slice(8, 10))} ${formatMonth(day)}`;
export const formatRange = ({ from, to }: DayRange): string => `${formatDay(from)} to ${formatDay(to)}`;

export const ageInYears = (dob: Day, today: Day): number => differenceInYears(noonOf(today), noonOf(dob));

/** In months under two, and in days under a month. */
export function formatAge(dob: Day, today: Day): string {
  const years = ageInYears(dob, today);
  if (years >= 2) return counted(years, 'year');
  const months = differenceInMonths(noonOf(today), noonOf(dob));
  return months > 0 ? counted(months, 'month') : counted(Math.max(0, daysBetween(dob, today)), 'day');
}

/** The time between two days, in the unit that clinics use for it: "5 days", "6 weeks", "8 months", "3 years". */
export function formatGap(from: Day, to: Day, mostWeeks = 16): string {
  const days = daysBetween(from, to);
  if (days < 14) return counted(days, 'day');
  return days <= mostWeeks * 7 ? counted(Math.round(days / 7), 'week') : formatAge(from, to);
}

/** "today", "6 weeks ago" or "in 3 days". */
export function formatFromToday(day: Day, today: Day): string {
  if (day === today) return 'today';
  return day < today ? `${formatGap(day, today)} ago` : `in ${formatGap(today, day)}`;
}
