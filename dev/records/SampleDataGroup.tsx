import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { IconRow, RowGroup } from '../../src/components/RowGroup';
import { useWrite } from '../../src/hooks/useRecords';
import { useToday } from '../../src/hooks/useToday';
import { attempt, toast } from '../../src/stores/prompts';
import { loadCohort } from '../cohort/load';
import { parseCohort } from '../cohort/parse';
import { loadSampleFamily } from './sampleFamily';

export function SampleDataGroup(): ReactElement {
  const today = useToday();
  const addCohort = useWrite(loadCohort);
  const addFamily = useWrite(loadSampleFamily);
  const [busy, setBusy] = useState(false);

  async function load(add: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    if (await attempt('Nothing was loaded', add)) toast('Records loaded');
    setBusy(false);
  }

  async function loadFile(): Promise<void> {
    const [file] = (await getDocumentAsync()).assets ?? [];
    if (file) await load(async () => addCohort(parseCohort(await (await fetch(file.uri)).text()), today));
  }

  return (
    <RowGroup title="Development: records">
      <IconRow
        icon="people-outline"
        title="Load the sample family"
        detail="Four fictional people"
        onPress={busy ? undefined : () => load(() => addFamily(today))}
      />
      <IconRow
        icon="document-text-outline"
        title="Load a cohort file"
        detail={busy ? 'Loading…' : 'A CSV file, as for npm run cohort'}
        onPress={busy ? undefined : loadFile}
      />
    </RowGroup>
  );
}
