import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EYE_NAMES } from '../data/labels';
import { EYES, type Eye } from '../types/records';
import { EyeLabel } from './EyeLabel';
import { Column, Row } from './layout';

/** A column for each eye, under its name. The right eye is on the left, as on a clinic chart. */
export function EyeColumns({ gap = 2, children }: { gap?: number; children: (eye: Eye) => ReactNode }): ReactElement {
  return (
    <Row gap={12} style={styles.columns}>
      {EYES.map(eye => (
        <Column key={eye} fill gap={gap} role="group" aria-label={EYE_NAMES[eye]}>
          <EyeLabel eye={eye} />
          {children(eye)}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
