import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SuggestField } from '../../components/form/SuggestField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { EYE_NAMES, ROUTE_NAMES } from '../../data/labels';
import { FREQUENCIES } from '../../data/terms';
import { useMedicationForm } from '../../hooks/treatment/useMedicationForm';
import { useSubjectAmong, type SubjectAmong } from '../../hooks/treatment/useSubjectAmong';
import { useDeleteRecord } from '../../hooks/usePatientRecords';
import type { StackProps } from '../../navigation/routes';
import type { Medication } from '../../types/records';
import { hasAllergy } from '../../utils/person';
import { dotted } from '../../utils/text';
import { describeRegimen } from '../../utils/treatment/medications';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { DrugField } from './DrugField';

const DELETION = {
  title: 'Delete this medication?',
  message:
    'It leaves the history and the graphs, and this cannot be undone. If it was taken and has ended, give it a stop date instead.',
};

export function MedicationFormScreen({ route: { params } }: StackProps<'MedicationForm'>): ReactElement {
  const adding = params.changeOf ? 'Change medication' : 'New medication';
  const title = params.recordId ? 'Edit medication' : adding;
  return (
    <FormLoader title={title} from={useSubjectAmong('medication', params, params.changeOf)}>
      {subject => <MedicationForm title={title} subject={subject} />}
    </FormLoader>
  );
}

function MedicationForm({ title, subject }: { title: string; subject: SubjectAmong<Medication> }): ReactElement {
  const { id, patient, stored, source: replaced } = subject;
  const form = useMedicationForm(subject);
  const deleteRecord = useDeleteRecord();
  const remove = (): void => void form.deleteAndLeave(DELETION, () => deleteRecord('medication', id));
  return (
    <FormScreen
      title={title}
      person={patient}
      form={form}
      remove={stored && { label: 'Delete medication', onPress: remove }}
    >
      {hasAllergy(patient.allergies) && (
        <Notice mood="alert" icon="warning" message={`Allergies: ${patient.allergies}`} />
      )}
      {replaced && (
        <Notice
          icon="swap-horizontal"
          message={`Replaces ${dotted(replaced.name, describeRegimen(replaced))}. That stops on the start date below, and stays in the history.`}
        />
      )}
      <DrugField replaced={replaced} />
      <ChoiceField name="route" label="Route" names={ROUTE_NAMES} />
      {form.formik.values.route === 'ocular' && <ChoiceField name="eye" label="Eye" names={EYE_NAMES} />}
      <DateField future name="start" label="Start date" />
      <TextField name="dose" label="Dose" placeholder="As on the label" autoCapitalize="none" />
      <SuggestField
        name="frequency"
        label="Frequency"
        placeholder="Choose, or use your own words"
        options={FREQUENCIES}
      />
      <DateField
        future
        name="stop"
        label="Stop date"
        {...(!form.formik.values.stop && { hint: 'Leave blank if it has no end date' })}
      />
      <TextField name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
