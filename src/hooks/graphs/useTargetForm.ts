import { newId } from '../../services/device/ids';
import { saveTargets } from '../../services/records/targets';
import type { Target } from '../../types/records';
import { targetSchema, targetValues, typedTargets, type TargetValues } from '../../utils/targetForm';
import type { Subject } from '../usePatientRecords';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useToday } from '../useToday';

export function useTargetForm({ patient, id, stored }: Subject<Target>): RecordForm<TargetValues> {
  const write = useWrite(saveTargets);
  return useRecordForm({
    initialValues: targetValues(stored, useToday()),
    schema: calendar => targetSchema(calendar, patient.dob),
    save: (values, calendar) =>
      write(
        typedTargets(values, calendar).map((target, index) => ({
          ...target,
          id: index ? newId() : id,
          patientId: patient.id,
        })),
      ),
  });
}
