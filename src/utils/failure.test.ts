import { explainFailure } from './failure';
import { Refusal } from './parsed';

test.each([
  [new Refusal('No space for a 16th patient'), /^No space for a 16th patient$/],
  [new Error('Error code 13: database or disk is full'), /^This device has run out of storage/],
  [new Error('write failed: ENOSPC (No space left on device)'), /^This device has run out of storage/],
  [new Error('Error code 10: disk I/O error'), /^This device may have run out of storage/],
  [new Error("NoModificationAllowedError: Failed to execute 'createSyncAccessHandle'"), /Wait a few seconds/],
  ['Unheard of', /^Something went wrong.*\(Unheard of\)$/],
])('%s is explained', (error, message) => {
  expect(explainFailure(error)).toMatch(message);
});
