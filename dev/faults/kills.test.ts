import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '../../src/services/records/database';
import { openNodeSqlite } from '../sqlite/nodeSqlite';
import { fingerprint } from './fingerprint';

const KILLS_PER_KIND = 10;
const scratch = fs.mkdtempSync(join(tmpdir(), 'eyefolk-kills-'));
/** The steps of a run that is left alone. */
let whole;

function run(fatalTouch = 0) {
  const folder = fs.mkdtempSync(join(scratch, 'run-'));
  const { stdout, stderr, signal } = spawnSync(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), join(__dirname, 'workload.ts'), fatalTouch],
    { cwd: folder, encoding: 'utf8', env: { ...process.env, TSX_TSCONFIG_PATH: join(__dirname, 'tsconfig.json') } },
  );
  expect({ stderr, signal }).toEqual({ stderr: '', signal: fatalTouch ? 'SIGKILL' : null });
  return { folder, confirmed: JSON.parse(`[${stdout.trim().split('\n')}]`) };
}

/**
 * node-sqlite3-wasm has one lock, a directory, for readers and writers alike. A kill leaves it behind, and a reader
 * takes its own lock for a live writer's, so it would never roll back a journal. Both are put right here, as a
 * phone's file locks would have it: no other process is writing.
 */
async function reopen(file) {
  fs.rmSync(`${file}.lock`, { recursive: true, force: true });
  const { accessSync } = fs;
  const access = jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => {
    if (path === `${file}.lock`) throw new Error('No writer holds the lock');
    accessSync(path, mode);
  });
  const sqlite = openNodeSqlite(file);
  return { raw: sqlite.raw, db: await connect(sqlite).finally(() => access.mockRestore()) };
}

beforeAll(() => void (whole = run().confirmed));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

test.each(['save', 'delete', 'restore'])(
  `killed at ${KILLS_PER_KIND} moments of a %s, the app has every confirmed step and no half of another`,
  async kind => {
    const moments = Array.from({ length: whole.at(-1).touches }, (_, index) => index + 1).filter(
      touch => whole.find(step => touch <= step.touches).kind === kind,
    );
    const some = fc.subarray(moments, { minLength: KILLS_PER_KIND, maxLength: KILLS_PER_KIND });
    let rolledBack = 0;

    for (const moment of fc.sample(some, { seed: 6, numRuns: 1, unbiased: true })[0]) {
      const { folder, confirmed } = run(moment);
      expect(confirmed).toEqual(whole.filter(step => step.touches < moment));

      const file = join(folder, 'eyefolk.db');
      const asLeft = fs.readFileSync(file);
      const { raw, db } = await reopen(file);
      if (!asLeft.equals(fs.readFileSync(file))) rolledBack++;
      expect(raw.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      expect(raw.all('PRAGMA foreign_key_check')).toEqual([]);
      expect([confirmed.at(-1).state, whole[confirmed.length].state]).toContain(await fingerprint(db, folder));
      await db.close();
    }
    // Otherwise no kill fell while the database file itself was half written.
    expect(rolledBack).toBeGreaterThan(0);
  },
  300_000,
);
