import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScroll } from '../../components/form/FormScroll';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Footer, PageScroll } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBackup, type Backup } from '../../hooks/backup/useBackup';
import { useHasRecords } from '../../hooks/backup/useBackupStatus';
import { useModeWords } from '../../hooks/usePreferences';
import { attempt } from '../../stores/prompts';
import type { Archive, BackupPlace } from '../../types/backup';
import { counted } from '../../utils/text';
import { PushedScreen } from '../common/frames';
import { JobFooter } from './JobFooter';
import { PassphraseFields } from './PassphraseFields';

interface Props {
  place: BackupPlace;
}

export function BackupScreen({ place }: Props): ReactElement {
  const backup = useBackup(place);
  const { stored } = backup;
  return (
    <PushedScreen title={place.words.backupTitle}>
      <Loaded from={useHasRecords()}>
        {hasRecords => {
          if (stored) return <BackedUp place={place} archive={stored} people={stored.counts.patient} />;
          return hasRecords ? <PassphraseForm place={place} backup={backup} /> : <NothingToBackUp />;
        }}
      </Loaded>
    </PushedScreen>
  );
}

function PassphraseForm({ place, backup }: Props & { backup: Backup }): ReactElement {
  const { formik, job, choosing, chooseAnother } = backup;
  return (
    <FormikProvider value={formik}>
      <FormScroll>
        <Text tone="quiet">{place.words.backupIntro}</Text>
        {choosing && (
          <Notice
            mood="amber"
            message="Your passphrase cannot be recovered, and nobody can open the backup without it. Write it down somewhere safe."
          />
        )}
        <PassphraseFields isNew={choosing} />
        {!choosing && (
          <Button compact kind="quiet" label="Forgot passphrase?" disabled={!!job.progress} onPress={chooseAnother} />
        )}
      </FormScroll>
      <JobFooter job={job} label="Back up" onPress={formik.submitForm} />
    </FormikProvider>
  );
}

function BackedUp({ place, archive, people }: Props & { archive: Archive; people: number }): ReactElement {
  const { one, many } = useModeWords();
  const share = (): void => void attempt('Could not share the file', async () => place.share?.(archive));
  return (
    <>
      <PageScroll>
        <EmptyState
          icon="shield-checkmark-outline"
          title={`Backed up ${counted(people, one, many)}`}
          message={place.words.written}
        >
          {place.share && <Button kind="secondary" icon="share-outline" label="Send a copy" onPress={share} />}
        </EmptyState>
      </PageScroll>
      <Footer>
        <Button label="Done" onPress={useNavigation().goBack} />
      </Footer>
    </>
  );
}

/** An empty app gets no form, so it can never replace a backup. */
function NothingToBackUp(): ReactElement {
  return (
    <PageScroll>
      <EmptyState
        icon="file-tray-outline"
        title="Nothing to back up yet"
        message="This device has no records. To bring yours from another device, restore its backup in Settings."
      >
        <Button label="Go back" onPress={useNavigation().goBack} />
      </EmptyState>
    </PageScroll>
  );
}
