import { EYE_NAMES, SURGEON_ROLE_NAMES } from '../../data/labels';
import type { AuditCase, AuditFilter, AuditSummary, CaseReadings, Tally } from '../../types/audit';
import type { Day } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { formatDay, formatRange } from '../calendar';
import type { Report, ReportBlock, ReportCell } from '../reports/model';
import { dotted, formatCount } from '../text';
import { procedureTitle } from '../treatment/procedures';
import { auditCaveats, auditFigures, auditSubject, caseValues, formatRate } from './auditText';

/** About seventy pages, and several years of a busy surgeon's work. The figures always cover every case. */
export const MAX_PRINTED_CASES = 2000;

export interface Audit {
  filter: AuditFilter;
  summary: AuditSummary;
  cases: AuditCase[];
}

interface Options {
  /** Adds each case's name, birth date and ID. */
  identify: boolean;
  unit: AcuityUnit;
  today: Day;
}

const columns = (...labels: string[]): { label: string }[] => labels.map(label => ({ label }));

const tallyBlock = (title: string, what: string, tallies: Tally[], cases: number): ReportBlock => ({
  kind: 'table',
  title,
  half: true,
  columns: columns(what, 'Cases', 'Share of cases'),
  rows: tallies.map(({ name, count }) => [name, formatCount(count), formatRate(count, cases)]),
  note: tallies.length ? undefined : 'None recorded',
});

function readingsCell(visitId: string | null, readings: CaseReadings, unit: AcuityUnit): ReportCell {
  const values = caseValues(readings, unit);
  if (values.length) return values;
  return visitId ? 'Not measured' : 'Not linked';
}

// Outcome notes are left out: they are prose, and can name the person.
function casesBlock({ summary, cases }: Audit, { identify, unit }: Options): ReportBlock {
  const who = ({ name, dob, mrn }: AuditCase['patient']): ReportCell => [
    { text: name, note: dotted(`born ${formatDay(dob)}`, mrn && `ID ${mrn}`) },
  ];
  return {
    kind: 'table',
    title: 'Cases',
    columns: columns(
      'Date',
      ...(identify ? ['Name'] : []),
      'Procedure',
      'Eye',
      'Role',
      'Pre-op',
      'Post-op',
      'Complications',
    ),
    rows: cases.map(one => [
      formatDay(one.date),
      ...(identify ? [who(one.patient)] : []),
      procedureTitle(one),
      EYE_NAMES[one.eye],
      one.role ? SURGEON_ROLE_NAMES[one.role] : '',
      readingsCell(one.preVisitId, one.pre, unit),
      readingsCell(one.postVisitId, one.post, unit),
      one.complications.join(', '),
    ]),
    ...(cases.length < summary.count && {
      title: `The latest ${formatCount(cases.length)} of ${formatCount(summary.count)} cases`,
      note: 'The figures cover every case. To list the earlier cases, export a shorter period.',
    }),
  };
}

export function auditReport(audit: Audit, options: Options): Report {
  const { filter, summary } = audit;
  return {
    title: 'Surgical audit',
    subject: auditSubject(filter),
    details: formatRange(filter),
    blocks: [
      { kind: 'figures', figures: Object.values(auditFigures(summary)), note: auditCaveats(summary).join(' ') },
      tallyBlock('Complications', 'Complication', summary.complications, summary.count),
      tallyBlock('Surgeon role', 'Role', summary.roles, summary.count),
      casesBlock(audit, options),
    ],
    footer: `Made with Eyefolk on ${formatDay(options.today)}.`,
  };
}
