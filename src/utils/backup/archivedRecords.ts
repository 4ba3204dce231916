import { MAX_CHUNK_RECORDS } from '../../data/archiveLimits';
import { ME } from '../../data/relations';
import type { RecordCounts } from '../../types/backup';
import type { RecordKind, Records } from '../../types/records';
import { WORST_LOGMAR } from '../acuity';
import { fromJson } from './chunks';
import { SHAPES, type FieldShape } from './recordShapes';
import { damaged, fromNewerApp } from './refusals';

/** The records in a chunk, with every field checked. */
export function fromChunk<K extends RecordKind>(kind: K, chunk: Uint8Array): Records[K][] {
  const shapes: Record<string, FieldShape> = SHAPES[kind];
  const columns: Record<string, unknown> = Object(fromJson(chunk));
  if (!Array.isArray(columns.id)) throw damaged(`its ${kind} records have no ids`);
  if (columns.id.length > MAX_CHUNK_RECORDS) throw damaged('one of its parts has too many records');
  // Leaving the field out would lose what it holds without a word.
  const unknown = Object.keys(columns).find(field => !Object.hasOwn(shapes, field));
  if (unknown !== undefined) throw fromNewerApp(`its ${kind} records have “${unknown.slice(0, 40)}”`);

  const records = columns.id.map((): Record<string, unknown> => ({}));
  for (const [field, { test, blank }] of Object.entries(shapes)) {
    const values = field in columns ? columns[field] : records.map(() => blank);
    if (!Array.isArray(values) || values.length !== records.length || !values.every(test)) {
      throw damaged(`one of its ${kind} records has no valid “${field}”`);
    }
    records.forEach((record, index) => (record[field] = values[index]));
  }
  return records as unknown as Records[K][];
}

export interface Census {
  counts: RecordCounts;
  addRecords<K extends RecordKind>(kind: K, records: readonly Records[K][]): void;
  addPreview(name: string): void;
}

/** Counts an archive's records as they go by, and refuses those that do not fit together. It keeps only their ids. */
export function startCensus(): Census {
  const counts = Object.fromEntries(Object.keys(SHAPES).map(kind => [kind, 0])) as RecordCounts;
  const patients = new Set<string>();
  const patientOfVisit = new Map<string, string>();
  const awaitedPreviews = new Set<string>();
  let peopleCalledMe = 0;
  let run = { kind: '', ids: new Set<string>() };

  const belongs = (patientId: string, ...visitIds: (string | null)[]): boolean =>
    patients.has(patientId) && visitIds.every(id => id === null || patientOfVisit.get(id) === patientId);
  const addNew = (seen: Set<string>, name: string): boolean => seen.size < seen.add(name).size;

  const admit: { [K in RecordKind]: (record: Records[K]) => boolean } = {
    patient: ({ id, relation }) => addNew(patients, id) && (relation !== ME || ++peopleCalledMe === 1),
    visit({ id, patientId }) {
      patientOfVisit.set(id, patientId);
      return belongs(patientId);
    },
    measurement: ({ patientId, visitId, kind, value }) =>
      belongs(patientId, visitId) && (kind === 'VA' ? value <= WORST_LOGMAR : value >= 0),
    symptom: ({ visitId }) => patientOfVisit.has(visitId),
    target: ({ patientId }) => belongs(patientId),
    medication: ({ patientId, start, stop }) => belongs(patientId) && (stop ?? start) >= start,
    procedure: ({ patientId, preVisitId: pre, postVisitId: post }) =>
      belongs(patientId, pre, post) && (pre === null || pre !== post),
    drawing: ({ patientId, visitId, previewPath }) =>
      belongs(patientId, visitId) && addNew(awaitedPreviews, previewPath),
    annotation: ({ patientId, visitId }) => belongs(patientId, visitId),
    savedQuery: () => true,
  };

  return {
    counts,
    addRecords(kind, records) {
      if (kind !== run.kind) {
        if (counts[kind]) throw damaged(`its ${kind} records are out of order`);
        run = { kind, ids: new Set() };
      }
      if (!records.every(record => addNew(run.ids, record.id) && admit[kind](record))) {
        throw damaged(`one of its ${kind} records does not fit with the rest`);
      }
      counts[kind] += records.length;
    },
    addPreview(name) {
      if (!awaitedPreviews.delete(name)) throw damaged('one of its pictures belongs to no drawing');
    },
  };
}
