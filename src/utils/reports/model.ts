import type { Drawing, Eye } from '../../types/records';
import type { ChartSpec } from '../charts/chart';

// A report as plain data. The preview and the printed page are both drawn from it, so they cannot disagree.
// Every string is text: the renderers escape it.

/** A value that stands out in its cell, with a quiet remark: "24 mmHg", "GAT". */
export interface ReportValue {
  text: string;
  note?: string;
  amber?: boolean;
}

export type ReportCell = string | ReportValue[];

export interface ReportColumn {
  /** The first may be blank. On paper the table's title then stands there, which saves a line. */
  label: string;
  /** Gives the heading that eye's colour. */
  eye?: Eye;
  /** Its share of the width on paper, to line up with another table. Otherwise its text decides. */
  percent?: number;
}

export interface ReportFact {
  label: string;
  text: string;
  /** An allergy: red, with a warning sign. */
  alert?: boolean;
}

export interface ReportFigure {
  value: string;
  label: string;
  note?: string;
}

export interface ReportTable {
  columns: ReportColumn[];
  rows: ReportCell[][];
  /** The cells make sense without their headings, so a screen too narrow for columns leaves those out. */
  selfEvident?: boolean;
}

export type ReportBlock = {
  title?: string;
  /** A quiet line below. A block with nothing else to show still has its title and this. */
  note?: string;
  /** On paper, a run of such blocks fills two columns, left and right in turn. */
  half?: boolean;
} & (
  | { kind: 'facts'; facts: ReportFact[] }
  | { kind: 'figures'; figures: ReportFigure[] }
  | ({ kind: 'table' } & ReportTable)
  | { kind: 'chart'; chart: ChartSpec }
  | { kind: 'drawings'; drawings: Drawing[] }
);

export interface Report {
  /** What it is, as in "Visit report". The PDF is named after it, so it never names a person. */
  title: string;
  /** Who or what it is about. Repeated at the foot of each page, with the details. */
  subject: string;
  details: string;
  blocks: ReportBlock[];
  footer: string;
}
