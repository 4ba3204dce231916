import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FormScroll } from '../../components/form/FormScroll';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useRestore, type Comparison } from '../../hooks/backup/useRestore';
import type { BackupPlace } from '../../types/backup';
import { formatBackupTime } from '../../utils/backup/reminder';
import { PushedScreen } from '../common/frames';
import { CountsCard } from './CountsCard';
import { JobFooter } from './JobFooter';
import { PassphraseFields } from './PassphraseFields';

export function RestoreScreen({ place }: { place: BackupPlace }): ReactElement {
  return (
    <PushedScreen title={place.words.restoreTitle}>
      <Stage place={place} />
    </PushedScreen>
  );
}

function Stage({ place }: { place: BackupPlace }): ReactElement {
  const { job, read, hasArchive, formik, comparison, replace } = useRestore(place);
  if (comparison) {
    return (
      <>
        <Compared {...comparison} />
        <JobFooter job={job} label="Restore" onPress={() => replace(comparison)} />
      </>
    );
  }
  if (hasArchive) {
    return (
      <FormikProvider value={formik}>
        <FormScroll>
          <Text tone="quiet">
            Enter the passphrase that this backup was made with. You will see what it holds before anything changes.
          </Text>
          <PassphraseFields />
        </FormScroll>
        <JobFooter job={job} label="Open backup" onPress={formik.submitForm} />
      </FormikProvider>
    );
  }
  return (
    <>
      <PageScroll>
        <EmptyState icon="archive-outline" title="Bring your records back" message={place.words.restoreIntro} />
      </PageScroll>
      <JobFooter job={job} label={place.words.read} onPress={read} />
    </>
  );
}

function Compared({ archive, here }: Comparison): ReactElement {
  return (
    <PageScroll>
      <Section title={`Backup of ${formatBackupTime(archive.createdAt)}`}>
        <CountsCard here={here} backup={archive.counts} />
      </Section>
      {here.patient > 0 && (
        <Notice mood="amber" message="Restoring replaces everything on this device. The two are not merged." />
      )}
      <Text variant="quiet">
        Every record in the backup has been checked. If the restore fails or is interrupted, this device stays as it is.
      </Text>
    </PageScroll>
  );
}
