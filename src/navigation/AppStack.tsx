import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useFileSweeps } from '../hooks/useFileSweeps';
import { UpgradeHost } from '../screens/account/UpgradeSheet';
import { later, LoadLaterScreens } from '../screens/common/later';
import { PromptHost } from '../screens/common/PromptHost';
import { LockGate } from '../screens/lock/LockGate';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSettings } from '../stores/settings';
import { NAVIGATION_THEMES } from '../theme/libraryThemes';
import { useScheme } from '../theme/scheme';
import { HomeTabs } from './HomeTabs';
import { PatientTabs } from './PatientTabs';
import type { StackProps, StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back unless told otherwise, which would take a slide along a graph.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS: { [Name in Exclude<keyof StackRoutes, 'Onboarding'>]: ComponentType<StackProps<Name>> } = {
  Home: HomeTabs,
  Patient: PatientTabs,
  PatientForm: later('PatientFormScreen'),
  VisitForm: later('VisitFormScreen'),
  HomeReadingForm: later('HomeReadingScreen'),
  TargetForm: later('TargetFormScreen'),
  MedicationForm: later('MedicationFormScreen'),
  ProcedureForm: later('ProcedureFormScreen'),
  NoteForm: later('NoteFormScreen'),
  DrawingEditor: later('DrawingEditorScreen'),
  Report: later('ReportScreen'),
  AuditReport: later('AuditReportScreen'),
  QueryResults: later('QueryResultsScreen'),
  FileBackup: later('FileBackupScreen'),
  FileRestore: later('FileRestoreScreen'),
  CloudBackup: later('CloudBackupScreen'),
  CloudRestore: later('CloudRestoreScreen'),
  SignIn: later('SignInScreen'),
  Account: later('AccountScreen'),
  Pin: later('PinScreen'),
};

export function AppStack(): ReactElement {
  useFileSweeps();
  const accepted = useSettings(settings => settings.disclaimerAccepted);
  const screens = Object.entries(accepted ? SCREENS : { Onboarding: OnboardingScreen });
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useScheme()]} documentTitle={{ enabled: false }}>
      <LockGate>
        <Stack.Navigator screenOptions={OPTIONS}>
          {(screens as [keyof StackRoutes, ComponentType][]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        <UpgradeHost />
        <PromptHost />
      </LockGate>
      <LoadLaterScreens />
    </NavigationContainer>
  );
}
