import type { Criterion } from '../../../types/query';
import type { Day, QueryField } from '../../../types/records';
import { listKey } from '../rows';
import { allOf, empty, join, raw, sql, type Sql } from '../sql';
import { bestAcuityRow, jsonOf, measurementJson } from './fragments';

/** Two expressions about a row of `patient`: whether it matches, and why, as `Evidence` in JSON. */
export interface Clause {
  holds: Sql;
  /** Null when the clause does not hold. */
  evidence: Sql;
}

const SIGNS = { eq: '=', ne: '<>', lt: '<', gt: '>' };
const VISIT = jsonOf('visit', ['id', 'date', 'time', 'type']);
const PROCEDURE = jsonOf('procedure', ['date', 'eye', 'type', 'drug', 'preVisitId', 'postVisitId']);
const MEDICATION = jsonOf('medication', ['name', 'eye', 'start', 'stop']);

// The "+" stops newer SQLite from turning each of these into a join, which would pair every procedure with every reading.
const exists = (rows: Sql): Sql => sql`+EXISTS (SELECT 1 ${rows})`;

function compare(column: Sql, { op, low, high }: Criterion): Sql {
  if (op === 'contains') return sql`instr(${column}, ${low})`;
  return op === 'between' ? sql`${column} BETWEEN ${low} AND ${high}` : sql`${column} ${raw(SIGNS[op])} ${low}`;
}

const meets = (column: string, criteria: Criterion[]): Sql =>
  allOf(criteria.map(criterion => compare(raw(column), criterion)));

/** The patient has such a record, and the latest one is shown. */
function hasRecord(kind: 'visit' | 'procedure' | 'medication', test: Sql): Clause {
  const json = { visit: VISIT, procedure: PROCEDURE, medication: MEDICATION }[kind];
  const records = sql`FROM ${raw(kind)} WHERE ${raw(kind)}.patientId = patient.id AND ${test}`;
  return {
    holds: exists(records),
    evidence: sql`(
      SELECT json_object('kind', ${kind}, ${kind}, ${json}) ${records}
      ORDER BY ${raw(kind === 'medication' ? 'start' : 'date')} DESC LIMIT 1)`,
  };
}

const either = (first: Clause, second: Clause): Clause => ({
  holds: sql`(${first.holds} OR ${second.holds})`,
  evidence: sql`coalesce(${first.evidence}, ${second.evidence})`,
});

/** Whether a `listKey` column has the text as a whole entry, or under "contains" as a part of one. */
const lists = (column: string, { op, low, text }: Criterion): Sql =>
  sql`instr(${raw(column)}, ${op === 'contains' ? low : listKey([text])})`;

// The "+" keeps SQLite on the patient's own procedures, and off the index of everyone's by type.
const ofType = (criterion: Criterion): Sql => meets('+procedure.typeKey', [criterion]);

/** A drug counts whether it was prescribed or injected. */
const hadDrug = (criterion: Criterion): Clause =>
  either(
    hasRecord('medication', lists('medication.drugKey', criterion)),
    hasRecord('procedure', lists('procedure.drugKey', criterion)),
  );

function patientTest(criterion: Criterion, today: Day): Sql {
  const { field, op } = criterion;
  if (field === 'age') {
    const years = sql`${Number(today.slice(0, 4))} - substr(patient.dob, 1, 4)`;
    return compare(sql`(${years} - (substr(patient.dob, 6) > ${today.slice(5)}))`, criterion);
  }
  if (op === 'ne') return sql`NOT ${patientTest({ ...criterion, op: 'eq' }, today)}`;
  if (field === 'medication') return hadDrug(criterion).holds;
  if (field === 'procedure') return hasRecord('procedure', ofType(criterion)).holds;
  return lists(field === 'risk' ? 'patient.riskFactorsKey' : 'patient.diagnosesKey', criterion);
}

function ofPatient(criterion: Criterion, today: Day): Clause {
  if (criterion.field === 'medication' && criterion.op !== 'ne') return hadDrug(criterion);
  const holds = patientTest(criterion, today);
  return { holds, evidence: sql`iif(${holds}, ${JSON.stringify({ kind: 'patient', criterion })}, NULL)` };
}

const onAnyRecord = (dates: Criterion[]): Clause =>
  either(hasRecord('visit', meets('visit.date', dates)), hasRecord('procedure', meets('procedure.date', dates)));

/** Of the procedures found, the last one up to the day of the reading, or else the first one after it. */
const nearestProcedure = (found: Sql): Sql => sql`json((
  SELECT shown FROM (SELECT ${PROCEDURE} AS shown, julianday(procedure.date) - julianday(reading.date) AS days ${found})
  ORDER BY days > 0, abs(days) LIMIT 1))`;

/** One eye at one visit meets every condition, and that eye has had each of the `operations`. */
function inOneEye(acuities: Criterion[], pressures: Criterion[], dates: Criterion[], operations: Sql[]): Clause {
  const best = bestAcuityRow('reading.visitId', 'reading.eye');
  const ownTest = pressures.length
    ? sql`reading.kind = 'IOP' AND ${meets('reading.value', pressures)}`
    : sql`reading.kind = 'VA' AND ${meets('reading.value', acuities)} AND reading.rowid = ${best}`;
  const acuityBeside =
    pressures.length && acuities.length
      ? [sql`FROM measurement AS acuity WHERE acuity.rowid = ${best} AND ${meets('acuity.value', acuities)}`]
      : [];
  const operated = operations.map(
    test => sql`FROM procedure WHERE procedure.patientId = patient.id AND procedure.eye = reading.eye AND ${test}`,
  );
  const readings = sql`
    FROM measurement AS reading WHERE reading.patientId = patient.id AND ${meets('reading.date', dates)} AND ${ownTest}
    AND ${allOf([...acuityBeside, ...operated].map(exists))}`;
  const shown = acuityBeside.map(found => sql`json((SELECT ${measurementJson('acuity')} ${found}))`);
  return {
    // Asking for the procedures first spares reading the measurements of everyone who never had one.
    holds: allOf([...operations.map(test => hasRecord('procedure', test).holds), exists(readings)]),
    evidence: sql`(
      SELECT json_object(
        'kind', 'readings',
        'visit', json((SELECT ${VISIT} FROM visit WHERE visit.id = reading.visitId)),
        'readings', json_array(${join([...shown, measurementJson('reading')])}),
        'procedures', json_array(${operated.length ? join(operated.map(nearestProcedure)) : empty}))
      FROM measurement AS reading
      WHERE reading.rowid = (SELECT reading.rowid ${readings} ORDER BY reading.date DESC, reading.value DESC LIMIT 1))`,
  };
}

/** The clauses that must all hold for conditions joined by AND. Users' values are always parameters. */
export function clausesOf(criteria: Criterion[], today: Day): Clause[] {
  const on = (field: QueryField): Criterion[] => criteria.filter(criterion => criterion.field === field);
  const [acuities, pressures, dates] = [on('va'), on('iop'), on('date')];
  const types = on('procedure').filter(({ op }) => op !== 'ne');
  const operations = types.map(type => allOf([ofType(type), meets('procedure.date', dates)]));

  const tied = [...acuities, ...pressures, ...dates, ...types];
  const clauses = criteria.filter(criterion => !tied.includes(criterion)).map(criterion => ofPatient(criterion, today));
  if (acuities.length || pressures.length) {
    return [...clauses, inOneEye(acuities, pressures, types.length ? [] : dates, operations)];
  }
  if (types.length) return [...clauses, ...operations.map(test => hasRecord('procedure', test))];
  return dates.length ? [...clauses, onAnyRecord(dates)] : clauses;
}
