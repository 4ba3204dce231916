import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles';
import { checkNativeConfig } from './nativeConfig';

const scratch = mkdtempSync(join(tmpdir(), 'eyefolk-release-'));

checkNativeConfig(join(scratch, 'native'))
  .then(() => checkBundles(join(scratch, 'bundles')))
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(scratch, { recursive: true }));
