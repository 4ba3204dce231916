import type { ChartRecords } from '../../utils/charts/chart';
import type { Db } from './connection';
import { listReadings } from './readings';
import { listRecords } from './store';

/** All that one person's graphs show. */
export async function readChartRecords(db: Db, patientId: string): Promise<ChartRecords> {
  const [readings, medications, procedures, targets] = await Promise.all([
    listReadings(db, patientId),
    listRecords(db, 'medication', patientId),
    listRecords(db, 'procedure', patientId),
    listRecords(db, 'target', patientId),
  ]);
  return { readings, medications, procedures, targets };
}
