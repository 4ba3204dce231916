import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TickBox } from '../../components/TickBox';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newRecoveryCode, setPin } from '../../stores/lock';
import { attempt } from '../../stores/prompts';

/** The PIN takes effect only once its recovery code has been put somewhere safe. */
export function RecoveryCodeStep({ pin, onSet }: { pin: string; onSet: () => void }): ReactElement {
  const [code] = useState(newRecoveryCode);
  const [kept, setKept] = useState(false);
  const [busy, setBusy] = useState(false);
  const liftGuard = useLeaveGuard(true);

  async function save(): Promise<void> {
    setBusy(true);
    if (!(await attempt('Could not save the PIN', () => setPin(pin, code)))) return setBusy(false);
    liftGuard();
    onSet();
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        Your recovery code
      </Text>
      <Text tone="quiet">
        If you forget the PIN, this code is the only way back to your records. Write it down and keep it away from this
        phone.
      </Text>
      <Card>
        <Text selectable variant="figure" style={styles.code}>
          {code}
        </Text>
      </Card>
      <Notice mood="amber" message="It is shown only this once, and replaces any earlier code." />
      <TickBox label="I have written it down" ticked={kept} onChange={setKept} />
      <Button label="Save PIN" disabled={!kept} busy={busy} onPress={save} />
    </>
  );
}

const styles = StyleSheet.create({ code: { paddingVertical: 10, textAlign: 'center' } });
