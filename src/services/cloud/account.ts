import type { SupabaseClient } from '@supabase/supabase-js';
import type { CodePurpose } from '../../types/account';
import { Refusal } from '../../utils/parsed';
import { removeBackup } from './backups';
import { asUser, forgetSession, withCloud } from './client';
import { ADDRESS_TAKEN, dataOf } from './replies';

/** How long signing out waits for the server to hear of it. */
const FAREWELL_MS = 3000;

// Only the words tell it from the project's hourly limit, under which nothing was sent.
const JUST_SENT = /only request this after/;

interface Login {
  email: string;
  password: string;
}

const SENDERS = {
  signInCode: ({ auth }, email) => auth.signInWithOtp({ email }),
  confirmCode: ({ auth }, email) => auth.resend({ type: 'signup', email }),
  resetCode: ({ auth }, email) => auth.resetPasswordForEmail(email),
} satisfies Record<CodePurpose, (cloud: SupabaseClient, email: string) => unknown>;

export const sendCode = (purpose: CodePurpose, email: string): Promise<CodePurpose> =>
  withCloud(async cloud => {
    dataOf(await SENDERS[purpose](cloud, email));
    return purpose;
  });

/** Sends a code, unless one went out so recently that the server will not send another. That one is still good. */
export const ensureCode = (purpose: CodePurpose, email: string): Promise<CodePurpose> =>
  sendCode(purpose, email).catch((error: Error) => (JUST_SENT.test(error.message) ? purpose : Promise.reject(error)));

/** Any good code signs the user in. */
export const redeemCode = (purpose: CodePurpose, email: string, token: string): Promise<void> =>
  withCloud(async ({ auth }) => {
    dataOf(await auth.verifyOtp({ email, token, type: purpose === 'resetCode' ? 'recovery' : 'email' }));
  });

/** Signs in, or resolves to the code that must be entered first. */
export const signIn = ({ email, password }: Login): Promise<CodePurpose | void> =>
  withCloud(async ({ auth }) => {
    const reply = await auth.signInWithPassword({ email, password });
    if (reply.error?.code === 'email_not_confirmed') return ensureCode('confirmCode', email);
    dataOf(reply);
  });

/** Signs in to a new account, or resolves to the code that must be entered first. */
export const createAccount = ({ email, password }: Login): Promise<CodePurpose | void> =>
  withCloud(async ({ auth }) => {
    const { user, session } = dataOf(await auth.signUp({ email, password }));
    if (session) return;
    // With confirmation on, a taken address gets a made-up user and no mail.
    if (user?.identities?.length === 0) throw new Refusal(ADDRESS_TAKEN);
    return 'confirmCode';
  });

export const setPassword = (password: string): Promise<void> =>
  asUser(async ({ auth }) => {
    const reply = await auth.updateUser({ password });
    if (reply.error?.code !== 'same_password') dataOf(reply);
  });

/** Signs out this device only, with or without a network. */
export async function signOut(): Promise<void> {
  await withCloud(({ auth }) => auth.signOut({ scope: 'local' }), FAREWELL_MS).catch(() => undefined);
  await forgetSession();
}

/** Resolves to the id that the account had. */
export async function deleteAccount(): Promise<string> {
  const deletedId = await asUser(async (cloud, userId) => {
    await removeBackup();
    dataOf(await cloud.rpc('delete_account'));
    return userId;
  });
  await signOut();
  return deletedId;
}
