import { CORRECTION_NAMES, TONOMETER_NAMES } from '../data/labels';
import type { Correction, Eye, Measurement, MeasurementKind, PerEye } from '../types/records';
import type { AcuityUnit } from '../types/settings';
import { formatAcuity } from './acuityDisplay';
import { mean } from './numbers';
import { describePressure } from './pressure';

export const perEye = <T>(make: (eye: Eye) => T): PerEye<T> => ({ OD: make('OD'), OS: make('OS') });

export const readingsOf = <T extends Measurement>(all: readonly T[], eye: Eye, kind: MeasurementKind): T[] =>
  all.filter(reading => reading.eye === eye && reading.kind === kind);

export function correctionOf({ corrected, pinhole }: Pick<Measurement, 'corrected' | 'pinhole'>): Correction {
  if (pinhole) return 'pinhole';
  return corrected ? 'corrected' : 'unaided';
}

/**
 * The acuity that stands for an eye at one visit, on graphs, in audits and in queries:
 * the best that was not through a pinhole, and of equals the corrected one.
 */
export function bestAcuity<T extends Measurement>(ofOneVisit: readonly T[], eye: Eye): T | null {
  const candidates = readingsOf(ofOneVisit, eye, 'VA').filter(reading => !reading.pinhole);
  return candidates.sort((a, b) => a.value - b.value || Number(b.corrected) - Number(a.corrected))[0] ?? null;
}

export const meanPressure = (ofOneVisit: readonly Measurement[], eye: Eye): number | null =>
  mean(readingsOf(ofOneVisit, eye, 'IOP').map(reading => reading.value));

/** "6/12" or "24 mmHg". */
export const formatMeasurement = (reading: Measurement, unit: AcuityUnit): string =>
  reading.kind === 'VA' ? formatAcuity(reading, unit) : describePressure(reading.value);

/** How it was measured: "Unaided" or "GAT". Empty when the tonometer was not recorded. */
export function methodOf(reading: Measurement): string {
  if (reading.kind === 'VA') return CORRECTION_NAMES[correctionOf(reading)];
  return reading.iopMethod ? TONOMETER_NAMES[reading.iopMethod] : '';
}
