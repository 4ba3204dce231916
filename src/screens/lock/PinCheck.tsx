import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { usePinWaitMs } from '../../hooks/useLockWatch';
import { recover } from '../../stores/lock';
import { describeWait } from '../../utils/pinRules';
import { SecretPrompt } from './SecretPrompt';

interface Props {
  label: string;
  button: string;
  onSubmit: (pin: string) => Promise<void>;
  /** The recovery code was given instead, which has removed the PIN. */
  onRecovered: () => void;
}

/** Asks for the PIN, or for the recovery code of someone who has forgotten it. */
export function PinCheck({ onRecovered, ...pin }: Props): ReactElement {
  const [forgotten, setForgotten] = useState(false);
  const waitMs = usePinWaitMs();
  if (!forgotten) {
    return (
      <SecretPrompt key="pin" {...pin} held={waitMs ? describeWait(waitMs) : undefined}>
        <Button kind="quiet" label="Forgot your PIN?" onPress={() => setForgotten(true)} />
      </SecretPrompt>
    );
  }
  return (
    <SecretPrompt
      key="code"
      kind="code"
      label="Recovery code"
      hint="It was shown when you set the PIN. It removes the PIN and keeps your records."
      button="Use recovery code"
      onSubmit={code => recover(code).then(onRecovered)}
    >
      <Button kind="quiet" label="Enter the PIN instead" onPress={() => setForgotten(false)} />
      <Text variant="caption">
        Without either, the only way in is to reinstall Eyefolk, which deletes its records, and then restore a backup.
      </Text>
    </SecretPrompt>
  );
}
