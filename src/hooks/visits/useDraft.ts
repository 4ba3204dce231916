import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/services';
import type { Db } from '../../services/records/connection';
import { deleteDraft, saveDraft, type DraftOwner } from '../../services/records/drafts';

const AT_MOST_EVERY_MS = 200;

interface DraftKeeper {
  /** Stores the form soon, or with null removes the draft. */
  keep: (form: object | null) => void;
  /** Writes what is waiting. */
  flush: () => Promise<void>;
  /** Runs the write that ends the draft. Nothing is kept from then on, unless that write fails. */
  endWith: (write: () => Promise<void>) => Promise<void>;
}

function draftKeeper(db: Db, owner: DraftOwner | null): DraftKeeper {
  let waiting: object | null | undefined;
  let closed = false;

  async function flush(): Promise<void> {
    const form = waiting;
    if (closed || !owner || form === undefined) return;
    waiting = undefined;
    // The form still holds the text, and Save reports whatever is wrong with the disk.
    await (form ? saveDraft(db, owner, form) : deleteDraft(db, owner)).catch(() => undefined);
  }

  return {
    flush,
    keep(form) {
      if (waiting === undefined) setTimeout(flush, AT_MOST_EVERY_MS);
      waiting = form;
    },
    async endWith(write) {
      closed = true;
      try {
        await write();
      } catch (error) {
        closed = false;
        void flush();
        throw error;
      }
    },
  };
}

/** Keeps an unsaved form in the database, so that it survives the app being killed. */
export function useDraft(owner: DraftOwner | null): DraftKeeper {
  const { db } = useServices();
  const [keeper] = useState(() => draftKeeper(db, owner));
  useEffect(() => {
    // Timers stop in the background.
    const subscription = AppState.addEventListener('change', keeper.flush);
    return () => subscription.remove();
  }, [keeper]);
  return keeper;
}
