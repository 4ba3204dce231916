/** Strokes are stored on a square of this many units, whatever the size of the screen. */
export const SHEET_UNITS = 1000;

export const MAX_STROKES = 2000;
/** In one drawing: about half an hour with the pen moving. */
export const MAX_POINTS = 100_000;
