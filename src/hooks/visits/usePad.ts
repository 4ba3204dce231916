import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Notation } from '../../types/records';
import { cellName, nextCell, withNotation, type Cell } from '../../utils/visits/grid';
import type { VisitValues } from '../../utils/visits/visitValues';

export interface Pad {
  /** The cell that the next value goes into. */
  cell: Cell | null;
  /** The keyboard stands in for the pad's keys. */
  typing: boolean;
  moveTo: (cell: Cell | null) => void;
  skip: () => void;
  hide: () => void;
  /** Makes room for the keyboard of a field outside the grid. */
  stepAside: () => void;
  setTyping: (typing: boolean) => void;
  /** A key of the pad: fills the cell and moves on. */
  press: (text: string) => void;
  clear: () => void;
  /** Notes that a cell's text came from the keyboard. */
  noteTyped: (cell: Cell) => void;
  chooseNotation: (notation: Notation) => void;
}

/** Moves through the grid of readings. */
export function usePad({ values, setValues, setFieldValue }: FormikContextType<VisitValues>, first: Cell | null): Pad {
  const [cell, moveTo] = useState(first);
  const [typing, setTyping] = useState(false);
  const [typedCells] = useState(() => new Set<string>());

  function fill(text: string): void {
    if (!cell) return;
    typedCells.delete(cellName(cell));
    void setFieldValue(cellName(cell), text);
  }

  function leaveFor(next: Cell | null): void {
    // A tapped cell would otherwise keep its focus, and two cells would look active.
    if (!typing || !next) Keyboard.dismiss();
    moveTo(next);
  }
  const skip = (): void => leaveFor(cell && nextCell(values, cell));

  return {
    cell,
    typing,
    moveTo,
    skip,
    hide: () => leaveFor(null),
    stepAside: () => moveTo(null),
    setTyping(wanted) {
      Keyboard.dismiss();
      setTyping(wanted);
    },
    press(text) {
      fill(text);
      skip();
    },
    clear: () => fill(''),
    noteTyped: typed => void typedCells.add(cellName(typed)),
    chooseNotation: notation => void setValues(withNotation(values, notation, typedCells)),
  };
}
