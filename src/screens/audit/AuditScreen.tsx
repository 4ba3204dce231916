import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { useAuditCases, useAuditForm, useAuditSummary, useProcedureTypes } from '../../hooks/research/useAudit';
import { useModeWords } from '../../hooks/usePreferences';
import type { AuditFilter } from '../../types/audit';
import { formatRange } from '../../utils/calendar';
import { TabScreen } from '../common/frames';
import { AuditFigures } from './AuditFigures';
import { AuditFilters } from './AuditFilters';
import { CaseCard } from './CaseCard';

export function AuditScreen(): ReactElement {
  const { navigate } = useNavigation();
  const types = useProcedureTypes();
  const { formik, filter } = useAuditForm();
  const cases = useAuditCases(filter);
  const summary = useAuditSummary(filter);
  const exportButton = filter && !!summary.data?.count && (
    <RoundButton
      kind="primary"
      icon="share-outline"
      label="Export PDF"
      onPress={() => navigate('AuditReport', filter)}
    />
  );

  return (
    <TabScreen
      title="Audit"
      subtitle={filter && types.data?.length ? formatRange(filter) : 'Procedures and their outcomes'}
      actions={exportButton}
    >
      <Loaded from={types}>
        {recorded =>
          recorded.length ? (
            <FormikProvider value={formik}>
              <CardList
                // Cases wait for the figures, which would push them down from under a finger.
                data={summary.data && !cases.error ? cases.data : undefined}
                renderItem={({ item }) => <CaseCard item={item} />}
                onEndReached={cases.loadMore}
                ListHeaderComponent={
                  <Column gap={10}>
                    <AuditFilters types={recorded} filter={filter} />
                    {summary.data?.count ? <AuditFigures summary={summary.data} /> : null}
                  </Column>
                }
                ListEmptyComponent={
                  <Loaded<unknown> from={summary.data?.count ? cases : summary}>
                    {() => <NoCases filter={filter} />}
                  </Loaded>
                }
              />
            </FormikProvider>
          ) : (
            <NoProcedures />
          )
        }
      </Loaded>
    </TabScreen>
  );
}

function NoCases({ filter }: { filter: AuditFilter | null }): ReactNode {
  if (!filter)
    return <EmptyState icon="calendar-outline" title="Choose a period" message="Enter its first and last day." />;
  const message = filter.type ? 'Try a longer period, or another type.' : 'Try a longer period, or All time.';
  return <EmptyState icon="calendar-outline" title="No procedures in this period" message={message} />;
}

function NoProcedures(): ReactElement {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No procedures yet"
      message={`Open a ${useModeWords().one} and add one under Procedures. Counts, complications and outcomes will show here.`}
    />
  );
}
