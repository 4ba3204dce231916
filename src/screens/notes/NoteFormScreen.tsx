import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { NOTE_CATEGORY_NAMES } from '../../data/labels';
import { useNoteForm } from '../../hooks/treatment/useNoteForm';
import { useDeleteRecord, useSubject, type Subject } from '../../hooks/usePatientRecords';
import type { StackProps } from '../../navigation/routes';
import type { Annotation } from '../../types/records';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { VisitLinkField } from '../common/VisitLinkField';

const DELETION = { title: 'Delete this note?', message: 'It cannot be undone.' };

export function NoteFormScreen({ route: { params } }: StackProps<'NoteForm'>): ReactElement {
  const title = params.recordId ? 'Edit note' : 'New note';
  return (
    <FormLoader title={title} from={useSubject('annotation', params)}>
      {subject => <NoteForm title={title} subject={subject} />}
    </FormLoader>
  );
}

function NoteForm({ title, subject }: { title: string; subject: Subject<Annotation> }): ReactElement {
  const { id, patient, stored } = subject;
  const form = useNoteForm(subject);
  const deleteRecord = useDeleteRecord();
  const remove = (): void => void form.deleteAndLeave(DELETION, () => deleteRecord('annotation', id));
  return (
    <FormScreen title={title} person={patient} form={form} remove={stored && { label: 'Delete note', onPress: remove }}>
      <ChoiceField name="category" label="Category" names={NOTE_CATEGORY_NAMES} />
      <TextField name="text" label="Note" multiline style={styles.text} />
      <DateField name="date" label="Note date" />
      <VisitLinkField name="visitId" patientId={patient.id} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200 } });
