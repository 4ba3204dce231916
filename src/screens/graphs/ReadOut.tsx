import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EyeLabel } from '../../components/EyeLabel';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useOpenSitting } from '../../hooks/graphs/useOpenSitting';
import { RADIUS } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { EYES } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import type { Sitting } from '../../utils/charts/readOut';
import { dotted } from '../../utils/text';
import { ReadingLine } from './ReadingLine';

/** The visit under a chart's cursor. It sits above the chart, clear of the finger, and opens the visit. */
export function ReadOut({ sitting }: { sitting: Sitting }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-live="polite" onPress={useOpenSitting(sitting)} style={styles.box}>
      <View style={[styles.line, styles.head]}>
        <Text variant="tag">{dotted(formatDay(sitting.date), sitting.time)}</Text>
        <Row gap={2} style={styles.link}>
          <Text variant="tag" tone="accentText" style={styles.link}>
            {sitting.home ? 'Open home reading' : 'Open visit'}
          </Text>
          <Icon name="arrow-forward" size={14} />
        </Row>
      </View>
      {EYES.map(eye => {
        const own = sitting.readings.filter(reading => reading.eye === eye);
        return (
          <View key={eye} style={styles.line}>
            <View style={styles.eyeName}>
              <EyeLabel eye={eye} />
            </View>
            {own.map(reading => (
              <ReadingLine key={reading.id} reading={reading} brief={own.length > 1} />
            ))}
            {!own.length && <Text variant="caption">Not measured</Text>}
          </View>
        );
      })}
    </Tappable>
  );
}

const useStyles = themed(({ page }) => ({
  box: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.field, backgroundColor: page },
  head: { justifyContent: 'space-between' },
  link: { flexShrink: 1 },
  // As high without a reading as with one, so that the chart stays still under a sliding finger.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: 22, columnGap: 10 },
  eyeName: { minWidth: 74 },
}));
