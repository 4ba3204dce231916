import { aPatient } from '../../dev/records/builders';
import { savePatient } from '../../src/services/records/patients';
import { startSeeded } from './seed';

/** A fresh install whose free tier is full. */
export const startAtLimit = page =>
  startSeeded(page, async db => {
    for (const letter of 'ABCDEFGHIJKLMNO') await savePatient(db, aPatient({ name: `Fictional ${letter}` }), false);
  });
