import { EYE_NAMES, VISIT_TYPE_NAMES } from '../../data/labels';
import { OPERATOR_NAMES, QUERY_FIELD_NAMES } from '../../data/queryFields';
import type { Criterion, Evidence, MatchedProcedure, MatchedVisit, Query, QueryMatch } from '../../types/query';
import type { Day, QueryCondition, QueryField } from '../../types/records';
import { formatAge, formatDay, formatGap } from '../calendar';
import { dotted, fold } from '../text';
import { describePeriod } from '../treatment/medications';
import { procedureTitle } from '../treatment/procedures';
import { showOperand } from './queryForm';

const UNITS: Partial<Record<QueryField, string>> = { age: ' years', iop: ' mmHg' };

function describeCondition({ field, op, value, upper = '' }: QueryCondition): string {
  const operands = (op === 'between' ? [value, upper] : [value]).map(text => showOperand(field, text));
  return `${QUERY_FIELD_NAMES[field]} ${OPERATOR_NAMES[field][op] ?? op} ${operands.join(' and ')}${UNITS[field] ?? ''}`;
}

/** "Diagnosis contains glaucoma AND IOP > 21 mmHg". */
export const describeQuery = ({ logic, conditions }: Query): string =>
  conditions.map(describeCondition).join(` ${logic} `);

/** "6 weeks after Trabeculectomy on 3 Apr 2024". On the day itself the link decides, or else the type of the visit. */
export function describeTiming(visit: MatchedVisit, procedure: MatchedProcedure): string {
  const what = `${procedure.type} on ${formatDay(procedure.date)}`;
  if (visit.date < procedure.date) return `${formatGap(visit.date, procedure.date)} before ${what}`;
  if (visit.date > procedure.date) return `${formatGap(procedure.date, visit.date)} after ${what}`;
  // A procedure has no time of day to set a home reading's against.
  if (visit.type === 'home') return `Same day as ${what}`;
  const after = procedure.postVisitId === visit.id || (procedure.preVisitId !== visit.id && visit.type === 'postop');
  return `Same day, ${after ? 'after' : 'before'} ${what}`;
}

function patientFact({ field, op, low, text }: Criterion, match: QueryMatch, today: Day): string {
  if (field === 'age') return formatAge(match.dob, today);
  if (op === 'ne') return `no “${text}” recorded`;
  return (field === 'risk' ? match.riskFactors : match.diagnoses)
    .filter(entry => (op === 'eq' ? fold(entry) === low : fold(entry).includes(String(low))))
    .join(', ');
}

/** The record that matched, in one line. Readings are shown below theirs. */
export function describeEvidence(evidence: Evidence, match: QueryMatch, today: Day): { label: string; text: string } {
  switch (evidence.kind) {
    case 'patient':
      return {
        label: QUERY_FIELD_NAMES[evidence.criterion.field],
        text: patientFact(evidence.criterion, match, today),
      };
    case 'medication': {
      const { name, eye } = evidence.medication;
      const period = describePeriod(evidence.medication, today);
      return { label: 'Medication', text: dotted(name, eye !== 'none' && EYE_NAMES[eye], period) };
    }
    case 'procedure': {
      const { eye, date } = evidence.procedure;
      return { label: 'Procedure', text: dotted(procedureTitle(evidence.procedure), EYE_NAMES[eye], formatDay(date)) };
    }
    case 'visit':
    case 'readings': {
      const { type, date, time } = evidence.visit;
      return { label: 'Visit', text: dotted(VISIT_TYPE_NAMES[type], formatDay(date), time) };
    }
  }
}
