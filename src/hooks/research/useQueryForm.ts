import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { ask } from '../../stores/prompts';
import type { Query } from '../../types/query';
import type { QueryField } from '../../types/records';
import { deviceCalendar } from '../../utils/dateEntry';
import { blankCondition, queryOf, querySchema, queryValues, type QueryValues } from '../../utils/research/queryForm';
import { useAcuityUnit } from '../usePreferences';

export interface QueryForm {
  formik: FormikContextType<QueryValues>;
  /** Hands over the query if every condition is finished, and otherwise marks those that are not. */
  submit: (then: (query: Query) => void) => void;
  addCondition: () => void;
  removeCondition: (index: number) => void;
  /** Starts a condition again, since 21 mmHg means nothing as a diagnosis. */
  changeField: (index: number, field: QueryField) => void;
  /** Puts a saved query in the builder, asking first if that would lose typed values. */
  load: (query: Query) => Promise<void>;
  /** How many times one has been put there. */
  loads: number;
}

export function useQueryForm(): QueryForm {
  const unit = useAcuityUnit();
  const [initialValues] = useState<QueryValues>({ logic: 'AND', conditions: [blankCondition('diagnosis', unit)] });
  const formik = useFormik({
    initialValues,
    validationSchema: () => querySchema(deviceCalendar()),
    onSubmit: async values => queryOf(values, deviceCalendar()),
  });
  const [loads, setLoads] = useState(0);
  const { conditions } = formik.values;

  function setConditions(next: QueryValues['conditions']): void {
    // Forgetting the last Run keeps a new condition from being marked before anything is typed in it.
    formik.setFormikState(state => ({ ...state, submitCount: 0, touched: {} }));
    void formik.setFieldValue('conditions', next);
  }

  return {
    formik,
    submit: then => void formik.submitForm().then((query?: Query) => query && then(query)),
    addCondition: () => setConditions([...conditions, blankCondition('diagnosis', unit)]),
    removeCondition: index => setConditions(conditions.filter((_, at) => at !== index)),
    changeField: (index, field) =>
      setConditions(
        conditions.map((one, at) => (at === index && field !== one.field ? blankCondition(field, unit) : one)),
      ),
    async load(query) {
      const typed = formik.dirty && conditions.some(({ value, upper }) => value || upper);
      const question = {
        title: 'Replace the conditions?',
        message: 'The ones you typed will be lost.',
        yes: 'Replace',
      };
      if (typed && !(await ask(question))) return;
      formik.resetForm({ values: queryValues(query, unit) });
      setLoads(count => count + 1);
    },
    loads,
  };
}
