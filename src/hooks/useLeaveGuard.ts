import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeUnload } from '../services/device/unload';
import { ask } from '../stores/prompts';

/**
 * Asks before Back, the back gesture or Android's back button drops unsaved work.
 * Returns the function that lifts the guard, for when the work has been saved.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => Promise<unknown>): () => void {
  const navigation = useNavigation();
  const lifted = useRef(false);
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!lifted.current) {
      const discard = await ask({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        destructive: true,
      });
      if (!discard) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    lifted.current = true;
  };
}
