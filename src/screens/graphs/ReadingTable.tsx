import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { EyeLabel } from '../../components/EyeLabel';
import { Column } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useOpenSitting } from '../../hooks/graphs/useOpenSitting';
import { useAcuityUnit } from '../../hooks/usePreferences';
import { RADIUS, TOUCH_TARGET } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import { EYES, type Eye, type Reading } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { speakReading, type Sitting } from '../../utils/charts/readOut';
import { dotted } from '../../utils/text';
import { ReadingLine } from './ReadingLine';

const DATE_WIDTH = 90;
/** At the usual text size. On a narrower screen, the date goes above the eyes. */
const THREE_COLUMNS_FROM = 320;

export function TableHead(): ReactElement {
  return <Cells style={useStyles().head}>{eye => <EyeLabel eye={eye} />}</Cells>;
}

export const TableRow = memo(function TableRow({ sitting, last }: { sitting: Sitting; last: boolean }): ReactElement {
  const styles = useStyles();
  const date = (
    <Tappable accessibilityHint="Opens this record" onPress={useOpenSitting(sitting)} style={styles.date}>
      <Text variant="tag" tone="accentText">
        {formatDay(sitting.date)}
      </Text>
      {sitting.home && <Text variant="caption">{dotted('Home', sitting.time)}</Text>}
    </Tappable>
  );
  return (
    <Cells date={date} style={last && styles.last}>
      {eye => <EyeCell readings={sitting.readings.filter(reading => reading.eye === eye)} />}
    </Cells>
  );
});

function EyeCell({ readings }: { readings: Reading[] }): ReactNode {
  const unit = useAcuityUnit();
  if (!readings.length)
    return (
      <Text aria-hidden tone="quiet">
        —
      </Text>
    );
  return readings.map(reading => (
    <View key={reading.id} accessible role="group" aria-label={speakReading(reading, unit)}>
      <ReadingLine reading={reading} />
    </View>
  ));
}

function Cells(props: {
  date?: ReactNode;
  style: StyleProp<ViewStyle>;
  children: (eye: Eye) => ReactNode;
}): ReactElement {
  const textScale = useTextScale();
  const beside = useWindowDimensions().width >= THREE_COLUMNS_FROM * textScale;
  return (
    <View style={[useStyles().row, props.style]}>
      <View style={{ width: beside ? DATE_WIDTH * textScale : '100%' }}>{props.date}</View>
      {EYES.map(eye => (
        <Column key={eye} fill gap={4}>
          {props.children(eye)}
        </Column>
      ))}
    </View>
  );
}

const useStyles = themed(({ card, line }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    padding: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: line,
    backgroundColor: card,
  },
  head: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  date: { minHeight: TOUCH_TARGET, marginVertical: -10, paddingVertical: 12 },
}));
