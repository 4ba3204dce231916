import type { ReactElement } from 'react';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { usePad } from '../../hooks/visits/usePad';
import { useVisitForm } from '../../hooks/visits/useVisitForm';
import { useVisitSubject, type VisitSubject } from '../../hooks/visits/useVisitSubject';
import type { StackProps } from '../../navigation/routes';
import { parseTime } from '../../utils/dateEntry';
import { nextCell } from '../../utils/visits/grid';
import { FormLoader, FormScreen } from '../common/FormScreen';
import { ReadingGrid } from './ReadingGrid';
import { ReadingPad } from './ReadingPad';

const TITLE = 'Home reading';

export function HomeReadingScreen({ route }: StackProps<'HomeReadingForm'>): ReactElement {
  return (
    <FormLoader title={TITLE} from={useVisitSubject(route.params, 'home')}>
      {subject => <HomeReadingForm subject={subject} />}
    </FormLoader>
  );
}

function HomeReadingForm({ subject }: { subject: VisitSubject }): ReactElement {
  const { patient, isStored, initialValues, otherReadings } = subject;
  const { form, deleteVisit } = useVisitForm(subject);
  const pad = usePad(form.formik, isStored ? null : nextCell(initialValues));
  const time = parseTime(form.formik.values.time);
  return (
    <FormScreen
      title={TITLE}
      person={patient}
      form={form}
      dock={<ReadingPad pad={pad} />}
      remove={isStored ? { label: 'Delete home reading', onPress: deleteVisit } : null}
    >
      <ReadingGrid pad={pad} earlier={otherReadings.filter(reading => reading.home)} />
      <TextField
        name="time"
        label="Time"
        hint={time.ok ? `${time.value} on the 24-hour clock` : 'Such as 14:30 or 2:30 pm'}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onFocus={pad.stepAside}
      />
      <DateField name="date" label="Date" onFocus={pad.stepAside} />
    </FormScreen>
  );
}
