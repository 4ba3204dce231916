import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EyeColumns } from '../../components/EyeColumns';
import { Text } from '../../components/Text';
import { EYE_NAMES } from '../../data/labels';
import { useToday } from '../../hooks/useToday';
import type { Procedure } from '../../types/records';
import { formatFromToday, formatMonth } from '../../utils/calendar';
import { summariseInjections } from '../../utils/treatment/procedures';

/** Each eye's course of injections, and the way to add its next one. */
export function InjectionsCard({
  patientId,
  procedures,
}: {
  patientId: string;
  procedures: Procedure[];
}): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const summaries = summariseInjections(procedures);
  return (
    <Card role="group" aria-label="Injections">
      <EyeColumns>
        {eye => {
          const course = summaries[eye];
          if (!course) return <Text variant="quiet">No injections recorded</Text>;
          return (
            <>
              <Text variant="label">
                <Text variant="figure">{course.count}</Text> {course.count === 1 ? 'injection' : 'injections'}
              </Text>
              <Text variant="label">Last: {formatFromToday(course.last, today)}</Text>
              <Text variant="caption">First: {formatMonth(course.first)}</Text>
              <Button
                compact
                label="Same again"
                spoken={`Same again, ${EYE_NAMES[eye].toLowerCase()}`}
                onPress={() => navigate('ProcedureForm', { patientId, repeatOf: course.lastId })}
                style={styles.again}
              />
              {course.lastDrug ? (
                <Text variant="caption" style={styles.drug}>
                  {course.lastDrug}
                </Text>
              ) : null}
            </>
          );
        }}
      </EyeColumns>
    </Card>
  );
}

const styles = StyleSheet.create({ again: { marginTop: 8 }, drug: { textAlign: 'center' } });
