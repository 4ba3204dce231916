import { useState, type ReactElement } from 'react';
import { TickBox } from '../../components/TickBox';
import { useAuditReport } from '../../hooks/research/useAudit';
import type { StackProps } from '../../navigation/routes';
import { PushedScreen } from '../common/frames';
import { ReportPreview } from '../reports/ReportPreview';

export function AuditReportScreen({ route }: StackProps<'AuditReport'>): ReactElement {
  const [identify, setIdentify] = useState(false);
  return (
    <PushedScreen title="Audit report">
      <ReportPreview
        from={useAuditReport(route.params, identify)}
        options={<TickBox label="Include names, birth dates and IDs" ticked={identify} onChange={setIdentify} />}
      />
    </PushedScreen>
  );
}
