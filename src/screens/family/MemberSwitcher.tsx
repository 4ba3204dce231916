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

/** A longer relation would fill a small phone's strip, and hide the other members. */
const LONGEST_RELATION = 24;

/** A relation is enough, unless two members share it. */
function chipLabel(member: Patient, family: Patient[]): string {
  const { name, relation } = member;
  if (!relation || relation.length > Math.max(LONGEST_RELATION, name.length)) return name;
  return family.some(other => other !== member && other.relation === relation) ? personLabel(member) : relation;
}

export function MemberSwitcher({ family, onSwitch }: Props): ReactNode {
  const styles = useStyles();
  const shown = useShownPatient();
  if (family.length < 2) return null;
  const tabs = family.map(member => ({
    id: member.id,
    label: chipLabel(member, family),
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
