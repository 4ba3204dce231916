import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { Page, PageScroll } from '../../components/Page';
import { Text } from '../../components/Text';
import { unlock } from '../../stores/lock';
import { ask } from '../../stores/prompts';
import { PinCheck } from './PinCheck';

const NEW_PIN = {
  title: 'PIN removed',
  message: 'Eyefolk now opens without a PIN, and that recovery code no longer works.',
  yes: 'Set a new PIN',
  no: 'Not now',
};

export function LockScreen(): ReactElement {
  const { navigate } = useNavigation();
  const offerNewPin = (): void => void ask(NEW_PIN).then(yes => yes && navigate('Pin', { action: 'set' }));
  return (
    <Page>
      <StatusBar style="auto" />
      <PageScroll>
        <Column gap={20} style={[styles.content, { paddingTop: useSafeAreaInsets().top + 12 }]}>
          <Column gap={12} style={styles.head}>
            <Logo size={64} />
            <Text role="heading" variant="figure" style={styles.title}>
              Eyefolk is locked
            </Text>
          </Column>
          <PinCheck label="PIN" button="Unlock" onSubmit={unlock} onRecovered={offerNewPin} />
        </Column>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 340, alignSelf: 'center', justifyContent: 'center' },
  head: { alignItems: 'center' },
  title: { textAlign: 'center' },
});
