import type { Drawing } from '../../types/records';
import { dayOf } from '../../utils/calendar';
import { checkDay } from '../../utils/dateEntry';
import { DRAWING_DATE } from '../../utils/drawing/drawingForm';
import { checkStrokes } from '../../utils/drawing/strokes';
import { valueOf } from '../../utils/parsed';
import { newId } from '../device/ids';
import { previews } from '../device/previews';
import type { Db } from '../records/connection';
import { deleteRecord, getRecord, putRecords } from '../records/store';
import { requireOwner } from '../records/treatment/owner';
import { requireLinkable } from '../records/visitLinks';
import { dropPreviews } from './sweep';

/** The PNG gets a fresh name and the old one goes after the commit, so a failure at any step leaves a whole drawing. */
export async function saveDrawing(
  db: Db,
  drawing: Omit<Drawing, 'previewPath'>,
  png: Uint8Array<ArrayBuffer>,
): Promise<void> {
  valueOf(checkStrokes(drawing.strokes));
  const previewPath = `${newId()}.png`;
  const replaced = await db
    .transaction(async trx => {
      const { dob } = await requireOwner(trx, 'drawing', drawing);
      valueOf(checkDay(drawing.date, DRAWING_DATE, { dob, today: dayOf(new Date()) }));
      await requireLinkable(trx, drawing.patientId, drawing.visitId);
      const stored = await getRecord(trx, 'drawing', drawing.id);
      await previews.write(previewPath, png);
      await putRecords(trx, 'drawing', [{ ...drawing, previewPath }]);
      return stored;
    })
    .catch(async (error: unknown) => {
      await dropPreviews([{ previewPath }]);
      throw error;
    });
  if (replaced) await dropPreviews([replaced]);
}

export async function deleteDrawing(db: Db, drawing: Drawing): Promise<void> {
  await deleteRecord(db, 'drawing', drawing.id);
  await dropPreviews([drawing]);
}
