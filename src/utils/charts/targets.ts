import { EYES, type Day, type DayRange, type Eye, type Target } from '../../types/records';
import { eyeLine } from './marks';
import type { Frame, ValueScale } from './scales';
import { across, type Shape } from './scene';

/** A target, and the day on which the next one for that eye took over. */
export interface TargetSpell extends Target {
  until: Day | null;
}

/** The targets that held at some time in the period. They come oldest first. */
export const targetsDuring = (targets: readonly Target[], { from, to }: DayRange): TargetSpell[] =>
  EYES.flatMap(eye =>
    targets
      .filter(target => target.eye === eye && target.date <= to)
      .map((target, index, ofEye) => ({ ...target, until: ofEye[index + 1]?.date ?? null }))
      .filter(({ date, until }) => !until || (until > from && until > date)),
  );

export const latestTargets = (targets: readonly Target[]): Target[] =>
  EYES.flatMap(eye => targets.filter(target => target.eye === eye).slice(-1));

/** Broad and pale, so that it is never taken for a run of equal readings. */
export const targetLine = (d: string, eye: Eye): Shape => ({ ...eyeLine(d, eye, 3.5), opacity: 0.4 });

export const targetShapes = (spells: readonly TargetSpell[], frame: Frame, yOf: ValueScale): Shape[] =>
  spells.map(({ eye, value, date, until }) => {
    const left = date < frame.period.from ? frame.left : frame.xOf(date);
    return targetLine(across(yOf(value), left, until ? frame.xOf(until) : frame.right), eye);
  });
