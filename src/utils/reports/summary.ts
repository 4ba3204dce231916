import type { Report } from './model';
import { chartBlocks, factsBlock, NOT_RECORDED, patientReport, type ReportSources } from './patientReport';
import { readingBlocks } from './readingTables';
import { medicineBlocks, procedureBlock } from './treatmentTables';

/** What a doctor who has never met this person needs, in the order that they would ask for it. */
export const summaryReport = (sources: ReportSources): Report =>
  patientReport('Eye summary', sources, [
    ...medicineBlocks(sources.records.medications, sources.today),
    ...chartBlocks(sources),
    ...readingBlocks(sources),
    procedureBlock(sources.records.procedures, sources.today),
    factsBlock([{ label: 'Family history', text: sources.patient.familyHistory.trim() || NOT_RECORDED }]),
  ]);
