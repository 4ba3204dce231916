import type { PreviewStore } from '../../src/services/device/previewContract';
import type { Db } from '../../src/services/records/connection';
import { forEachPage } from '../../src/services/records/everything';
import { RECORD_KINDS } from '../../src/services/records/rows';

/** Every record in the order of entry, for comparing. A restore renames previews, so each name gives way to its PNG. */
export async function contentsOf(db: Db, previews: Pick<PreviewStore, 'read'>): Promise<Record<string, object[]>> {
  async function withPng(record: object): Promise<object> {
    if (!('previewPath' in record)) return record;
    const { previewPath, ...drawing } = record;
    const png = await previews.read(String(previewPath));
    return { ...drawing, png: png && Buffer.from(png).toString('base64') };
  }

  const contents: Record<string, object[]> = {};
  for (const kind of RECORD_KINDS) {
    const found: object[] = (contents[kind] = []);
    await forEachPage(db, kind, async records => void found.push(...(await Promise.all(records.map(withPng)))));
  }
  return contents;
}
