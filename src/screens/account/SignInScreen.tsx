import { FormikProvider } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FormScroll } from '../../components/form/FormScroll';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { Column, Row } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { Text } from '../../components/Text';
import { MIN_PASSWORD_CHARS, SIGN_IN_STEPS } from '../../data/signInSteps';
import { useSignIn, type SignIn } from '../../hooks/account/useSignIn';
import type { StackProps } from '../../navigation/routes';
import { toast } from '../../stores/prompts';
import { offerUpgrade } from '../../stores/upgrade';
import { PushedScreen } from '../common/frames';

export function SignInScreen({ navigation, route }: StackProps<'SignIn'>): ReactElement {
  const form = useSignIn(() => {
    const next = route.params?.next;
    if (next && next !== 'upgrade') return navigation.replace(next);
    navigation.goBack();
    if (next) offerUpgrade();
    else toast('Signed in');
  });
  const { formik, step, email, busy, failure, goTo, resend } = form;
  const { heading, intro, asks, button, links } = SIGN_IN_STEPS[step];
  const asksForCode = asks.includes('code');
  return (
    <FormikProvider value={formik}>
      <PushedScreen title="Account">
        <FormScroll key={step}>
          <Column gap={6} style={styles.head}>
            <Logo size={64} />
            <Text role="heading" variant="figure" style={styles.centred}>
              {heading}
            </Text>
            <Text variant="quiet" style={styles.centred}>
              {asksForCode ? `${intro} ${email}` : intro}
            </Text>
          </Column>
          <Fields {...form} />
          <Row wrap gap={4} style={styles.links}>
            {asksForCode && (
              <Button compact kind="quiet" label="Send a new code" busy={busy === 'resend'} onPress={resend} />
            )}
            {links.map(([to, label]) => (
              <Button key={to} compact kind="quiet" label={label} disabled={!!busy} onPress={() => goTo(to)} />
            ))}
          </Row>
        </FormScroll>
        <Footer>
          {failure ? <Notice mood="alert" message={failure} /> : null}
          <Button label={button} busy={busy === 'submit'} onPress={formik.submitForm} />
        </Footer>
      </PushedScreen>
    </FormikProvider>
  );
}

function Fields({ formik, step, busy }: SignIn): ReactElement {
  const { asks } = SIGN_IN_STEPS[step];
  const secret = useRef<TextInput>(null);
  const last = { readOnly: !!busy, returnKeyType: 'go', onSubmitEditing: formik.submitForm } as const;
  return (
    <>
      {asks.includes('email') && (
        <TextField
          {...last}
          {...(asks.length > 1 && { returnKeyType: 'next', onSubmitEditing: () => secret.current?.focus() })}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
      )}
      {asks.includes('password') && (
        <SecretField {...last} ref={secret} name="password" label="Password" autoComplete="current-password" />
      )}
      {asks.includes('newPassword') && (
        <SecretField
          {...last}
          ref={secret}
          name="newPassword"
          label={step === 'create' ? 'Password' : 'New password'}
          hint={`At least ${MIN_PASSWORD_CHARS} characters`}
          autoComplete="new-password"
        />
      )}
      {asks.includes('code') && (
        <TextField {...last} autoFocus name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingVertical: 10 },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  links: { justifyContent: 'center' },
});
