import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Failed, Spinner } from '../../components/Loaded';
import { Footer, PageScroll } from '../../components/Page';
import { useCloudSource, useCloudTarget } from '../../hooks/account/useCloudBackup';
import { useHasRecords } from '../../hooks/backup/useBackupStatus';
import type { StackProps } from '../../navigation/routes';
import { ask } from '../../stores/prompts';
import { formatBackupTime } from '../../utils/backup/reminder';
import { BackupScreen } from '../backup/BackupScreen';
import { RestoreScreen } from '../backup/RestoreScreen';
import { PushedScreen } from '../common/frames';

export const CloudRestoreScreen = (): ReactElement => <RestoreScreen place={useCloudSource()} />;

export function CloudBackupScreen({ navigation }: StackProps<'CloudBackup'>): ReactElement {
  const { data, error, refetch } = useCloudTarget();
  const [confirmed, setConfirmed] = useState(false);
  if (data && (!data.foreignSince || confirmed)) return <BackupScreen place={data.place} />;
  return (
    <PushedScreen title="Back up to the cloud">
      {data?.foreignSince ? (
        <RestoreFirst
          when={formatBackupTime(data.foreignSince)}
          onRestore={() => navigation.replace('CloudRestore')}
          onAnswer={setConfirmed}
        />
      ) : (
        <PageScroll>
          {error ? <Failed title="Could not check your cloud backup" error={error} onRetry={refetch} /> : <Spinner />}
        </PageScroll>
      )}
    </PushedScreen>
  );
}

interface Props {
  when: string;
  onRestore: () => void;
  onAnswer: (replace: boolean) => void;
}

function RestoreFirst({ when, onRestore, onAnswer }: Props): ReactElement {
  const hasRecords = useHasRecords().data;
  const askToReplace = (): Promise<void> =>
    ask({
      title: 'Replace the cloud backup?',
      message: `The backup of ${when} will be lost, with every record in it that is not on this device. It cannot be undone.`,
      yes: 'Replace',
      destructive: true,
    }).then(onAnswer);
  return (
    <>
      <PageScroll>
        <EmptyState
          icon="cloud-done-outline"
          title="Your account already has a backup"
          message={`It was stored on ${when}. This device did not make or restore it, so it may hold records that are not here.`}
        />
      </PageScroll>
      <Footer>
        <Button label="Restore it" onPress={onRestore} />
        {hasRecords && <Button kind="dangerQuiet" label="Replace it" onPress={askToReplace} />}
      </Footer>
    </>
  );
}
