import { EYE_NAMES } from '../../data/labels';
import { EYES, type Day, type Eye, type MeasurementKind, type Notation, type Reading } from '../../types/records';
import { parseAcuity } from '../acuity';
import { spellOutAcuity } from '../acuityDisplay';
import { correctionOf, perEye, readingsOf } from '../readings';
import type { GridRow, VisitValues } from './visitValues';

export interface Cell {
  kind: MeasurementKind;
  row: number;
  eye: Eye;
}

export const MAX_GRID_ROWS = 12;
const KIND_NAMES: Record<MeasurementKind, string> = { VA: 'acuity', IOP: 'IOP' };

/** The cell's Formik field. */
export const cellName = ({ kind, row, eye }: Cell): string => `${kind}.${row}.${eye}`;
export const rowLabel = ({ kind, row }: Omit<Cell, 'eye'>): string => `${KIND_NAMES[kind]}${row ? ` ${row + 1}` : ''}`;
export const cellLabel = (cell: Cell): string => `${EYE_NAMES[cell.eye]} ${rowLabel(cell)}`;

/** The next empty cell in reading order. The pad never moves on to a filled one, where a tap would overwrite it. */
export function nextCell(values: Pick<VisitValues, MeasurementKind>, from?: Cell): Cell | null {
  const cells = (['VA', 'IOP'] as const).flatMap(kind =>
    values[kind].flatMap((_, row) => EYES.map(eye => ({ kind, row, eye }))),
  );
  const after = cells.slice(cells.findIndex(cell => from && cellName(cell) === cellName(from)) + 1);
  return after.find(({ kind, row, eye }) => !values[kind][row]?.[eye]) ?? null;
}

/**
 * Changes the notation. A number that was just typed follows the new chip, since the user is saying what it means.
 * One that came from the pad or from the record keeps its meaning, by having its notation written after it.
 */
export function withNotation(values: VisitValues, notation: Notation, typedCells: ReadonlySet<string>): VisitValues {
  if (notation === values.notation) return values;
  const VA = values.VA.map((cells, row) => ({
    ...cells,
    ...perEye(eye => {
      const acuity = parseAcuity(cells[eye], values.notation);
      return acuity.ok && !typedCells.has(cellName({ kind: 'VA', row, eye }))
        ? spellOutAcuity(acuity.value)
        : cells[eye];
    }),
  }));
  return { ...values, notation, VA };
}

export const rowMethodOf = (reading: Reading): GridRow['method'] =>
  reading.kind === 'VA' ? correctionOf(reading) : reading.iopMethod;

/** What a cell shows beside it: the eye's last reading up to a day, and from that visit the one measured the same way. */
export function previousReading(
  oldestFirst: readonly Reading[],
  { eye, kind }: Cell,
  method: GridRow['method'],
  until: Day,
): Reading | undefined {
  const earlier = readingsOf(oldestFirst, eye, kind).filter(
    reading => reading.date <= until && reading.pinhole === (method === 'pinhole'),
  );
  const ofLastVisit = earlier.filter(reading => reading.visitId === earlier.at(-1)?.visitId);
  return ofLastVisit.find(reading => rowMethodOf(reading) === method) ?? ofLastVisit[0];
}
