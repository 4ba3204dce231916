import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { keyForBackup } from '../../services/backup/key';
import { writeArchive, type WrittenArchive } from '../../services/backup/writeArchive';
import { archiveTools } from '../../services/device/archiveTools';
import { rememberBackup } from '../../stores/backups';
import { ask } from '../../stores/prompts';
import { useSettings } from '../../stores/settings';
import type { BackupPlace } from '../../types/backup';
import { knownPassphraseSchema, newPassphraseSchema, type PassphraseValues } from '../../utils/backup/passphrase';
import { useJob, type Job } from './useJob';

export interface Backup {
  formik: FormikContextType<PassphraseValues>;
  job: Job;
  /** The passphrase is a new one, to be typed twice. */
  choosing: boolean;
  chooseAnother: () => Promise<void>;
  stored: WrittenArchive | null;
}

const askAboutNewPassphrase = (): Promise<boolean> =>
  ask({
    title: 'Set a new passphrase?',
    message:
      'The next backup will have the new passphrase, and replaces the old backup. Files saved earlier still open only with the old passphrase.',
    yes: 'Set a new one',
  });

export function useBackup(place: BackupPlace): Backup {
  const { db } = useServices();
  const job = useJob();
  const [forgotten, setForgotten] = useState(false);
  const [stored, setStored] = useState<WrittenArchive | null>(null);
  const known = useSettings(settings => (forgotten ? null : settings.passphraseCheck));

  const formik = useFormik<PassphraseValues>({
    initialValues: { passphrase: '', repeated: '' },
    validationSchema: known ? knownPassphraseSchema : newPassphraseSchema,
    onSubmit: ({ passphrase }, { setFieldError }) =>
      job.run(
        async begin => {
          const key = await keyForBackup(passphrase, known, archiveTools, begin('Making the key'));
          const archive = await writeArchive(db, key, archiveTools, begin('Encrypting the records'));
          begin(place.words.writing);
          if (!(await place.write(archive))) return;
          // Only now does a new passphrase take over: until here, the last backup still had the old one.
          rememberBackup(place.id, archive, key.check);
          setStored(archive);
        },
        message => setFieldError('passphrase', message),
      ),
  });

  async function chooseAnother(): Promise<void> {
    if (!(await askAboutNewPassphrase())) return;
    formik.resetForm();
    setForgotten(true);
  }

  return { formik, job, choosing: !known, chooseAnother, stored };
}
