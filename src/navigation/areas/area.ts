import type { ComponentType, ReactNode } from 'react';
import type { HomeRoutes, PatientTab, StackProps, StackRoutes } from '../routes';

/** What one area of the app adds to the navigators. A tab appears once an area supplies its screen. */
export interface Area {
  screens?: { [Name in keyof StackRoutes]?: ComponentType<StackProps<Name>> };
  homeTabs?: Partial<Record<keyof HomeRoutes, ComponentType>>;
  patientTabs?: Partial<Record<PatientTab, ComponentType>>;
  settingsGroups?: ComponentType[];
  /** Wraps the stack and the dialogs, inside the navigation container. */
  Wrapper?: ComponentType<{ children: ReactNode }>;
}
