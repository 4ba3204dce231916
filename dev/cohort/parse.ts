import { parse } from 'papaparse';
import type { Eye, Sex } from '../../src/types/records';
import { parseAcuity, type Acuity } from '../../src/utils/acuity';
import { parseNumber } from '../../src/utils/numbers';
import { accept, Refusal, refuse, type Parsed } from '../../src/utils/parsed';
import { parsePressure } from '../../src/utils/pressure';
import { fold, tidy } from '../../src/utils/text';

/** One eye on one day. `day` counts from the patient's baseline. */
export interface CohortRow {
  patient: string;
  sex: Sex;
  age: number;
  diagnosis: string;
  eye: Eye;
  day: number;
  acuity: Acuity | null;
  iop: number | null;
  injection: boolean;
}

const COLUMNS = ['patient', 'sex', 'age', 'diagnosis', 'eye', 'day', 'letters', 'iop', 'injection'] as const;
type Column = (typeof COLUMNS)[number];

const MAX_AGE_YEARS = 120;
const MAX_FOLLOW_UP_DAYS = 36_500;

const oneOf =
  <T>(wanted: string, spellings: [T, RegExp][]) =>
  (text: string): Parsed<T> => {
    const match = spellings.find(([, pattern]) => pattern.test(fold(text)));
    return match ? accept(match[0]) : refuse(`Use ${wanted}`);
  };
const readEye = oneOf<Eye>('OD or OS', [
  ['OD', /^(od|re?|right)$/],
  ['OS', /^(os|le?|left)$/],
]);
const readSex = oneOf<Sex>('F, M, other or a blank', [
  ['F', /^(f|female)$/],
  ['M', /^(m|male)$/],
  ['other', /^other$/],
  ['unknown', /^(unknown)?$/],
]);
const readFlag = oneOf('1 or 0', [
  [true, /^(1([.,]0+)?|yes|true)$/],
  [false, /^(0([.,]0+)?|no|false)?$/],
]);

const wholeUpTo =
  (most: number) =>
  (text: string): Parsed<number> => {
    if (/[.,]\d{3}$/.test(text)) return refuse('This could be thousands or a decimal. Leave out the separator');
    const number = parseNumber(text.replace(/ /g, ''));
    const valid = number !== null && Number.isInteger(number) && number >= 0 && number <= most;
    return valid ? accept(number) : refuse(`Use a whole number from 0 to ${most}`);
  };

function readRow(textOf: (column: Column) => string, line: number): CohortRow {
  function read<T>(column: Column, parseCell: (text: string) => Parsed<T>): T {
    const parsed = parseCell(textOf(column));
    if (!parsed.ok) throw new Refusal(`Line ${line}, ${column} "${textOf(column)}": ${parsed.reason}`);
    return parsed.value;
  }
  return {
    patient: read('patient', text => (text ? accept(text) : refuse('Every row needs one'))),
    sex: read('sex', readSex),
    age: read('age', wholeUpTo(MAX_AGE_YEARS)),
    diagnosis: textOf('diagnosis'),
    eye: read('eye', readEye),
    day: read('day', wholeUpTo(MAX_FOLLOW_UP_DAYS)),
    acuity: textOf('letters') ? read('letters', text => parseAcuity(text, 'letters')) : null,
    iop: textOf('iop') ? read('iop', parsePressure) : null,
    injection: read('injection', readFlag),
  };
}

/** Reads a cohort file with the app's own parsers. The first bad cell stops it, by line and column. */
export function parseCohort(csv: string): CohortRow[] {
  const lines = csv.split(/\r\n?|\n/);
  const headerAt = lines.findIndex(line => COLUMNS.every(column => fold(line).includes(column)));
  if (headerAt < 0) throw new Refusal(`No header row with the columns ${COLUMNS.join(', ')}`);
  const { delimiter } = parse(lines[headerAt] ?? '').meta;
  const [header = [], ...rows] = parse<string[]>(lines.slice(headerAt).join('\n'), { delimiter }).data;
  const names = header.map(fold);
  const unclear = COLUMNS.find(column => names.filter(name => name === column).length !== 1);
  if (unclear) throw new Refusal(`The header needs exactly one column named "${unclear}"`);
  const cellsNeeded = Math.max(...COLUMNS.map(column => names.indexOf(column))) + 1;

  return rows.flatMap((cells, index) => {
    const line = headerAt + index + 2;
    if (!cells.join('').trim()) return [];
    if (cells.slice(names.length).join('').trim()) throw new Refusal(`Line ${line} has more cells than the header`);
    // A lost separator would move every later value into the wrong column.
    if (cells.length < cellsNeeded) throw new Refusal(`Line ${line} has fewer cells than the header`);
    return readRow(column => tidy(cells[names.indexOf(column)] ?? '').replace(/^(n\/?a|nan|null|-)$/i, ''), line);
  });
}
