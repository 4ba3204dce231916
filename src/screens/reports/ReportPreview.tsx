import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Footer } from '../../components/Page';
import { ReportView } from '../../components/reports/ReportView';
import { useReportOutput } from '../../hooks/reports/useReportOutput';
import type { Loadable } from '../../types/loadable';
import type { Report } from '../../utils/reports/model';

interface Props {
  from: Loadable<Report>;
  /** Controls that change the report, pinned above Print and Share. */
  options?: ReactNode;
}

/** The body of every screen that previews a report. */
export function ReportPreview({ from, options }: Props): ReactElement {
  const { busy, send } = useReportOutput();
  return (
    <Loaded from={from}>
      {report => (
        <>
          <ReportView report={report} />
          <Footer>
            {options}
            <Row wrap>
              <Button
                grow
                kind="secondary"
                icon="print-outline"
                label="Print"
                busy={busy === 'print'}
                onPress={() => send('print', report)}
              />
              <Button
                grow
                icon="share-outline"
                label="Share"
                busy={busy === 'share'}
                onPress={() => send('share', report)}
              />
            </Row>
          </Footer>
        </>
      )}
    </Loaded>
  );
}
