import { object, type Schema } from 'yup';
import { ME } from '../data/relations';
import { DIAGNOSES, RISK_FACTORS } from '../data/terms';
import type { Patient, PatientInput, Sex } from '../types/records';
import { formatDay } from './calendar';
import { parseDay, type Calendar } from './dateEntry';
import { dayRule, lineRule, parsedRule, requiredLineRule, tagsRule, textRule } from './fieldRules';
import { accept, refuse, valueOf } from './parsed';
import { alreadyMe } from './person';
import { listOfTags, tagsOf, type Tags } from './tags';
import { sameText, tidy } from './text';

export interface PatientValues {
  name: string;
  relation: string;
  dob: string;
  sex: Sex;
  mrn: string;
  diagnoses: Tags;
  allergies: string;
  familyHistory: string;
  riskFactors: Tags;
}

export const patientValues = (patient: Partial<Patient>): PatientValues => ({
  name: patient.name ?? '',
  relation: patient.relation ?? '',
  dob: patient.dob ? formatDay(patient.dob) : '',
  sex: patient.sex ?? 'unknown',
  mrn: patient.mrn ?? '',
  diagnoses: tagsOf(patient.diagnoses ?? []),
  allergies: patient.allergies ?? '',
  familyHistory: patient.familyHistory ?? '',
  riskFactors: tagsOf(patient.riskFactors ?? []),
});

/** `me` is the other member who is Me, if there is one. */
export const patientSchema = (calendar: Calendar, me: Pick<Patient, 'name'> | undefined): Schema =>
  object({
    name: requiredLineRule('Enter a name'),
    relation: parsedRule(text => (me && sameText(text, ME) ? refuse(alreadyMe(me)) : accept(text))),
    dob: dayRule('Date of birth', calendar, { today: calendar.today }),
    mrn: lineRule(),
    diagnoses: tagsRule(),
    allergies: textRule(),
    familyHistory: textRule(),
    riskFactors: tagsRule(),
  });

export const patientInput = (id: string, values: PatientValues, calendar: Calendar): PatientInput => ({
  id,
  name: tidy(values.name),
  relation: tidy(values.relation) || null,
  dob: valueOf(parseDay(values.dob, calendar)),
  sex: values.sex,
  mrn: tidy(values.mrn) || null,
  diagnoses: listOfTags(values.diagnoses, DIAGNOSES),
  allergies: values.allergies.trim(),
  familyHistory: values.familyHistory.trim(),
  riskFactors: listOfTags(values.riskFactors, RISK_FACTORS),
});
