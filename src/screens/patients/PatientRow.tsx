import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import type { ListedPatient } from '../../types/views';
import { lastVisitText, personFacts } from '../../utils/person';
import { dotted } from '../../utils/text';
import { DraftPill } from './DraftPill';

export const PatientRow = memo(function PatientRow({ patient }: { patient: ListedPatient }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { id: patientId, name, diagnoses, lastVisit } = patient;
  return (
    <Card style={styles.card}>
      <Tappable onPress={() => navigation.navigate('Patient', { patientId })} style={styles.person}>
        <Avatar name={name} />
        <Column fill gap={1}>
          <Text variant="name">{name}</Text>
          <Text variant="caption">{dotted(patient.relation, personFacts(patient, today))}</Text>
          {diagnoses.length > 0 && (
            <Text variant="tag" tone="accentText" numberOfLines={2}>
              {diagnoses.join(', ')}
            </Text>
          )}
          <Text variant="caption">{lastVisitText(lastVisit)}</Text>
          {patient.hasDraft && <DraftPill />}
        </Column>
      </Tappable>
      <RoundButton
        icon="create-outline"
        label={`Log visit for ${name}`}
        onPress={() => navigation.navigate('VisitForm', { patientId })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 14, gap: 0, overflow: 'hidden' },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, paddingRight: 8 },
});
