import type { Eye, Reading } from '../../types/records';
import { groupBy } from '../collections';
import { roundTo } from '../numbers';
import { bestAcuity, correctionOf, meanPressure, readingsOf } from '../readings';

/** What one visit gave for an eye. Several pressures at a visit stand as their mean. */
export interface VisitValue extends Reading {
  meanOf?: number;
}

export interface Trend {
  latest: VisitValue;
  previous?: VisitValue;
}

export const SERIES = ['acuity', 'clinic', 'home'] as const;
export type Series = (typeof SERIES)[number];

const byVisit = (readings: Reading[]): Reading[][] => [...groupBy(readings, reading => reading.visitId).values()];

function acuityTrend(readings: Reading[], eye: Eye): Trend | null {
  const visits = byVisit(readings.filter(reading => !reading.pinhole));
  // A pinhole reading stands in only for an eye that has no other.
  const latest = bestAcuity(visits.at(-1) ?? [], eye) ?? readings.at(-1);
  if (!latest) return null;
  const before = visits.at(-2) ?? [];
  const alike = before.filter(reading => correctionOf(reading) === correctionOf(latest));
  return { latest, previous: bestAcuity(alike.length ? alike : before, eye) ?? undefined };
}

function pressureAt(ofVisit: Reading[] = []): VisitValue | undefined {
  const [first] = ofVisit;
  if (!first || ofVisit.length === 1) return first;
  const iopMethod = ofVisit.every(reading => reading.iopMethod === first.iopMethod) ? first.iopMethod : null;
  return {
    ...first,
    iopMethod,
    value: roundTo(meanPressure(ofVisit, first.eye) ?? first.value, 2),
    meanOf: ofVisit.length,
  };
}

/** An eye's latest value in a series, and the one before. `readings` are one person's, oldest first. */
export function trendOf(readings: readonly Reading[], eye: Eye, series: Series): Trend | null {
  if (series === 'acuity') return acuityTrend(readingsOf(readings, eye, 'VA'), eye);
  const visits = byVisit(readingsOf(readings, eye, 'IOP').filter(reading => reading.home === (series === 'home')));
  const latest = pressureAt(visits.at(-1));
  return latest ? { latest, previous: pressureAt(visits.at(-2)) } : null;
}

/** An eye's latest acuity, and its latest pressure from the clinic or from home. As on the graph, a day ends with its home readings. */
export function latestValues(readings: readonly Reading[], eye: Eye): VisitValue[] {
  const [acuity, clinic, home] = SERIES.map(series => trendOf(readings, eye, series)?.latest);
  const pressure = home && home.date >= (clinic?.date ?? '') ? home : clinic;
  return [acuity, pressure].filter(value => !!value);
}
