import { EYE_NAMES } from '../../data/labels';
import type { FullVisit, Symptom } from '../../types/records';
import { formatDay } from '../calendar';

const describeSymptom = ({ name, eye, severity }: Symptom): string =>
  `${name} (${EYE_NAMES[eye].toLowerCase()}, severity ${severity} of 10)`;

/** What was written at a visit, in the order of the form, without the blanks. */
export const visitFacts = (visit: FullVisit): { label: string; text: string }[] =>
  [
    { label: 'Complaint', text: visit.complaint },
    { label: 'Symptoms', text: visit.symptoms.map(describeSymptom).join('; ') },
    { label: 'Anterior segment', text: visit.anteriorSegment },
    { label: 'Fundus', text: visit.fundus },
    { label: 'Assessment', text: visit.assessment },
    { label: 'Plan', text: visit.plan },
    { label: 'Next review', text: visit.nextReview ? formatDay(visit.nextReview) : '' },
  ].filter(fact => fact.text);
