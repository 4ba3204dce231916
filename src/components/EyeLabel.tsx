import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EYE_NAMES } from '../data/labels';
import { themed } from '../theme/themed';
import type { Side } from '../types/records';
import { Row } from './layout';
import { Text } from './Text';

/** Names an eye with the mark that it has on graphs: a circle for the right, a square for the left. */
export function EyeLabel({ eye }: { eye: Side }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={5}>
      {eye !== 'OS' && <View style={styles.circle} />}
      {eye !== 'OD' && <View style={styles.square} />}
      <Text variant="tag" tone={eye === 'OU' ? 'text' : eye} style={styles.name}>
        {EYE_NAMES[eye]}
      </Text>
    </Row>
  );
}

const useStyles = themed(({ OD, OS }) => ({
  circle: { width: 9, height: 9, borderRadius: 5, backgroundColor: OD },
  square: { width: 8, height: 8, backgroundColor: OS },
  name: { flexShrink: 1 },
}));
