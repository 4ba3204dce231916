import type { ReactElement } from 'react';
import { RADIUS } from '../theme/scales';
import { themed } from '../theme/themed';
import type { Measurement } from '../types/records';
import type { AcuityUnit } from '../types/settings';
import { lowVisionGrade } from '../utils/acuityDisplay';
import { isAmber } from '../utils/pressure';
import { formatMeasurement } from '../utils/readings';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  reading: Measurement;
  unit: AcuityUnit;
  variant?: 'name' | 'heading' | 'figure';
}

/** A reading's value: amber above 30 mmHg, and flagged when it is CF, HM, LP or NLP. */
export function ReadingValue({ reading, unit, variant = 'name' }: Props): ReactElement {
  const styles = useStyles();
  const amber = reading.kind === 'IOP' && isAmber(reading.value);
  return (
    <Row gap={4} style={[styles.value, amber && styles.amber]}>
      <Text variant={variant} tone={amber ? 'amber' : 'text'} style={styles.text}>
        {formatMeasurement(reading, unit)}
      </Text>
      {lowVisionGrade(reading) && <Icon name="flag" size={13} tone="quiet" />}
    </Row>
  );
}

const useStyles = themed(({ amberWash }) => ({
  value: { alignSelf: 'flex-start', maxWidth: '100%' },
  text: { flexShrink: 1 },
  amber: { paddingHorizontal: 6, borderRadius: RADIUS.pill, backgroundColor: amberWash },
}));
