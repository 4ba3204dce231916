import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';
import { ask, type Question } from '../stores/prompts';
import { deviceCalendar, type Calendar } from '../utils/dateEntry';
import { explainFailure } from '../utils/failure';
import { useLeaveGuard } from './useLeaveGuard';

interface Options<Values> {
  initialValues: Values;
  schema: (calendar: Calendar) => Schema;
  /** Resolves to false when the user backed out, and the form should stay. */
  save: (values: Values, calendar: Calendar) => Promise<unknown>;
  onDiscard?: () => Promise<unknown>;
}

export interface RecordForm<Values> {
  formik: FormikContextType<Values>;
  /** Why the last save or delete failed. */
  failure: string | null;
  /** Saves, then leaves: back, unless `go` leads elsewhere. */
  saveAndLeave: (go?: () => void) => Promise<void>;
  /** Saves, then starts again from other values. */
  saveAndRestart: (next: () => Values) => Promise<void>;
  /** Asks, deletes, then goes back. */
  deleteAndLeave: (question: Pick<Question, 'title' | 'message'>, remove: () => Promise<unknown>) => Promise<void>;
}

/** What every form does: one save at a time, a failure that keeps what was typed, and a question before leaving. */
export function useRecordForm<Values extends FormikValues>(options: Options<Values>): RecordForm<Values> {
  const navigation = useNavigation();
  const [failure, setFailure] = useState<string | null>(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const busy = useRef(false);
  const formik = useFormik({
    initialValues: options.initialValues,
    validationSchema: () => options.schema(deviceCalendar()),
    onSubmit: async values => (await options.save(values, deviceCalendar())) !== false,
  });
  const liftGuard = useLeaveGuard(formik.dirty, options.onDiscard);

  async function run(work: () => Promise<unknown>, then: () => void): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setFailure(null);
    const done = await work().catch((error: unknown) => setFailure(explainFailure(error)));
    busy.current = false;
    if (done) then();
  }

  function leave(go: () => void = navigation.goBack): void {
    // The screen still takes taps while it slides away.
    busy.current = true;
    liftGuard();
    go();
  }

  return {
    formik,
    failure,
    saveAndLeave: go => run(formik.submitForm, () => leave(go)),
    saveAndRestart: next => run(formik.submitForm, () => formik.resetForm({ values: next() })),
    deleteAndLeave: (question, remove) =>
      run(
        async () => (await ask({ ...question, yes: 'Delete', destructive: true })) && remove().then(() => true),
        leave,
      ),
  };
}
