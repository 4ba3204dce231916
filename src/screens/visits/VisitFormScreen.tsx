import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { usePad } from '../../hooks/visits/usePad';
import { useVisitForm } from '../../hooks/visits/useVisitForm';
import { useVisitSubject, type Occasion, type VisitSubject } from '../../hooks/visits/useVisitSubject';
import type { RecordParams, StackProps } from '../../navigation/routes';
import { ask } from '../../stores/prompts';
import { formatDay } from '../../utils/calendar';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import { nextCell } from '../../utils/visits/grid';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { ReadingGrid } from './ReadingGrid';
import { ReadingPad } from './ReadingPad';
import { VisitNotes } from './VisitNotes';

export function VisitFormScreen({ route }: StackProps<'VisitForm'>): ReactElement {
  const [saved, setSaved] = useState(0);
  const occasion = saved ? 'nextLetter' : 'clinic';
  return <OneVisit key={saved} params={route.params} occasion={occasion} onAnother={() => setSaved(saved + 1)} />;
}

function OneVisit(props: { params: RecordParams; occasion: Occasion; onAnother: () => void }): ReactElement {
  const title = props.params.recordId ? 'Edit visit' : 'New visit';
  return (
    <FormLoader title={title} from={useVisitSubject(props.params, props.occasion)}>
      {subject => <VisitForm title={title} subject={subject} onAnother={props.onAnother} />}
    </FormLoader>
  );
}

function VisitForm({
  title,
  subject,
  onAnother,
}: {
  title: string;
  subject: VisitSubject;
  onAnother: () => void;
}): ReactElement {
  const { patient, isStored, initialValues, draft, otherVisits, otherReadings } = subject;
  const { form, deleteVisit } = useVisitForm(subject);
  const pad = usePad(form.formik, isStored ? null : nextCell(draft ?? initialValues));
  const [restored, setRestored] = useState(!!draft);
  const day = parseDay(form.formik.values.date, deviceCalendar());

  async function startAgain(): Promise<void> {
    const message = 'What was restored will be discarded.';
    if (!(await ask({ title: 'Start again?', message, yes: 'Discard', destructive: true }))) return;
    form.formik.resetForm();
    pad.moveTo(isStored ? null : nextCell(initialValues));
    setRestored(false);
  }

  return (
    <FormScreen
      title={title}
      person={patient}
      form={form}
      dock={<ReadingPad pad={pad} />}
      beside={
        !isStored && (
          <Button compact kind="quiet" label="Save and add another" onPress={() => form.saveAndLeave(onAnother)} />
        )
      }
      remove={isStored ? { label: 'Delete visit', onPress: deleteVisit } : null}
    >
      {restored && (
        <Notice
          message="Your unsaved visit was restored."
          action={<Button compact kind="quiet" label="Start again" onPress={startAgain} />}
        />
      )}
      <Column gap={2}>
        <DateField name="date" label="Visit date" onFocus={pad.stepAside} />
        {day.ok && otherVisits.some(visit => visit.date === day.value) && (
          <Notice mood="amber" message={`There is already a visit on ${formatDay(day.value)}.`} />
        )}
        <ReadingGrid pad={pad} earlier={otherReadings.filter(reading => !reading.home)} />
      </Column>
      <VisitNotes onFocus={pad.stepAside} />
    </FormScreen>
  );
}
