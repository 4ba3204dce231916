import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { useStopForm } from '../../hooks/treatment/useMedicationForm';
import type { Medication } from '../../types/records';
import { personLabel } from '../../utils/person';
import { describeRegimen } from '../../utils/treatment/medications';

export function StopSheet({ medication, onClose }: { medication: Medication; onClose: () => void }): ReactElement {
  const { formik, failure, saveAndLeave } = useStopForm(medication);
  return (
    <Sheet title={`Stop ${medication.name}`} subtitle={personLabel(useShownPatient())} onClose={onClose}>
      <Text>{describeRegimen(medication)}</Text>
      <FormikProvider value={formik}>
        <DateField future name="stop" label="Stop date" />
      </FormikProvider>
      {failure ? (
        <Notice mood="alert" message={failure} />
      ) : (
        <Notice message="It stays in the history and on the graphs." />
      )}
      <Button label="Stop medication" busy={formik.isSubmitting} onPress={() => saveAndLeave(onClose)} />
    </Sheet>
  );
}
