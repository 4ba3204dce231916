import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SuggestField } from '../../components/form/SuggestField';
import { TagsField } from '../../components/form/TagsField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { EYE_NAMES, SURGEON_ROLE_NAMES } from '../../data/labels';
import { ANAESTHESIA, COMPLICATIONS, PROCEDURE_TYPES } from '../../data/terms';
import { useProcedureForm } from '../../hooks/treatment/useProcedureForm';
import { useSubjectAmong, type SubjectAmong } from '../../hooks/treatment/useSubjectAmong';
import { useDeleteRecord } from '../../hooks/usePatientRecords';
import type { StackProps } from '../../navigation/routes';
import type { Procedure } from '../../types/records';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import { perEye } from '../../utils/readings';
import { isOnSide, type OpLink } from '../../utils/treatment/opLinks';
import { INJECTED_DRUGS, SUGGESTED } from '../../utils/treatment/procedureForm';
import { isInjection } from '../../utils/treatment/procedures';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { VisitLinkField } from '../common/VisitLinkField';

const ONE_EYE = perEye(eye => EYE_NAMES[eye]);
const OWN_WORDS = 'Choose, or use your own words';
const DELETION = {
  title: 'Delete this procedure?',
  message: 'It leaves the graphs and the audit, and this cannot be undone. Its visits are kept.',
};

export function ProcedureFormScreen({ route: { params } }: StackProps<'ProcedureForm'>): ReactElement {
  const title = params.recordId ? 'Edit procedure' : 'New procedure';
  return (
    <FormLoader title={title} from={useSubjectAmong('procedure', params, params.repeatOf)}>
      {subject => <ProcedureForm title={title} subject={subject} />}
    </FormLoader>
  );
}

function ProcedureForm({ title, subject }: { title: string; subject: SubjectAmong<Procedure> }): ReactElement {
  const { id, patient, stored } = subject;
  const form = useProcedureForm(subject);
  const { values } = form.formik;
  const date = parseDay(values.date, deviceCalendar());
  const deleteRecord = useDeleteRecord();
  const remove = (): void => void form.deleteAndLeave(DELETION, () => deleteRecord('procedure', id));

  const linkField = (link: OpLink, label: string): ReactElement => (
    <VisitLinkField
      name={link}
      label={label}
      patientId={patient.id}
      eye={values.eye}
      offers={visit => !date.ok || isOnSide(link, visit, date.value)}
      suggestedId={values[link] === SUGGESTED ? form.links[link] : null}
    />
  );

  return (
    <FormScreen
      title={title}
      person={patient}
      form={form}
      remove={stored && { label: 'Delete procedure', onPress: remove }}
    >
      <DateField name="date" label="Procedure date" />
      <ChoiceField name="eye" label="Eye" names={ONE_EYE} />
      <SuggestField
        name="type"
        label="Procedure type"
        placeholder={OWN_WORDS}
        options={PROCEDURE_TYPES}
        shownAtFirst={6}
      />
      {isInjection(values) && (
        <SuggestField name="drug" label="Drug" placeholder={OWN_WORDS} options={INJECTED_DRUGS} shownAtFirst={4} />
      )}
      <Section title="Before and after" gap={14}>
        {linkField('preVisitId', 'Pre-op visit')}
        {linkField('postVisitId', 'Post-op visit')}
      </Section>
      <Section title="How it went" gap={14}>
        <ChoiceField optional name="role" label="Surgeon role" names={SURGEON_ROLE_NAMES} />
        <SuggestField name="anaesthesia" label="Anaesthesia" placeholder={OWN_WORDS} options={ANAESTHESIA} />
        <TagsField
          name="complications"
          label="Complications"
          otherLabel="Other complication"
          options={COMPLICATIONS}
          shownAtFirst={4}
        />
        <TextField name="outcome" label="Outcome notes" multiline />
      </Section>
    </FormScreen>
  );
}
