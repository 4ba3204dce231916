import { EYE_NAMES } from '../../data/labels';
import type { Target } from '../../types/records';
import { dayOf, formatDay } from '../../utils/calendar';
import { checkDay } from '../../utils/dateEntry';
import { Refusal, valueOf } from '../../utils/parsed';
import { checkPressure, describePressure } from '../../utils/pressure';
import type { Db } from './connection';
import { listRecords, putRecords } from './store';
import { requireOwner } from './treatment/owner';

/** With two on one day, nothing would say which of them holds. */
async function refuseSecondOfDay(db: Db, { id, patientId, eye, date }: Target): Promise<void> {
  const others = await listRecords(db, 'target', patientId);
  const rival = others.find(other => other.id !== id && other.eye === eye && other.date === date);
  if (!rival) return;
  throw new Refusal(
    `The ${EYE_NAMES[eye].toLowerCase()} already has a target of ${describePressure(rival.value)} ` +
      `from ${formatDay(date)}. Edit that one, or choose another date.`,
  );
}

/** Adds or replaces targets: all of them, or none. */
export const saveTargets = (db: Db, targets: readonly Target[], now = new Date()): Promise<void> =>
  db.transaction(async trx => {
    for (const target of targets) {
      const { dob } = await requireOwner(trx, 'target', target);
      valueOf(checkDay(target.date, 'Target date', { dob, today: dayOf(now) }));
      valueOf(checkPressure(target.value));
      await refuseSecondOfDay(trx, target);
      await putRecords(trx, 'target', [target]);
    }
  });
