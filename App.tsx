import type { ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppStack } from './src/navigation/AppStack';
import { Startup } from './src/screens/startup/Startup';
import { PAPER_THEMES } from './src/theme/libraryThemes';
import { useScheme } from './src/theme/scheme';
import type { Extras } from './src/types/extras';

// Metro drops this branch from a release before it looks for the file, so a release builds without dev/.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const extras: Extras = __DEV__ ? require('./dev/extras').extras : {};

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={PAPER_THEMES[useScheme()]}>
        <Startup extras={extras}>
          <ErrorBoundary>
            <AppStack />
          </ErrorBoundary>
        </Startup>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
