import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabStrip } from '../../components/TabStrip';
import { useShownPatient } from '../../context/shownPatient';
import { themed } from '../../theme/themed';
import type { Patient } from '../../types/records';
import { personLabel } from '../../utils/person';

interface Props {
  family: Patient[];
  onSwitch: (patientId: string) => void;
}

export function MemberSwitcher({ family, onSwitch }: Props): ReactNode {
  const styles = useStyles();
  const shown = useShownPatient();
  if (family.length < 2) return null;
  // A relation is enough, unless two members share it.
  const isTelling = ({ relation }: Patient): boolean =>
    family.filter(other => other.relation === relation).length === 1;
  const tabs = family.map(member => ({
    id: member.id,
    label: member.relation && isTelling(member) ? member.relation : personLabel(member),
    spoken: personLabel(member),
    chosen: member.id === shown.id,
    onPress: () => onSwitch(member.id),
  }));
  return (
    <View style={styles.band}>
      <TabStrip label="Switch member" tabs={tabs} />
    </View>
  );
}

const useStyles = themed(({ wash }) => ({ band: { marginBottom: -6, backgroundColor: wash, zIndex: 1 } }));
