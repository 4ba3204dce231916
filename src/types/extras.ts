import type { ComponentType } from 'react';
import type { Billing } from './billing';

/** What a build may plug in at the root. */
export interface Extras {
  billing?: Billing;
  /** More groups at the end of Settings. */
  SettingsGroups?: ComponentType;
}
