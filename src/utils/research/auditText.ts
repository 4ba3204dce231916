import type { AuditCase, AuditFilter, AuditSummary, CaseReadings } from '../../types/audit';
import type { AcuityUnit } from '../../types/settings';
import { formatAcuity, formatLogmar } from '../acuityDisplay';
import { roundTo } from '../numbers';
import { describePressure, isAmber } from '../pressure';
import { methodOf } from '../readings';
import type { ReportFigure, ReportValue } from '../reports/model';
import { counted, dotted, formatCount } from '../text';

export type FigureName = 'count' | 'rate' | 'acuity' | 'pressure';

const NOTHING = '—';

export const auditSubject = ({ type }: AuditFilter): string => type ?? 'All procedures';

/** To one decimal, with more where that would make a rare event 0% or 100%. */
export function formatRate(part: number, whole: number): string {
  if (!whole) return NOTHING;
  const percent = (100 * part) / whole;
  const margin = Math.min(percent, 100 - percent);
  return `${roundTo(percent, margin ? Math.max(1, 1 - Math.floor(Math.log10(margin))) : 0)}%`;
}

const withSign = (value: number, size: string): string => (value ? `${value < 0 ? '−' : '+'}${size}` : size);

function acuityFigure({ n, mean }: AuditSummary['acuity']): ReportFigure {
  const change = roundTo(mean ?? 0, 2);
  const direction = change < 0 ? 'better' : 'worse';
  return {
    label: 'Mean acuity change',
    value: mean === null ? NOTHING : withSign(change, formatLogmar(Math.abs(change))),
    note: dotted(mean !== null && `logMAR, ${change ? direction : 'no change'}`, `n = ${formatCount(n)}`),
  };
}

function pressureFigure({ n, mean }: AuditSummary['pressure']): ReportFigure {
  const change = roundTo(mean ?? 0, 1);
  return {
    label: 'Mean IOP change',
    value: mean === null ? NOTHING : withSign(change, Math.abs(change).toFixed(1)),
    note: dotted(mean !== null && 'mmHg', `n = ${formatCount(n)}`),
  };
}

export const auditFigures = (summary: AuditSummary): Record<FigureName, ReportFigure> => ({
  count: { label: summary.count === 1 ? 'Procedure' : 'Procedures', value: formatCount(summary.count) },
  rate: {
    label: 'Complication rate',
    value: formatRate(summary.complicated, summary.count),
    note: `${formatCount(summary.complicated)} of ${counted(summary.count, 'case')}`,
  },
  acuity: acuityFigure(summary.acuity),
  pressure: pressureFigure(summary.pressure),
});

/** What a reader must know before trusting the mean changes. */
export function auditCaveats({ unlinked, acuity }: AuditSummary): string[] {
  return [
    'Changes are post-op minus pre-op, in the operated eye.',
    unlinked > 0 &&
      `${counted(unlinked, 'case lacks', 'cases lack')} a pre-op or post-op link, so the changes leave ` +
        `${unlinked === 1 ? 'it' : 'them'} out.`,
    acuity.n > 0 &&
      `In the acuity change, ${counted(acuity.lowVision, 'case has', 'cases have')} CF, HM, LP or NLP, ` +
        `and ${counted(acuity.mixed, 'compares', 'compare')} unaided with corrected acuity.`,
    acuity.lowVision > 0 && 'CF, HM, LP and NLP count as logMAR 1.9, 2.3, 2.7 and 3.0.',
  ].flatMap(line => line || []);
}

export function missingLinks({ preVisitId, postVisitId }: AuditCase): string | null {
  const missing = [!preVisitId && 'pre-op', !postVisitId && 'post-op'].filter(Boolean);
  return missing.length ? `No ${missing.join(' or ')} link` : null;
}

export const caseValues = ({ acuity, pressure }: CaseReadings, unit: AcuityUnit): ReportValue[] => [
  ...(acuity ? [{ text: formatAcuity(acuity, unit), note: methodOf(acuity) }] : []),
  ...(pressure === null ? [] : [{ text: describePressure(pressure), amber: isAmber(pressure) }]),
];
