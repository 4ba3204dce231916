import type { Day, DayRange } from '../../types/records';
import { dayFrom, daysBetween, formatDay, formatMonth, shiftDay } from '../calendar';
import { labelAt, lineHeight, textWidth } from './lettering';
import { clamp, type Band, type Frame } from './scales';
import { across, upright } from './scene';

interface Tick {
  day: Day;
  text: string;
}

const TICK_LENGTH = 4;
const LABEL_GAP = 8;
const MOST_TICKS = 12;
const STEPS_DAYS = [1, 2, 7, 14];
const STEPS_MONTHS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240, 600];

const dayTick = (day: Day): Tick => ({ day, text: formatDay(day) });
const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

/** The multiples of `step` from `first` to `last`, or none when there are too many to label. */
function multiples(first: number, last: number, step: number): number[] {
  const start = Math.ceil(first / step);
  const length = Math.floor(last / step) - start + 1;
  return length > MOST_TICKS ? [] : Array.from({ length }, (_, index) => (start + index) * step);
}

/** Ways to mark a period, from the finest to the coarsest. */
function tickChoices({ from, to }: DayRange): Tick[][] {
  const firstMonth = monthNumber(from) + (from.endsWith('-01') ? 0 : 1);
  return [
    ...STEPS_DAYS.map(step => multiples(0, daysBetween(from, to), step).map(days => dayTick(shiftDay(from, { days })))),
    ...STEPS_MONTHS.map(step =>
      multiples(firstMonth, monthNumber(to), step).map(month => {
        const day = dayFrom(Math.floor(month / 12), (month % 12) + 1, 1);
        return { day, text: step < 12 ? formatMonth(day) : day.slice(0, 4) };
      }),
    ),
    [from, to].map(dayTick),
  ];
}

export function timeAxisBand({ period, xOf, width, textSize, left, right }: Frame, top: number): Band {
  const place = ({ day, text }: Tick): Tick & { x: number; half: number } => {
    const half = textWidth(text, textSize) / 2;
    return { day, text, half, x: clamp(xOf(day), half, width - half) };
  };
  const fits = (choice: ReturnType<typeof place>[]): boolean =>
    choice.length > 1 &&
    choice.every(({ x, half }, index) => {
      const next = choice[index + 1];
      return !next || x + half + LABEL_GAP <= next.x - next.half;
    });
  const choices = tickChoices(period).map(choice => choice.map(place));
  const ticks = choices.find(fits) ?? [place(dayTick(period.from))];

  const foot = top + TICK_LENGTH;
  const d = across(top, left, right) + ticks.map(({ day }) => upright(xOf(day), top, foot)).join('');
  return {
    shapes: [{ d, stroke: 'quiet', opacity: 0.7 }],
    labels: ticks.map(({ text, x }) => labelAt(text, x, foot + 1, textSize, { anchor: 'middle' })),
    bottom: foot + 1 + lineHeight(textSize),
  };
}
