import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { EYE_NAMES } from '../../data/labels';
import { TOUCH_TARGET } from '../../theme/scales';
import { themed } from '../../theme/themed';
import type { Target } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { latestTargets } from '../../utils/charts/targets';
import { describePressure } from '../../utils/pressure';

export function AddTarget(): ReactElement {
  const { navigate } = useNavigation();
  const patientId = useShownPatient().id;
  const add = (): void => navigate('TargetForm', { patientId });
  return <Button compact grow kind="secondary" icon="add" label="Add target" onPress={add} />;
}

/** Each eye's latest target, which opens for editing. Earlier ones are on the Timeline. */
export function CurrentTargets({ targets }: { targets: readonly Target[] }): ReactElement[] {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return latestTargets(targets).map(({ id, patientId, eye, value, date }) => {
    const [what, since] = [`${EYE_NAMES[eye]} target ${describePressure(value)}`, `from ${formatDay(date)}`];
    return (
      <Tappable
        key={id}
        aria-label={`${what} ${since}`}
        onPress={() => navigate('TargetForm', { patientId, recordId: id })}
        style={styles.row}
      >
        <Text variant="tag" style={styles.words}>
          {what} <Text variant="caption">{since}</Text>
        </Text>
        <Icon name="pencil" size={16} />
      </Tappable>
    );
  });
}

const useStyles = themed(({ line }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    marginBottom: -8,
    borderTopWidth: 1,
    borderTopColor: line,
  },
  words: { flex: 1 },
}));
