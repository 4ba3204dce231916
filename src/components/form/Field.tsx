import { FormikContext, type FormikContextType } from 'formik';
import { use, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { Reveal } from './FormScroll';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children?: ReactNode;
}

/** A label above a control, and its error or hint below. A refused save scrolls to the first error. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  const view = useRef<View>(null);
  const reveal = use(Reveal);
  const form = use(FormikContext) as FormikContextType<unknown> | undefined;
  const finishedSaves = form && !form.isSubmitting ? form.submitCount : 0;
  const revealError = useEffectEvent(() => error && reveal(view.current));
  useEffect(() => {
    if (finishedSaves) revealError();
  }, [finishedSaves]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap={4}>
          <Icon name="alert-circle" size={15} tone="alert" />
          <Text variant="caption" tone="alert" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 5 }, error: { flex: 1 } });
