import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormScroll } from '../../components/form/FormScroll';
import { Text } from '../../components/Text';
import type { StackProps } from '../../navigation/routes';
import { removePin, verifyPin } from '../../stores/lock';
import { toast } from '../../stores/prompts';
import { Refusal, valueOf } from '../../utils/parsed';
import { parsePin } from '../../utils/pinRules';
import { PushedScreen } from '../common/frames';
import { PinCheck } from './PinCheck';
import { RecoveryCodeStep } from './RecoveryCodeStep';
import { SecretPrompt } from './SecretPrompt';

const WORDS = {
  set: { title: 'Set a PIN', done: 'PIN set' },
  change: { title: 'Change PIN', done: 'PIN changed' },
  remove: { title: 'Remove PIN', done: 'PIN removed' },
};

export function PinScreen({ route, navigation }: StackProps<'Pin'>): ReactElement {
  const { action } = route.params;
  const [allowed, setAllowed] = useState(action === 'set');
  const allow = (): void => setAllowed(true);

  function finish(): void {
    toast(WORDS[action].done);
    navigation.goBack();
  }

  function step(): ReactElement {
    if (allowed) return <NewPin onSet={finish} />;
    if (action === 'change') {
      return (
        <PinCheck
          label="Current PIN"
          button="Continue"
          onSubmit={pin => verifyPin(pin).then(allow)}
          onRecovered={allow}
        />
      );
    }
    const remove = (pin: string): Promise<void> => verifyPin(pin).then(removePin).then(finish);
    return <PinCheck label="Current PIN" button="Remove PIN" onSubmit={remove} onRecovered={finish} />;
  }

  return (
    <PushedScreen title={WORDS[action].title}>
      <FormScroll>{step()}</FormScroll>
    </PushedScreen>
  );
}

function NewPin({ onSet }: { onSet: () => void }): ReactElement {
  const [pin, setPin] = useState<string | null>(null);
  const [repeated, setRepeated] = useState(false);

  function compare(text: string): void {
    if (valueOf(parsePin(text)) !== pin) throw new Refusal('The two PINs differ. Try again, or start again.');
    setRepeated(true);
  }

  if (pin === null) {
    return (
      <>
        <Text tone="quiet">
          Eyefolk will ask for it when it opens, and after 5 minutes away. It keeps out someone who picks up your phone.
        </Text>
        <SecretPrompt
          label="New PIN"
          hint="4 to 12 digits"
          button="Continue"
          onSubmit={text => setPin(valueOf(parsePin(text)))}
        />
      </>
    );
  }
  if (repeated) return <RecoveryCodeStep pin={pin} onSet={onSet} />;
  return (
    <SecretPrompt label="Repeat the new PIN" button="Continue" onSubmit={compare}>
      <Button kind="quiet" label="Start again" onPress={() => setPin(null)} />
    </SecretPrompt>
  );
}
