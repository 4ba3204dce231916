import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { TabStrip } from '../components/TabStrip';
import { useShownPatient } from '../context/shownPatient';
import { PatientPage } from '../screens/patients/PatientPage';
import { AREAS } from './areas';
import type { PatientRoutes, PatientTab, StackProps } from './routes';
import { pressTab } from './tabPress';

const Tabs = createBottomTabNavigator<PatientRoutes>();
const TABS = AREAS.flatMap(area => Object.entries(area.patientTabs ?? {})) as [PatientTab, ComponentType][];

export function PatientTabs({ route, navigation }: StackProps<'Patient'>): ReactElement {
  return (
    <PatientPage patientId={route.params.patientId} onSwitch={patientId => navigation.replaceParams({ patientId })}>
      <Tabs.Navigator
        detachInactiveScreens
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        screenLayout={({ children }) => <FreshPerPatient>{children}</FreshPerPatient>}
        tabBar={bar => <PatientTabBar {...bar} />}
      >
        {TABS.map(([name, component]) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </PatientPage>
  );
}

/** Switching member keeps the tab but none of its state, so that nothing of one person lingers under another. */
function FreshPerPatient({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useShownPatient().id}>{children}</Fragment>;
}

function PatientTabBar(bar: BottomTabBarProps): ReactElement {
  const tabs = bar.state.routes.map((route, index) => ({
    id: route.key,
    label: route.name,
    chosen: index === bar.state.index,
    onPress: () => pressTab(bar, route),
  }));
  return <TabStrip label="Records" tabs={tabs} />;
}
