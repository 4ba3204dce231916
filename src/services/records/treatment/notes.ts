import type { Annotation } from '../../../types/records';
import { dayOf } from '../../../utils/calendar';
import { checkDay } from '../../../utils/dateEntry';
import { valueOf } from '../../../utils/parsed';
import type { Db } from '../connection';
import { putRecords } from '../store';
import { requireLinkable } from '../visitLinks';
import { requireOwner } from './owner';

export const saveNote = (db: Db, note: Annotation, now = new Date()): Promise<void> =>
  db.transaction(async trx => {
    const { dob } = await requireOwner(trx, 'annotation', note);
    valueOf(checkDay(note.date, 'Note date', { dob, today: dayOf(now) }));
    await requireLinkable(trx, note.patientId, note.visitId);
    await putRecords(trx, 'annotation', [note]);
  });
