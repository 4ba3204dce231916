import { useFormikContext } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { RoundButton } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { MIN_PASSPHRASE_CHARS } from '../../data/archiveLimits';

const ADVICE = `At least ${MIN_PASSPHRASE_CHARS} characters. A few unrelated words are best.`;

/** One field for a known passphrase, and two for a new one. */
export function PassphraseFields({ isNew }: { isNew?: boolean }): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();
  const [shown, setShown] = useState(false);
  const second = useRef<TextInput>(null);
  const secret = {
    secureTextEntry: !shown,
    autoCapitalize: 'none',
    spellCheck: false,
    readOnly: isSubmitting,
    returnKeyType: 'go',
    onSubmitEditing: submitForm,
  } as const;
  return (
    <>
      <TextField
        {...secret}
        {...(isNew && { hint: ADVICE, returnKeyType: 'next', onSubmitEditing: () => second.current?.focus() })}
        name="passphrase"
        label="Passphrase"
        after={
          <RoundButton
            kind="quiet"
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={shown ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setShown(!shown)}
          />
        }
      />
      {isNew && <TextField {...secret} ref={second} name="repeated" label="Repeat passphrase" />}
    </>
  );
}
