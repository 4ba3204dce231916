import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { useToday } from '../../hooks/useToday';
import { COLUMN, GUTTER } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import { allergyText, hasAllergy, personFacts } from '../../utils/person';

/** Who this is, and their allergies, above every tab. */
export function PatientHead(): ReactElement {
  const styles = useStyles();
  const patient = useShownPatient();
  const today = useToday();
  const textScale = useTextScale();
  const { navigate } = useNavigation();
  const allergic = hasAllergy(patient.allergies);
  return (
    <View style={styles.band}>
      <ScrollView key={patient.id} tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <Row wrap gap={10}>
          <Avatar name={patient.name} />
          <Column fill gap={0} style={{ minWidth: 110 * textScale }}>
            <Text role="heading" aria-level={2} variant="figure">
              {patient.name}
            </Text>
            <Text variant="caption">{personFacts(patient, today)}</Text>
          </Column>
          <Button compact label="Add visit" onPress={() => navigate('VisitForm', { patientId: patient.id })} />
        </Row>
        <Row wrap gap={6}>
          {patient.relation ? <Pill mood="solid" label={patient.relation} /> : null}
          <Pill
            mood={allergic ? 'alert' : 'neutral'}
            icon={allergic ? 'warning' : undefined}
            label={`Allergies: ${allergyText(patient.allergies)}`}
          />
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
