import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconRow, RowGroup } from '../../components/RowGroup';
import { useLock } from '../../stores/lock';

export function PinGroup(): ReactElement {
  const { navigate } = useNavigation();
  const hasPin = useLock(lock => lock.hasPin);
  return (
    <RowGroup title="PIN lock">
      <IconRow
        icon="lock-closed-outline"
        title={hasPin ? 'Change PIN' : 'Set a PIN'}
        detail={hasPin ? 'On: asked at opening and after 5 minutes away' : 'Off: Eyefolk opens without asking'}
        onPress={() => navigate('Pin', { action: hasPin ? 'change' : 'set' })}
      />
      {hasPin && (
        <IconRow icon="lock-open-outline" title="Remove PIN" onPress={() => navigate('Pin', { action: 'remove' })} />
      )}
    </RowGroup>
  );
}
