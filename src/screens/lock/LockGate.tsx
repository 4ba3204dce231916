import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failed } from '../../components/Loaded';
import { Logo } from '../../components/Logo';
import { Covered } from '../../components/Overlay';
import { useLockWatch } from '../../hooks/useLockWatch';
import { loadLock, useLock } from '../../stores/lock';
import { themed } from '../../theme/themed';
import { LockScreen } from './LockScreen';
import { Sealed } from './Sealed';

/** Mounts the app once it may be seen. After that it only covers it, so that an open form keeps what was typed. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useLockWatch();
  const { hasPin, error, locked, leftAt } = useLock();
  const [opened, setOpened] = useState(false);
  if (!opened && hasPin !== null && !locked) setOpened(true);

  return (
    <View style={styles.ground}>
      {error ? (
        <Failed title="Could not check the PIN lock" error={error} onRetry={loadLock} />
      ) : (
        <Sealed by={locked && <LockScreen />}>
          <Covered value={locked || !!leftAt}>{opened && children}</Covered>
        </Sealed>
      )}
      {leftAt && (
        <View
          accessible
          role="img"
          aria-label="Eyefolk is hidden"
          style={[StyleSheet.absoluteFill, styles.ground, styles.blind]}
        >
          <Logo />
        </View>
      )}
    </View>
  );
}

const useStyles = themed(({ page }) => ({
  ground: { flex: 1, backgroundColor: page },
  blind: { alignItems: 'center', justifyContent: 'center' },
}));
