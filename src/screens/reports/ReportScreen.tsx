import type { ReactElement } from 'react';
import { useReport } from '../../hooks/reports/useReport';
import { usePatient } from '../../hooks/usePatients';
import type { StackProps } from '../../navigation/routes';
import { personLabel } from '../../utils/person';
import { PushedScreen } from '../common/frames';
import { ReportPreview } from './ReportPreview';

export function ReportScreen({ route: { params } }: StackProps<'Report'>): ReactElement {
  const { data: patient } = usePatient(params.patientId);
  return (
    <PushedScreen
      title={params.kind === 'summary' ? 'Summary' : 'Report preview'}
      subtitle={patient?.id === params.patientId ? personLabel(patient) : undefined}
    >
      <ReportPreview from={useReport(params)} />
    </PushedScreen>
  );
}
