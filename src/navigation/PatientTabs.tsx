import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { TabStrip } from '../components/TabStrip';
import { useShownPatient } from '../context/shownPatient';
import { later } from '../screens/common/later';
import { PATIENT_TABS, type PatientRoutes, type StackProps } from './routes';
import { pressTab } from './tabPress';

const Tabs = createBottomTabNavigator<PatientRoutes>();
const PatientPage = later('PatientPage');
const TABS = PATIENT_TABS.map(name => ({ name, component: later(`${name}Tab`) }));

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
        {TABS.map(tab => (
          <Tabs.Screen key={tab.name} {...tab} />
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
