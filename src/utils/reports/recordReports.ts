import { EYE_NAMES, NOTE_CATEGORY_NAMES, SURGEON_ROLE_NAMES } from '../../data/labels';
import type { Annotation, Drawing, FullVisit, Procedure } from '../../types/records';
import { formatDay } from '../calendar';
import { CHART_TITLES } from '../charts/chart';
import { dotted } from '../text';
import { realComplications } from '../treatment/complications';
import { procedureTitle } from '../treatment/procedures';
import { describeDistance, describeEyeAt, visitTitle } from '../treatment/visitChoice';
import { visitFacts } from '../visits/visitText';
import type { Report, ReportBlock, ReportFact } from './model';
import {
  chartBlocks,
  factsBlock,
  MEASURED_KINDS,
  NONE_RECORDED,
  patientReport,
  type ReportSources,
} from './patientReport';
import { eyeTable, readingsRow } from './readingTables';

export interface LinkedToVisit {
  notes: Annotation[];
  drawings: Drawing[];
}

function linkedBlocks({ notes, drawings }: LinkedToVisit): ReportBlock[] {
  const facts = notes.map(({ category, date, text }) => ({
    label: formatDay(date),
    text: `${NOTE_CATEGORY_NAMES[category]}: ${text}`,
  }));
  return [
    ...(notes.length ? [factsBlock(facts, 'Notes')] : []),
    ...(drawings.length ? [{ kind: 'drawings' as const, title: 'Drawings', drawings }] : []),
  ];
}

export function visitReport(sources: ReportSources, visit: FullVisit, linked: LinkedToVisit): Report {
  const rows = MEASURED_KINDS.map(kind => {
    const readings = visit.measurements.filter(reading => reading.kind === kind);
    return readingsRow(CHART_TITLES[kind], readings, sources.unit);
  });
  return patientReport('Visit report', sources, [
    ...eyeTable(dotted(visitTitle(visit), visit.time), '', rows),
    factsBlock(visitFacts(visit)),
    ...linkedBlocks(linked),
    ...chartBlocks(sources),
  ]);
}

/** `visits` are those that the procedure links to. */
export function procedureReport(sources: ReportSources, procedure: Procedure, visits: readonly FullVisit[]): Report {
  const { eye, date, role } = procedure;

  function linkFact(label: string, visitId: string | null): ReportFact {
    const visit = visits.find(({ id }) => id === visitId);
    if (!visit) return { label, text: 'Not linked' };
    const when = `${formatDay(visit.date)}, ${describeDistance(visit, date).toLowerCase()}`;
    const scale = sources.unit === 'logmar' && 'acuity in logMAR';
    return { label, text: dotted(describeEyeAt(visit, eye, sources.unit), when, scale) };
  }

  const facts = [
    { label: 'Eye', text: EYE_NAMES[eye] },
    { label: 'Date', text: formatDay(date) },
    { label: 'Surgeon role', text: role ? SURGEON_ROLE_NAMES[role] : '' },
    { label: 'Anaesthesia', text: procedure.anaesthesia },
    { label: 'Complications', text: realComplications(procedure.complications).join('; ') || NONE_RECORDED },
    { label: 'Outcome', text: procedure.outcome },
  ];
  const links = [linkFact('Pre-op', procedure.preVisitId), linkFact('Post-op', procedure.postVisitId)];
  return patientReport('Procedure report', sources, [
    factsBlock(facts, procedureTitle(procedure)),
    factsBlock(links, `${EYE_NAMES[eye]}, before and after`),
    ...chartBlocks(sources),
  ]);
}
