import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EyeColumns } from '../../components/EyeColumns';
import { Row } from '../../components/layout';
import { ReadingValue } from '../../components/ReadingValue';
import { Text } from '../../components/Text';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { Eye, Reading } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { latestValues } from '../../utils/family/latest';
import { methodOf } from '../../utils/readings';
import { dotted } from '../../utils/text';

/** Each eye's latest acuity and pressure, each with its own date. */
export function LatestValues({ readings }: { readings: Reading[] }): ReactElement {
  const unit = useAcuityUnit();
  function valuesOf(eye: Eye): ReactNode {
    const values = latestValues(readings, eye);
    if (!values.length) return <Text variant="caption">Not measured</Text>;
    return values.map(reading => (
      <Row key={reading.kind} wrap gap={0} style={styles.dated}>
        <ReadingValue reading={reading} unit={unit} />
        <Text variant="caption">
          {dotted(
            formatDay(reading.date),
            reading.home && 'Home',
            reading.kind === 'VA' && !reading.corrected && methodOf(reading),
          )}
        </Text>
      </Row>
    ));
  }
  return <EyeColumns gap={4}>{valuesOf}</EyeColumns>;
}

const styles = StyleSheet.create({ dated: { columnGap: 5 } });
