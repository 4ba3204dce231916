import { saveProcedure } from '../../services/records/treatment/procedures';
import { ask } from '../../stores/prompts';
import type { Procedure } from '../../types/records';
import { deviceCalendar } from '../../utils/dateEntry';
import type { OpLinks } from '../../utils/treatment/opLinks';
import {
  linksOf,
  procedureFields,
  procedureSchema,
  procedureValues,
  repeatedValues,
  type ProcedureValues,
} from '../../utils/treatment/procedureForm';
import { describeProcedure, findRepeat } from '../../utils/treatment/procedures';
import { useClinicVisits } from '../useClinicVisits';
import { useIsPersonal } from '../usePreferences';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useToday } from '../useToday';
import type { SubjectAmong } from './useSubjectAmong';

const askAboutRepeat = (other: Procedure): Promise<boolean> =>
  ask({
    title: 'Already recorded?',
    message: `${describeProcedure(other)}.\n\nA second entry would count it twice.`,
    yes: 'Add anyway',
    no: 'Keep editing',
  });

export function useProcedureForm(subject: SubjectAmong<Procedure>): RecordForm<ProcedureValues> & { links: OpLinks } {
  const { id, patient, stored, others, source } = subject;
  const today = useToday();
  const role = useIsPersonal() ? null : 'primary';
  const around = { visits: useClinicVisits(patient.id).data ?? [], others };
  const write = useWrite(saveProcedure);
  const form = useRecordForm({
    initialValues: source ? repeatedValues(source, today) : procedureValues(stored ?? { role }, today),
    schema: calendar => procedureSchema(calendar, patient.dob, around.visits),
    async save(values, calendar) {
      const procedure = { id, patientId: patient.id, ...procedureFields(values, calendar, around) };
      const repeat = stored ? undefined : findRepeat(procedure, others);
      if (repeat && !(await askAboutRepeat(repeat))) return false;
      return write(procedure);
    },
  });
  return { ...form, links: linksOf(form.formik.values, deviceCalendar(), around) };
}
