import { useState } from 'react';
import { cloudPlace, findBackup } from '../../services/cloud/backups';
import { useAccount } from '../../stores/account';
import { isOwnBackup } from '../../stores/backups';
import type { BackupPlace } from '../../types/backup';
import type { Loadable } from '../../types/loadable';
import { useReadOnce } from '../useRecords';

export interface CloudTarget {
  place: BackupPlace;
  /** When the account's backup was stored, if this device neither made nor restored it. */
  foreignSince: string | null;
}

// Signed out, the place refuses before its id is ever used.
const placeReplacing = (archiveId?: string): BackupPlace => cloudPlace(useAccount.getState().user?.id ?? '', archiveId);

export const useCloudSource = (): BackupPlace => useState(placeReplacing)[0];

/** Looks at what a backup would replace. */
export const useCloudTarget = (): Loadable<CloudTarget> =>
  useReadOnce(async () => {
    const stored = await findBackup();
    const place = placeReplacing(stored?.archiveId);
    return { place, foreignSince: stored && !isOwnBackup(place.id, stored.archiveId) ? stored.storedAt : null };
  });
