import type { ReactElement } from 'react';
import type { Extras } from '../src/types/extras';
import { fakeBilling } from './billing/fakeBilling';
import { FakeStoreGroup } from './billing/FakeStoreGroup';
import { SampleDataGroup } from './records/SampleDataGroup';

function SettingsGroups(): ReactElement {
  return (
    <>
      <SampleDataGroup />
      <FakeStoreGroup />
    </>
  );
}

/** What a development build plugs in at the root. */
export const extras: Extras = { billing: fakeBilling, SettingsGroups };
