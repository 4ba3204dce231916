import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { EYE_NAMES } from '../../data/labels';
import { useDeleteRecord, useSubject, type Subject } from '../../hooks/usePatientRecords';
import { useTargetForm } from '../../hooks/graphs/useTargetForm';
import type { StackProps } from '../../navigation/routes';
import type { Target } from '../../types/records';
import { perEye } from '../../utils/readings';
import { FormLoader, FormScreen } from '../common/FormScreen';

const ONE_EYE = perEye(eye => EYE_NAMES[eye]);
const ADDING =
  'Enter the pressure that the doctor is aiming for. It holds from its date until the next target for that eye.';
const EDITING =
  'Correct a mistake here. If the doctor has set a new target, add that instead, and the graph keeps both.';
const DELETING = { title: 'Delete this target?', message: 'Its line leaves the graph. The readings stay.' };

export function TargetFormScreen({ route: { params } }: StackProps<'TargetForm'>): ReactElement {
  const title = params.recordId ? 'Edit target' : 'Add target';
  return (
    <FormLoader title={title} from={useSubject('target', params)}>
      {subject => <TargetForm title={title} subject={subject} />}
    </FormLoader>
  );
}

function TargetForm({ title, subject }: { title: string; subject: Subject<Target> }): ReactElement {
  const { patient, stored } = subject;
  const form = useTargetForm(subject);
  const deleteRecord = useDeleteRecord();
  const remove = stored && {
    label: 'Delete target',
    onPress: () => form.deleteAndLeave(DELETING, () => deleteRecord('target', stored.id)),
  };
  return (
    <FormScreen title={title} person={patient} form={form} remove={remove}>
      <Notice message={stored ? EDITING : ADDING} />
      <ChoiceField name="eye" label="Eye" names={stored ? ONE_EYE : EYE_NAMES} />
      <TextField name="value" label="Target IOP" hint="In mmHg" inputMode="decimal" />
      <DateField name="date" label="Target date" />
    </FormScreen>
  );
}
