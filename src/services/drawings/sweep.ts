import type { Drawing } from '../../types/records';
import { previews } from '../device/previews';
import type { Db } from '../records/connection';
import { sql } from '../records/sql';

/**
 * Removes the PNGs that no drawing names. It holds the database while it works, so a PNG that is written inside the
 * transaction that adds its row is never taken for a stray.
 */
export const sweepPreviews = (db: Db): Promise<void> =>
  db.transaction(async trx => {
    const files = await previews.list();
    if (!files.length) return;
    const rows = await trx.query<Pick<Drawing, 'previewPath'>>(sql`SELECT previewPath FROM drawing`);
    const named = new Set(rows.map(row => row.previewPath));
    await previews.remove(files.filter(file => !named.has(file)));
  });

/** Removes PNGs whose rows are gone. That change stands even if a file will not go, which the next start sweeps up. */
export const dropPreviews = (drawings: readonly Pick<Drawing, 'previewPath'>[]): Promise<void> =>
  previews.remove(drawings.map(drawing => drawing.previewPath)).catch(() => undefined);
