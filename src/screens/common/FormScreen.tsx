import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormScroll } from '../../components/form/FormScroll';
import { Row } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { TapShield } from '../../components/TapShield';
import type { RecordForm } from '../../hooks/useRecordForm';
import type { Loadable } from '../../types/loadable';
import type { Patient } from '../../types/records';
import { personLabel } from '../../utils/person';
import { PushedScreen } from './frames';

interface Props<Values> {
  title: string;
  /** Whose record this is. Their relation and name stay pinned. */
  person: Patient | null;
  form: RecordForm<Values>;
  onSave?: () => void;
  /** Shown between the fields and the footer. */
  dock?: ReactNode;
  /** Another button beside Save. */
  beside?: ReactNode;
  /** For a stored record: the button's label, as in "Delete visit", and its action. */
  remove?: { label: string; onPress: () => void } | null;
  children: ReactNode;
}

export function FormScreen<Values>({ title, person, form, onSave, ...parts }: Props<Values>): ReactElement {
  const { formik, failure } = form;
  const refused = formik.submitCount > 0 && !formik.isValid ? 'Not saved. Check the marked fields.' : null;
  const problem = refused ?? failure;
  return (
    <FormikProvider value={formik}>
      <PushedScreen title={title} subtitle={person ? personLabel(person) : undefined}>
        <FormScroll>
          {parts.children}
          {parts.remove && <Button kind="dangerQuiet" icon="trash-outline" {...parts.remove} />}
        </FormScroll>
        {parts.dock}
        <Footer>
          {problem ? <Notice mood="alert" message={problem} /> : null}
          <Row wrap>
            {parts.beside}
            <Button grow label="Save" busy={formik.isSubmitting} onPress={onSave ?? form.saveAndLeave} />
          </Row>
        </Footer>
        <TapShield />
      </PushedScreen>
    </FormikProvider>
  );
}

/** Keeps the bar and its Back button on screen while a form's record is being read. */
export function FormLoader<T>(props: {
  title: string;
  from: Loadable<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const { title, from, children } = props;
  if (from.data !== undefined) return children(from.data);
  return (
    <PushedScreen title={title}>
      <Loaded from={from}>{children}</Loaded>
    </PushedScreen>
  );
}
