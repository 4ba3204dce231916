import { useState, type ReactElement } from 'react';
import { RoundButton } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

/** A password or passphrase, with a button that shows it. */
export function SecretField(props: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const toggle = (
    <RoundButton
      kind="quiet"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
      onPress={() => setShown(!shown)}
    />
  );
  return <TextField secureTextEntry={!shown} autoCapitalize="none" spellCheck={false} after={toggle} {...props} />;
}
