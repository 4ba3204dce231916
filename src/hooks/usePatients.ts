import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/services';
import { FREE_PATIENT_LIMIT } from '../data/limits';
import { deletePatient } from '../services/deletePatient';
import { listPatients } from '../services/records/patientList';
import { countPatients, hasRoom, listHoldings } from '../services/records/patients';
import { getRecord } from '../services/records/store';
import { ask, attempt, toast } from '../stores/prompts';
import { useSettings } from '../stores/settings';
import { offerUpgrade } from '../stores/upgrade';
import type { Loadable, Paged } from '../types/loadable';
import type { Patient } from '../types/records';
import type { ListedPatient } from '../types/views';
import { describePatientDeletion } from '../utils/deletion';
import { counted, formatCount } from '../utils/text';
import { useModeWords } from './usePreferences';
import { usePagedRead, useRead, useWrite } from './useRecords';

export const usePatientList = (search: string): Paged<ListedPatient> =>
  usePagedRead(['patients', search], (db, offset, limit) => listPatients(db, search, offset, limit), {
    keepPrevious: true,
  });

/** Null once deleted. While another patient loads, this is still the last one, whole. */
export const usePatient = (id: string): Loadable<Patient | null> =>
  useRead(['patient', id], db => getRecord(db, 'patient', id), { keepPrevious: true });

/** "9 / 15" on the free tier, and "2,108 patients" after the upgrade. */
export function usePatientCountLabel(): string {
  const { data: count } = useRead(['patientCount'], countPatients);
  const entitled = useSettings(settings => settings.entitled);
  const { one, many } = useModeWords();
  if (count === undefined) return ' ';
  return entitled ? counted(count, one, many) : `${formatCount(count)} / ${FREE_PATIENT_LIMIT}`;
}

/** Opens the patient form, or the Upgrade sheet when the free tier is full. */
export function useAddPatient(): (relation?: string) => void {
  const { db } = useServices();
  const navigation = useNavigation();
  return relation =>
    void attempt('Could not read the records', async () => {
      if (await hasRoom(db, useSettings.getState().entitled)) navigation.navigate('PatientForm', { relation });
      else offerUpgrade();
    });
}

/** Says what goes with a patient, and deletes them if the user agrees. */
export function useDeletePatient(): (patient: Patient) => void {
  const { db } = useServices();
  const remove = useWrite(deletePatient);
  return ({ id, name }) =>
    void attempt('Could not delete', async () => {
      const message = describePatientDeletion(await listHoldings(db, id));
      if (!(await ask({ title: `Delete ${name}?`, message, yes: 'Delete', destructive: true }))) return;
      await remove(id);
      toast('Deleted');
    });
}
