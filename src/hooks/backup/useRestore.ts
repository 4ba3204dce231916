import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useFormik, type FormikContextType } from 'formik';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/services';
import { deriveKey } from '../../services/backup/key';
import { openArchive, type OpenedArchive } from '../../services/backup/openArchive';
import { replaceRecords } from '../../services/backup/replaceRecords';
import { archiveTools } from '../../services/device/archiveTools';
import { countRecords, totalOf } from '../../services/records/everything';
import { rememberRestore } from '../../stores/backups';
import { ask, toast } from '../../stores/prompts';
import type { BackupPlace, PassphraseCheck, RecordCounts } from '../../types/backup';
import { readContainer, type Container } from '../../utils/backup/container';
import { knownPassphraseSchema } from '../../utils/backup/passphrase';
import { counted } from '../../utils/text';
import { useModeWords } from '../usePreferences';
import { useJob, type Job } from './useJob';

export interface Comparison {
  archive: OpenedArchive;
  check: PassphraseCheck;
  here: RecordCounts;
}

/** Three stages: `read` gets an archive, the form opens it, and `replace` swaps it in. Only the last changes anything. */
export interface Restore {
  job: Job;
  read: () => Promise<void>;
  hasArchive: boolean;
  formik: FormikContextType<{ passphrase: string }>;
  comparison: Comparison | null;
  replace: (comparison: Comparison) => Promise<void>;
}

export function useRestore(place: BackupPlace): Restore {
  const { db } = useServices();
  const job = useJob();
  const [container, setContainer] = useState<Container | null>(null);
  const [comparison, setComparison] = useState<Comparison | null>(null);

  const read = (): Promise<void> =>
    job.run(async begin => {
      begin('Getting the backup');
      const bytes = await place.read();
      if (bytes) setContainer(readContainer(bytes));
    });

  const formik = useFormik({
    initialValues: { passphrase: '' },
    validationSchema: knownPassphraseSchema,
    onSubmit: ({ passphrase }, { setFieldError }) =>
      job.run(
        async begin => {
          if (!container) return;
          const key = await deriveKey(passphrase, container.recipe, archiveTools, begin('Making the key'));
          const archive = await openArchive(container, key, begin('Checking every record'));
          setComparison({ archive, check: key.check, here: await countRecords(db) });
        },
        message => setFieldError('passphrase', message),
      ),
  });

  const replace = useReplace(place, job, !!comparison && !!job.progress);
  return { job, read, hasArchive: !!container, formik, comparison, replace };
}

function useReplace(place: BackupPlace, job: Job, swapping: boolean): Restore['replace'] {
  const { db } = useServices();
  const reads = useQueryClient();
  const navigation = useNavigation();
  const { one, many } = useModeWords();
  const [restored, setRestored] = useState(false);

  usePreventRemove(swapping, () => toast('Wait for the restore to finish'));
  useEffect(() => {
    if (!restored || swapping) return;
    // Every screen starts again, since any of them may name a record that is now gone.
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Home' }] }));
    toast('Backup restored');
  }, [restored, swapping, navigation]);

  const confirm = ({ archive, here }: Comparison): Promise<boolean> =>
    ask({
      title: 'Replace the records on this device?',
      message: `The ${counted(here.patient, one, many)} here will be replaced by the backup’s ${counted(archive.counts.patient, one, many)}. Whatever is not in the backup will be lost. It cannot be undone.`,
      yes: 'Replace',
      destructive: true,
    });

  return comparison =>
    job.run(async begin => {
      const { archive, check, here } = comparison;
      if (totalOf(here) > 0 && !(await confirm(comparison))) return;
      await replaceRecords(db, archive, begin('Restoring the records'));
      rememberRestore(place.id, archive, check);
      await reads.resetQueries();
      setRestored(true);
    });
}
