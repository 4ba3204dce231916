import { useServices } from '../context/services';
import type { StackRoutes } from '../navigation/routes';
import { newId } from '../services/device/ids';
import { findLookalike, LimitReached, listRelatives, requirePatient, savePatient } from '../services/records/patients';
import { ask } from '../stores/prompts';
import { useSettings } from '../stores/settings';
import { offerUpgrade } from '../stores/upgrade';
import type { Loadable } from '../types/loadable';
import type { Patient } from '../types/records';
import { formatDay } from '../utils/calendar';
import { ME } from '../data/relations';
import { patientInput, patientSchema, patientValues, type PatientValues } from '../utils/patientForm';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { useReadOnce, useWrite } from './useRecords';

export interface PatientSubject {
  id: string;
  stored: Patient | null;
  initialValues: PatientValues;
  /** The rest of the family. */
  relatives: Patient[];
}

export const usePatientSubject = ({ patientId, relation }: StackRoutes['PatientForm']): Loadable<PatientSubject> =>
  useReadOnce(async db => {
    const stored = patientId ? await requirePatient(db, patientId) : null;
    const relatives = (await listRelatives(db)).filter(({ id }) => id !== patientId);
    return { id: patientId ?? newId(), stored, initialValues: patientValues(stored ?? { relation }), relatives };
  });

const askAboutLookalike = ({ name, dob, mrn }: Patient): Promise<boolean> =>
  ask({
    title: 'Already on the list?',
    message: `${name}, born ${formatDay(dob)}${mrn ? `, ID ${mrn},` : ','} has a record already. A second one would split their history.`,
    yes: 'Add anyway',
    no: 'Keep editing',
  });

export function usePatientForm({ id, stored, initialValues, relatives }: PatientSubject): RecordForm<PatientValues> {
  const { db } = useServices();
  const write = useWrite(savePatient);
  const me = relatives.find(relative => relative.relation === ME);
  return useRecordForm({
    initialValues,
    schema: calendar => patientSchema(calendar, me),
    async save(values, calendar) {
      const input = patientInput(id, values, calendar);
      const lookalike = stored ? null : await findLookalike(db, input);
      if (lookalike && !(await askAboutLookalike(lookalike))) return false;
      return write(input, useSettings.getState().entitled).catch((error: unknown) => {
        if (error instanceof LimitReached) offerUpgrade();
        throw error;
      });
    },
  });
}
