import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Refusal } from '../utils/parsed';
import { plainRecoveryCode, RECOVERY_CODE_CHARS, recoveryCodeFrom } from '../utils/pinRules';
import { secrets } from './device/secrets';

// The recovery code's hash lives with the settings, and the lock is on for as long as it is there. So a fresh install
// ignores a PIN that outlived the app in the keychain, and the code still opens the app when the keychain is lost.
const RECOVERY_KEY = 'eyefolk.recovery';
const PIN_KEY = 'eyefolk.pin';
const SALT_BYTES = 16;

export interface StoredPin {
  salt: string;
  hash: string;
  /** Wrong PINs since the last right one. */
  misses: number;
}

const hashOf = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

export const isPinSet = async (): Promise<boolean> => (await AsyncStorage.getItem(RECOVERY_KEY)) !== null;

export async function readPin(): Promise<StoredPin> {
  const stored = await secrets
    .get(PIN_KEY)
    .then(json => JSON.parse(json ?? 'null') as StoredPin | null)
    .catch(() => null);
  if (!stored) throw new Refusal('This device could not check the PIN. Try again, or use your recovery code.');
  return stored;
}

export const writePin = (stored: StoredPin): Promise<void> => secrets.set(PIN_KEY, JSON.stringify(stored));

export const isPin = ({ salt, hash }: StoredPin, pin: string): boolean => hashOf(salt + pin) === hash;

export const newRecoveryCode = (): string => recoveryCodeFrom(getRandomValues(new Uint8Array(RECOVERY_CODE_CHARS)));

export const isRecoveryCode = async (code: string): Promise<boolean> =>
  hashOf(plainRecoveryCode(code)) === (await AsyncStorage.getItem(RECOVERY_KEY));

export async function storePin(pin: string, recoveryCode: string): Promise<void> {
  const salt = bytesToHex(getRandomValues(new Uint8Array(SALT_BYTES)));
  await writePin({ salt, hash: hashOf(salt + pin), misses: 0 });
  await AsyncStorage.setItem(RECOVERY_KEY, hashOf(plainRecoveryCode(recoveryCode)));
}

export async function forgetPin(): Promise<void> {
  await AsyncStorage.removeItem(RECOVERY_KEY);
  // The lock is off by now, and a broken keychain must not keep the user out.
  await secrets.remove(PIN_KEY).catch(() => undefined);
}
