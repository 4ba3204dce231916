import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { AppBar, TitleBar, type BarProps } from '../../components/AppBar';
import { Page } from '../../components/Page';

interface Props extends BarProps {
  children: ReactNode;
}

/** A screen above the tabs. */
export function PushedScreen({ children, ...bar }: Props): ReactElement {
  return (
    <Page>
      <FocusedStatusBar style="light" />
      <AppBar {...bar} onBack={useNavigation().goBack} />
      {children}
    </Page>
  );
}

/** A home tab's own screen. */
export function TabScreen({ children, ...bar }: Props): ReactElement {
  return (
    <Page>
      <FocusedStatusBar style="auto" />
      <TitleBar {...bar} />
      {children}
    </Page>
  );
}

function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
