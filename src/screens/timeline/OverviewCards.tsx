import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { useToday } from '../../hooks/useToday';
import type { Overview } from '../../types/views';
import { formatDay } from '../../utils/calendar';
import { careFacts } from '../../utils/family/care';
import { SERIES } from '../../utils/family/latest';
import { Explanations } from './Explanations';
import { TrendCard } from './TrendCard';

/** Where the person stands today: latest values, treatment, next review and background. */
export function OverviewCards({ overview }: { overview: Overview }): ReactElement {
  const { navigate } = useNavigation();
  const patient = useShownPatient();
  const { treatment, reviews } = careFacts(overview, useToday());
  return (
    <Column gap={10}>
      {SERIES.map(series => (
        <TrendCard key={series} series={series} readings={overview.readings} />
      ))}
      {treatment.length > 0 && (
        <Card role="group" aria-label="Current treatment">
          <Text variant="section">Current treatment</Text>
          {treatment.map(({ id, name, detail }) => (
            <Column key={id} gap={0}>
              <Text variant="strong">{name}</Text>
              <Text variant="caption">{detail}</Text>
            </Column>
          ))}
        </Card>
      )}
      <Card>
        {reviews.map(review => (
          <Fact key={review} label="Review due" text={review} />
        ))}
        <Fact label="Born" text={formatDay(patient.dob)} />
        <Fact label="Family history" text={patient.familyHistory} />
        <Fact label="Risk factors" text={patient.riskFactors.join(', ')} />
      </Card>
      <Row wrap>
        <Button
          compact
          grow
          kind="secondary"
          label="Home reading"
          spoken="Add home reading"
          icon="add"
          onPress={() => navigate('HomeReadingForm', { patientId: patient.id })}
        />
        <Explanations />
      </Row>
    </Column>
  );
}
