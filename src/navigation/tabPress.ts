import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

/** What the stock tab bar does on a press. */
export function pressTab({ navigation }: BottomTabBarProps, route: { key: string; name: string }): void {
  const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (!event.defaultPrevented) navigation.navigate(route.name);
}
