import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Settings } from '../types/settings';

const DEFAULTS: Settings = {
  mode: 'clinician',
  vaUnit: 'metric',
  entitled: false,
  lastBackupAt: null,
  passphraseCheck: null,
  ownBackups: {},
  disclaimerAccepted: false,
};

/** Start-up loads these before the first screen. */
export const useSettings = create<Settings>()(
  persist(() => DEFAULTS, {
    name: 'eyefolk.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const changeSettings = (changes: Partial<Settings>): void => void useSettings.setState(changes);
