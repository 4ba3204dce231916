import { openDatabaseAsync } from 'expo-sqlite';
import type { Db } from '../records/connection';
import { connect } from '../records/database';
import { claimRecords } from './soleInstance';

export async function openRecords(): Promise<Db> {
  await claimRecords();
  return connect(await openDatabaseAsync('eyefolk.db'));
}
