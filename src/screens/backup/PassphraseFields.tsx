import { useFormikContext } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { SecretField } from '../../components/form/SecretField';
import { MIN_PASSPHRASE_CHARS } from '../../data/archiveLimits';

const ADVICE = `At least ${MIN_PASSPHRASE_CHARS} characters. A few unrelated words are best.`;

/** One field for a known passphrase, and two for a new one. */
export function PassphraseFields({ isNew }: { isNew?: boolean }): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();
  const second = useRef<TextInput>(null);
  const secret = { readOnly: isSubmitting, returnKeyType: 'go', onSubmitEditing: submitForm } as const;
  return (
    <>
      <SecretField
        {...secret}
        {...(isNew && { hint: ADVICE, returnKeyType: 'next', onSubmitEditing: () => second.current?.focus() })}
        name="passphrase"
        label="Passphrase"
      />
      {isNew && <SecretField {...secret} ref={second} name="repeated" label="Repeat passphrase" />}
    </>
  );
}
