import { AuditReportScreen } from '../../screens/audit/AuditReportScreen';
import { AuditScreen } from '../../screens/audit/AuditScreen';
import { QueryResultsScreen } from '../../screens/query/QueryResultsScreen';
import { QueryScreen } from '../../screens/query/QueryScreen';
import type { AuditFilter } from '../../types/audit';
import type { Query } from '../../types/query';
import type { Area } from './area';

declare module '../routes' {
  interface StackRouteMap {
    AuditReport: AuditFilter;
    QueryResults: { query: Query; name?: string };
  }
}

export const research: Area = {
  homeTabs: { Audit: AuditScreen, Query: QueryScreen },
  screens: { AuditReport: AuditReportScreen, QueryResults: QueryResultsScreen },
};
