import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/layout';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useModeWords } from '../hooks/usePreferences';
import { later } from '../screens/common/later';
import { PeopleScreen } from '../screens/patients/PeopleScreen';
import { themed } from '../theme/themed';
import type { HomeRoutes } from './routes';
import { pressTab } from './tabPress';

const Tabs = createBottomTabNavigator<HomeRoutes>();
const Audit = later('AuditScreen');
const Query = later('QueryScreen');
const Settings = later('SettingsScreen');

const ICONS: Record<keyof HomeRoutes, IconName> = {
  People: 'people',
  Audit: 'stats-chart',
  Query: 'funnel',
  Settings: 'settings',
};

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={bar => <HomeTabBar {...bar} />}
    >
      <Tabs.Screen name="People" component={PeopleScreen} />
      <Tabs.Screen name="Audit" component={Audit} />
      <Tabs.Screen name="Query" component={Query} />
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}

/** The stock bar has a fixed height, which clips enlarged labels. */
function HomeTabBar(bar: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const people = useModeWords().tab;
  return (
    <Row wrap gap={0} role="tablist" style={[styles.bar, { paddingBottom: bar.insets.bottom }]}>
      {bar.state.routes.map((route, index) => {
        const shown = index === bar.state.index;
        const tone = shown ? 'accentText' : 'quiet';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={shown}
            onPress={() => pressTab(bar, route)}
            style={styles.tab}
          >
            <Icon name={ICONS[route.name as keyof HomeRoutes]} size={23} tone={tone} />
            <Text variant="tag" tone={tone}>
              {route.name === 'People' ? people : route.name}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themed(({ card, line }) => ({
  bar: { borderTopWidth: 1, borderTopColor: line, backgroundColor: card },
  tab: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: 1, paddingHorizontal: 2, paddingVertical: 7 },
}));
