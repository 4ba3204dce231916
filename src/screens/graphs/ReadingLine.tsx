import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadingValue } from '../../components/ReadingValue';
import { Text } from '../../components/Text';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { Reading } from '../../types/records';
import { asEntered } from '../../utils/acuityDisplay';
import { otherScaleOf, qualifierOf } from '../../utils/charts/readOut';
import { dotted } from '../../utils/text';

/** A value with how it was measured and, unless `brief`, what it is on the other scale. */
export function ReadingLine({ reading, brief }: { reading: Reading; brief?: boolean }): ReactElement {
  const unit = useAcuityUnit();
  const detail = dotted(!brief && dotted(asEntered(reading, unit), otherScaleOf(reading, unit)), qualifierOf(reading));
  return (
    <View style={styles.line}>
      <ReadingValue reading={reading} unit={unit} />
      {detail ? (
        <Text variant="caption" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%', columnGap: 6 },
  detail: { flexShrink: 1 },
});
