import { readChartRecords } from '../../services/records/chartRecords';
import type { Loadable } from '../../types/loadable';
import type { ChartRecords } from '../../utils/charts/chart';
import { useRead } from '../useRecords';

export const useChartRecords = (patientId: string): Loadable<ChartRecords> =>
  useRead(['charts', patientId], db => readChartRecords(db, patientId));
