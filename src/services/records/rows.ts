import type { RecordKind, Records } from '../../types/records';
import { drugTerms, personTerms } from '../../utils/searchTerms';
import { fold } from '../../utils/text';

/** SQLite holds flags as 0 or 1, and lists as JSON. */
type Stored<T> = { [K in keyof T]: T[K] extends boolean ? number : T[K] extends unknown[] ? string : T[K] };

interface SearchKeys {
  patient: 'nameKey' | 'searchKey' | 'diagnosesKey' | 'riskFactorsKey';
  medication: 'drugKey';
  procedure: 'typeKey' | 'drugKey';
}
type KeysOf<K> = Record<K extends keyof SearchKeys ? SearchKeys[K] : never, string>;

export type Tables = { [K in RecordKind]: Stored<Records[K]> & KeysOf<K> };

interface Layout<K extends RecordKind> {
  /** Every field of the record, so that a new one fails to compile until it is stored. */
  fields: Record<keyof Records[K], 'plain' | 'flag' | 'list'>;
  keys?: (record: Records[K]) => KeysOf<K>;
}

/** Folded entries, each between line breaks, so that SQL can match a whole entry or a part of one. */
export const listKey = (entries: readonly string[]): string => `\n${[...new Set(entries.map(fold))].join('\n')}\n`;

const plain = <Name extends string>(...names: Name[]): Record<Name, 'plain'> =>
  Object.fromEntries(names.map(name => [name, 'plain'])) as Record<Name, 'plain'>;

const LAYOUTS: { [K in RecordKind]: Layout<K> } = {
  patient: {
    fields: {
      ...plain('id', 'name', 'dob', 'sex', 'mrn', 'relation', 'allergies', 'familyHistory', 'createdAt', 'updatedAt'),
      diagnoses: 'list',
      riskFactors: 'list',
    },
    keys: patient => ({
      nameKey: fold(patient.name),
      searchKey: listKey(personTerms(patient)),
      diagnosesKey: listKey(patient.diagnoses),
      riskFactorsKey: listKey(patient.riskFactors),
    }),
  },
  visit: {
    fields: {
      ...plain('id', 'patientId', 'date', 'time', 'type', 'nextReview', 'createdAt'),
      ...plain('complaint', 'anteriorSegment', 'fundus', 'assessment', 'plan'),
      reviewCleared: 'flag',
    },
  },
  measurement: {
    fields: {
      ...plain('id', 'visitId', 'patientId', 'date', 'eye', 'kind', 'value', 'vaText', 'vaNotation', 'iopMethod'),
      corrected: 'flag',
      pinhole: 'flag',
    },
  },
  symptom: { fields: plain('id', 'visitId', 'eye', 'name', 'severity') },
  target: { fields: plain('id', 'patientId', 'eye', 'date', 'value') },
  medication: {
    fields: plain('id', 'patientId', 'name', 'rxcui', 'route', 'eye', 'dose', 'frequency', 'start', 'stop', 'notes'),
    keys: ({ name }) => ({ drugKey: listKey(drugTerms(name)) }),
  },
  procedure: {
    fields: {
      ...plain('id', 'patientId', 'date', 'eye', 'type', 'drug', 'role', 'anaesthesia', 'outcome'),
      ...plain('preVisitId', 'postVisitId'),
      complications: 'list',
    },
    keys: ({ type, drug }) => ({ typeKey: fold(type), drugKey: listKey(drugTerms(drug, type)) }),
  },
  drawing: {
    fields: { ...plain('id', 'patientId', 'visitId', 'template', 'eye', 'previewPath', 'date'), strokes: 'list' },
  },
  annotation: { fields: plain('id', 'patientId', 'visitId', 'category', 'text', 'date') },
  savedQuery: { fields: { ...plain('id', 'name', 'logic'), conditions: 'list' } },
};

/** Parents come before the records that refer to them. */
export const RECORD_KINDS = Object.keys(LAYOUTS) as RecordKind[];

/** The columns that `fromRow` reads. */
export const columnsOf = (kind: RecordKind): string[] => Object.keys(LAYOUTS[kind].fields);

export function toRow<K extends RecordKind>(kind: K, record: Records[K]): Record<string, unknown> {
  const { fields, keys }: Layout<K> = LAYOUTS[kind];
  const row: Record<string, unknown> = { ...keys?.(record) };
  for (const name in fields) {
    const value = record[name];
    if (fields[name] === 'plain') row[name] = value;
    else row[name] = fields[name] === 'flag' ? Number(value) : JSON.stringify(value);
  }
  return row;
}

export function fromRow<K extends RecordKind>(kind: K, row: Stored<Records[K]>): Records[K] {
  const { fields }: Layout<K> = LAYOUTS[kind];
  const record: Partial<Record<keyof Records[K], unknown>> = {};
  for (const name in fields) {
    const value = row[name];
    if (fields[name] === 'plain') record[name] = value;
    else record[name] = fields[name] === 'flag' ? value === 1 : JSON.parse(String(value));
  }
  return record as Records[K];
}
