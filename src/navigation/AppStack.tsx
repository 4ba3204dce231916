import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { PromptHost } from '../screens/common/PromptHost';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSettings } from '../stores/settings';
import { NAVIGATION_THEMES } from '../theme/libraryThemes';
import { useScheme } from '../theme/themed';
import { AREAS } from './areas';
import { HomeTabs } from './HomeTabs';
import { PatientTabs } from './PatientTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREENS = AREAS.flatMap(area => Object.entries(area.screens ?? {})) as [keyof StackRoutes, ComponentType][];

export function AppStack(): ReactElement {
  const accepted = useSettings(settings => settings.disclaimerAccepted);
  const stack = (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {accepted ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Patient" component={PatientTabs} />
            {SCREENS.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <PromptHost />
    </>
  );
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useScheme()]} documentTitle={{ enabled: false }}>
      {AREAS.reduceRight((inner, { Wrapper }) => (Wrapper ? <Wrapper>{inner}</Wrapper> : inner), stack)}
    </NavigationContainer>
  );
}
