import type { StackRoutes } from '../../navigation/routes';
import { readReport } from '../../services/reports/readReport';
import type { Loadable } from '../../types/loadable';
import type { Report } from '../../utils/reports/model';
import { useAcuityUnit } from '../usePreferences';
import { useRead } from '../useRecords';
import { useToday } from '../useToday';

export function useReport(wanted: StackRoutes['Report']): Loadable<Report> {
  const unit = useAcuityUnit();
  const today = useToday();
  return useRead(['report', wanted, unit, today], db => readReport(db, wanted, unit, today));
}
