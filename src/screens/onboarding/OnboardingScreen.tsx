import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { Footer, Page, PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TickBox } from '../../components/TickBox';
import { changeSettings } from '../../stores/settings';
import type { Mode } from '../../types/settings';
import { ModeGroup } from '../settings/ModeGroup';
import { Disclaimer } from './Disclaimer';

export function OnboardingScreen(): ReactElement {
  const [mode, setMode] = useState<Mode | null>(null);
  const [accepted, setAccepted] = useState(false);
  return (
    <Page>
      <StatusBar style="auto" />
      <Column fill style={{ paddingTop: useSafeAreaInsets().top }}>
        <PageScroll>
          <Column gap={4} style={styles.brand}>
            <Logo />
            <Text role="heading" variant="title">
              Eyefolk
            </Text>
            <Text tone="quiet" style={styles.centred}>
              Eye records, with acuity and pressure over time
            </Text>
          </Column>
          <ModeGroup title="How will you use it?" value={mode} onChange={setMode} />
          <Section title="Before you start">
            <Disclaimer />
            <TickBox label="I accept" ticked={accepted} onChange={setAccepted} />
          </Section>
        </PageScroll>
      </Column>
      <Footer>
        <Button
          label="Continue"
          disabled={!mode || !accepted}
          onPress={() => mode && changeSettings({ mode, disclaimerAccepted: true })}
        />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: 36, paddingBottom: 16 },
  centred: { textAlign: 'center' },
});
