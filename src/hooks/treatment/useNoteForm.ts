import { saveNote } from '../../services/records/treatment/notes';
import type { Annotation } from '../../types/records';
import { noteFields, noteSchema, noteValues, type NoteValues } from '../../utils/treatment/noteForm';
import type { Subject } from '../usePatientRecords';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useToday } from '../useToday';

export function useNoteForm({ id, patient, stored }: Subject<Annotation>): RecordForm<NoteValues> {
  const write = useWrite(saveNote);
  return useRecordForm({
    initialValues: noteValues(stored, useToday()),
    schema: calendar => noteSchema(calendar, patient.dob),
    save: (values, calendar) => write({ id, patientId: patient.id, ...noteFields(values, calendar) }),
  });
}
