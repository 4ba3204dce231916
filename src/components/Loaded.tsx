import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../theme/themed';
import type { Loadable } from '../types/loadable';
import { explainFailure } from '../utils/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<T> {
  from: Loadable<T>;
  failureTitle?: string;
  children: (data: T) => ReactNode;
}

/** Shows a read's busy and failed states, and its children once the data is there. */
export function Loaded<T>({ from, failureTitle = 'Could not read the records', children }: Props<T>): ReactNode {
  const { data, error, refetch } = from;
  if (error) return <Failed title={failureTitle} error={error} onRetry={refetch} />;
  return data === undefined ? <Spinner /> : children(data);
}

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette().accentText} style={styles.spinner} />;
}

export function Failed({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" mood="alert" title={title} message={explainFailure(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } });
