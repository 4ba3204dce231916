import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** iOS blurs the app's card. Android blanks it, and can only do so by blocking screenshots too. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android') return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}
