import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseCohort, type CohortRow } from './parse';

/** Reads files named on the command line. npm runs scripts from the project's root, so paths start where it was called. */
export const readCohortFiles = (files: string[]): CohortRow[] =>
  files.flatMap(file => {
    try {
      return parseCohort(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file))));
    } catch (error) {
      throw new Error(`${file}: ${(error as Error).message}`);
    }
  });
