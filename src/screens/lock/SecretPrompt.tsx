import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Input, type InputProps } from '../../components/form/Input';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { typeface } from '../../theme/typeface';
import { explainFailure } from '../../utils/failure';

interface Props {
  label: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  button: string;
  /** Why nothing can be submitted just now. */
  held?: string;
  /** What it throws is shown under the field. */
  onSubmit: (text: string) => unknown;
  /** Quiet buttons. */
  children?: ReactNode;
}

/** One field and its button. It is on the start-up path, so it does without Formik. */
export function SecretPrompt({ label, kind = 'pin', hint, button, held, onSubmit, children }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  // A double tap must not count as two wrong PINs.
  const busy = useRef(false);

  async function submit(): Promise<void> {
    if (busy.current || held) return;
    busy.current = true;
    try {
      await onSubmit(text);
    } catch (thrown) {
      const reason = explainFailure(thrown);
      setError(reason);
      AccessibilityInfo.announceForAccessibility(reason);
      if (kind === 'pin') setText('');
    }
    busy.current = false;
  }

  function type(typed: string): void {
    setText(typed);
    setError(null);
  }

  return (
    <Column gap={12}>
      <Column gap={5}>
        <Text variant="label">{label}</Text>
        <Input
          autoFocus
          aria-label={label}
          value={text}
          invalid={!!error}
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={submit}
          {...KINDS[kind]}
        />
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      {/* A notice would read out every second of a countdown. */}
      {held ? <Pill mood="amber" icon="time" label={held} /> : null}
      {error && !held ? <Notice mood="alert" message={error} /> : null}
      <Button label={button} disabled={!!held} onPress={submit} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  pin: { ...typeface(22, 'bold'), lineHeight: undefined, letterSpacing: 6, textAlign: 'center' },
});

const KINDS = {
  pin: { secureTextEntry: true, inputMode: 'numeric', style: styles.pin },
  code: { autoCapitalize: 'characters', spellCheck: false, placeholder: 'XXXX-XXXX-XXXX-XXXX' },
} satisfies Record<string, InputProps>;
