import { changeMedication, saveMedication, stopMedication } from '../../services/records/treatment/medications';
import { ask, toast } from '../../stores/prompts';
import type { Day, Medication } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { parseDay } from '../../utils/dateEntry';
import { valueOf } from '../../utils/parsed';
import { dotted } from '../../utils/text';
import { findOverlap } from '../../utils/treatment/drugSearch';
import {
  changedValues,
  medicationFields,
  medicationSchema,
  medicationValues,
  stopSchema,
  type MedicationValues,
} from '../../utils/treatment/medicationForm';
import { describePeriod, describeRegimen } from '../../utils/treatment/medications';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useToday } from '../useToday';
import type { SubjectAmong } from './useSubjectAmong';

const askAboutOverlap = (other: Medication, today: Day): Promise<boolean> =>
  ask({
    title: 'Already recorded?',
    message: `${dotted(other.name, describeRegimen(other), describePeriod(other, today))}\n\nThat entry covers some of the same days. For a new dose, use Change on it.`,
    yes: 'Add anyway',
    no: 'Keep editing',
  });

export function useMedicationForm(subject: SubjectAmong<Medication>): RecordForm<MedicationValues> {
  const { id, patient, stored, others, source: replaced } = subject;
  const today = useToday();
  const save = useWrite(saveMedication);
  const change = useWrite(changeMedication);
  return useRecordForm({
    initialValues: replaced ? changedValues(replaced, today) : medicationValues(stored ?? {}, today),
    schema: calendar => medicationSchema(calendar, patient.dob, replaced),
    async save(values, calendar) {
      const medication = { id, patientId: patient.id, ...medicationFields(values, calendar, stored) };
      const staying = others.filter(other => other !== replaced);
      const overlap = stored ? undefined : findOverlap(medication, staying);
      if (overlap && !(await askAboutOverlap(overlap, calendar.today))) return false;
      return replaced ? change(replaced.id, medication) : save(medication);
    },
  });
}

export function useStopForm({ id, name, start }: Medication): RecordForm<{ stop: string }> {
  const write = useWrite(stopMedication);
  return useRecordForm({
    initialValues: { stop: formatDay(useToday()) },
    schema: calendar => stopSchema(calendar, start),
    async save(values, calendar) {
      const stop = valueOf(parseDay(values.stop, calendar));
      await write(id, stop);
      toast(stop > calendar.today ? `${name} stops on ${formatDay(stop)}` : `${name} moved to Past`);
    },
  });
}
