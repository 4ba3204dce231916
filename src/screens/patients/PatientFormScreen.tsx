import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SuggestField } from '../../components/form/SuggestField';
import { TagsField } from '../../components/form/TagsField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { SEX_NAMES } from '../../data/labels';
import { RELATIONS } from '../../data/relations';
import { DIAGNOSES, RISK_FACTORS } from '../../data/terms';
import { usePatientForm, usePatientSubject, type PatientSubject } from '../../hooks/usePatientForm';
import { useIsPersonal, useModeWords } from '../../hooks/usePreferences';
import type { StackProps } from '../../navigation/routes';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { FamilyHistoryField } from '../family/FamilyHistoryField';

type Props = StackProps<'PatientForm'>;

export function PatientFormScreen({ route, navigation }: Props): ReactElement {
  const title = `${route.params.patientId ? 'Edit' : 'New'} ${useModeWords().one}`;
  return (
    <FormLoader title={title} from={usePatientSubject(route.params)}>
      {subject => <PatientForm title={title} subject={subject} navigation={navigation} />}
    </FormLoader>
  );
}

function PatientForm(props: { title: string; subject: PatientSubject } & Pick<Props, 'navigation'>): ReactElement {
  const { id: patientId, stored } = props.subject;
  const form = usePatientForm(props.subject);
  const hasRelation = useIsPersonal() || !!stored?.relation;
  const showPatient = stored ? undefined : () => props.navigation.replace('Patient', { patientId });
  return (
    <FormScreen title={props.title} person={stored} form={form} onSave={() => form.saveAndLeave(showPatient)}>
      <TextField name="name" label="Name" autoCapitalize="words" />
      {hasRelation && (
        <SuggestField
          name="relation"
          label="Relation"
          placeholder="Choose, or use your own words"
          options={RELATIONS}
        />
      )}
      <DateField name="dob" label="Date of birth" />
      <ChoiceField name="sex" label="Sex" names={SEX_NAMES} />
      <TextField name="mrn" label="ID/MRN" autoCapitalize="characters" />
      <Section title="Eye health" gap={14}>
        <TagsField name="diagnoses" label="Diagnoses" otherLabel="Other diagnosis" options={DIAGNOSES} />
        <TextField name="allergies" label="Allergies" hint="If there are none, say so. A blank means unknown." />
        <FamilyHistoryField relatives={props.subject.relatives} />
        <TagsField name="riskFactors" label="Risk factors" otherLabel="Other risk factor" options={RISK_FACTORS} />
      </Section>
    </FormScreen>
  );
}
