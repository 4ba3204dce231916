import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { Sheet } from '../../components/Sheet';
import { changeGraphView } from '../../stores/graphView';
import type { DayRange } from '../../types/records';
import { deviceCalendar } from '../../utils/dateEntry';
import { rangeSchema, rangeValues, typedRange } from '../../utils/rangeForm';

export function RangeSheet({ initial, onClose }: { initial: DayRange; onClose: () => void }): ReactElement {
  const formik = useFormik({
    initialValues: rangeValues(initial),
    validationSchema: () => rangeSchema(deviceCalendar()),
    onSubmit(values) {
      changeGraphView({ range: typedRange(values, deviceCalendar()) });
      onClose();
    },
  });
  return (
    <Sheet title="Custom range" subtitle="Both days are included" onClose={onClose}>
      <FormikProvider value={formik}>
        <DateField name="from" label="From" />
        <DateField name="to" label="To" future />
        <Button label="Show range" onPress={formik.submitForm} />
      </FormikProvider>
    </Sheet>
  );
}
