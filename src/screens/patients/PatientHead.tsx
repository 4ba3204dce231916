import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button, RoundButton } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { useToday } from '../../hooks/useToday';
import { COLUMN, GUTTER } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useIsTight } from '../../theme/tight';
import { allergyText, hasAllergy, personFacts } from '../../utils/person';

const ONE_LINE_CHARS = 16;

/** Who this is, above every tab. Allergies come first, so that they stay in view when the rest has to scroll. */
export function PatientHead(): ReactElement {
  const styles = useStyles();
  const patient = useShownPatient();
  const today = useToday();
  const tight = useIsTight();
  const { navigate } = useNavigation();
  const addVisit = { label: 'Add visit', onPress: () => navigate('VisitForm', { patientId: patient.id }) };
  const allergic = hasAllergy(patient.allergies);
  return (
    <View style={styles.band}>
      <ScrollView key={patient.id} tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <Row gap={10}>
          {!tight && <Avatar name={patient.name} />}
          <Column fill gap={0}>
            <Text
              role="heading"
              aria-level={2}
              variant={tight || patient.name.length > ONE_LINE_CHARS ? 'name' : 'figure'}
              numberOfLines={3}
            >
              {patient.name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {personFacts(patient, today)}
            </Text>
          </Column>
          {tight ? <RoundButton kind="primary" icon="add" {...addVisit} /> : <Button compact {...addVisit} />}
        </Row>
        <Row wrap gap={6}>
          <Pill
            mood={allergic ? 'alert' : 'neutral'}
            icon={allergic ? 'warning' : undefined}
            label={`Allergies: ${allergyText(patient.allergies)}`}
          />
          {patient.relation ? <Pill mood="solid" label={patient.relation} /> : null}
          {patient.diagnoses.map(diagnosis => (
            <Pill key={diagnosis} mood="onWash" label={diagnosis} />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = themed(({ wash }) => ({
  band: { maxHeight: '36%', backgroundColor: wash },
  content: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER.list, paddingVertical: 10 },
}));
