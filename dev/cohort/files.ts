import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fold } from '../../src/utils/text';
import { parseCohort, type CohortRow } from './parse';

/** Reads files named on the command line. npm runs scripts from the project's root, so paths start where it was called. */
export function readCohortFiles(files: string[]): CohortRow[] {
  const earlier = new Set<string>();
  return files.flatMap(file => {
    try {
      const rows = parseCohort(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file))));
      for (const patient of new Set(rows.map(row => fold(row.patient)))) {
        // Two studies that both number from 1 would otherwise merge different people.
        if (earlier.has(patient)) throw new Error(`Patient "${patient}" is also in an earlier file`);
        earlier.add(patient);
      }
      return rows;
    } catch (error) {
      throw new Error(`${file}: ${(error as Error).message}`);
    }
  });
}
