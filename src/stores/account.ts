import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onUserChange } from '../services/cloud/client';
import type { AccountUser } from '../types/account';

/** Who is signed in. It is kept apart from the session, so that knowing needs neither the SDK nor a network. */
export const useAccount = create<{ user: AccountUser | null }>()(
  persist((): { user: AccountUser | null } => ({ user: null }), {
    name: 'eyefolk.account',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onUserChange(user => void useAccount.setState({ user }));
