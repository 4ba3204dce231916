import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { MAX_LINE_CHARS } from '../../data/limits';
import { useNameQuery } from '../../hooks/research/useSavedQueries';
import type { Query } from '../../types/query';
import type { SavedQuery } from '../../types/records';
import { explainFailure } from '../../utils/failure';
import { describeQuery } from '../../utils/research/queryText';

/** Asks for the name of a new query, or for a saved one's new name. */
export function NameSheet({ query, onClose }: { query: Query | SavedQuery; onClose: () => void }): ReactElement {
  const nameQuery = useNameQuery();
  const saved = 'name' in query;
  const formik = useFormik({
    initialValues: { name: saved ? query.name : '' },
    onSubmit: ({ name }, { setFieldError }) =>
      nameQuery(query, name).then(onClose, (error: unknown) => setFieldError('name', explainFailure(error))),
  });
  return (
    <Sheet title={saved ? 'Rename query' : 'Save query'} subtitle={describeQuery(query)} onClose={onClose}>
      <FormikProvider value={formik}>
        <TextField
          autoFocus
          name="name"
          label="Query name"
          maxLength={MAX_LINE_CHARS}
          onSubmitEditing={formik.submitForm}
        />
      </FormikProvider>
      <Button label="Save" busy={formik.isSubmitting} onPress={formik.submitForm} />
    </Sheet>
  );
}
