import type { ReactElement } from 'react';
import type { Extras } from '../src/types/extras';
import { SampleDataGroup } from './records/SampleDataGroup';

function SettingsGroups(): ReactElement {
  return <SampleDataGroup />;
}

/** What a development build plugs in at the root. */
export const extras: Extras = { SettingsGroups };
