import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPatient } from '../../../dev/records/builders';
import {
  enterLogin,
  login,
  openSetting,
  reply,
  serveCloud,
  session,
  unreachable,
  user,
} from '../../../test/cloudServer';
import { fill, press, renderApp } from '../../../test/renderApp';
import { countPatients, savePatient } from '../../services/records/patients';
import { useAccount } from '../../stores/account';
import { useSettings } from '../../stores/settings';

const shown = async words => expect(await screen.findByText(words)).toBeOnTheScreen();
const refusal = (error_code, msg = 'Refused') => reply({ error_code, msg }, 400);
const signedInAs = () => useAccount.getState().user?.email;

async function openSignIn(answers, options) {
  const requests = serveCloud(answers);
  const { db } = await renderApp(options);
  await openSetting(/^Sign in/);
  expect(requests).toEqual([]);
  return { requests, db };
}

test('without settings, Settings says so and offers no sign-in', async () => {
  await renderApp();
  await openSetting(/^Upgrade/);
  await shown('Cloud backup is not set up');
  await shown(/fake store is not running/);
  expect(screen.queryByText('Sign in')).toBeNull();
});

test('sign-in checks the form, gives the server’s reason, and takes an address as people type it', async () => {
  const token = jest.fn(() => refusal('invalid_credentials'));
  const { requests } = await openSignIn({ '/token': token });
  await fill({ 'E-mail': 'name@example' });
  await press('Sign in');
  await shown('Enter an address such as name@example.com');
  await shown('Enter your password');

  await enterLogin();
  await shown('Wrong e-mail address or password.');
  token.mockReturnValueOnce(refusal('user_banned', 'User is banned'));
  await press('Sign in');
  await shown('User is banned');

  token.mockReturnValueOnce(reply(session));
  await fill({ 'E-mail': ` ${login.email.toUpperCase()} ` });
  await press('Sign in');
  await shown(login.email);
  expect(requests[2].body).toMatchObject(login);
});

test.each([
  ['is down', unreachable],
  ['is behind a failing gateway', () => new Response('Bad gateway', { status: 502 })],
])('a server that %s gives the offline message', async (_name, token) => {
  await openSignIn({ '/token': token });
  await enterLogin();
  await shown('Offline — try later');
});

test('a server that hangs gets a spinner for 15 seconds', async () => {
  await openSignIn({ '/token': () => new Promise(() => {}) });
  await fill({ 'E-mail': login.email, Password: login.password });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  try {
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await act(() => jest.advanceTimersByTimeAsync(14_900));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
  } finally {
    jest.useRealTimers();
  }
});

describe('creating an account', () => {
  async function create(answer) {
    const { requests } = await openSignIn({ '/signup': () => reply(answer) });
    await press('Create an account');
    await fill({ 'E-mail': login.email, Password: login.password });
    await press('Create account');
    return requests;
  }

  test('signs in at once with confirmation off', async () => {
    await create(session);
    expect(signedInAs()).toBe(login.email);
  });

  test('asks for the code with confirmation on', async () => {
    const requests = await create(user);
    await fill({ Code: ' 123 456' });
    await press('Confirm');
    expect(requests[1].body).toMatchObject({ email: login.email, token: '123456', type: 'email' });
    expect(signedInAs()).toBe(login.email);
  });

  test('does not wait for a code that a taken address never gets', async () => {
    await create({ ...user, identities: [] });
    await shown(/already has an account/);
  });
});

test.each([
  ['For security purposes, you can only request this after 42 seconds.', 'Check your e-mail'],
  ['email rate limit exceeded', 'email rate limit exceeded'],
])('only a code that was really sent is asked for: %s', async (message, words) => {
  await openSignIn({ '/otp': () => refusal('over_email_send_rate_limit', message) });
  await press('Sign in with a code');
  await fill({ 'E-mail': login.email });
  await press('Send code');
  await shown(words);
});

test('a refused new password does not spend the reset code again', async () => {
  const update = jest.fn(() => reply(user)).mockReturnValueOnce(refusal('weak_password', 'Too easy to guess'));
  const { requests } = await openSignIn({ '/user': update });
  await press('Forgot password?');
  await fill({ 'E-mail': login.email });
  await press('Send code');
  await fill({ Code: '123456' });
  await press('Continue');
  await fill({ 'New password': login.password });
  await press('Set password');
  await shown('Too easy to guess');
  await press('Set password');
  await shown(login.email);
  expect(requests.filter(({ body }) => body?.type === 'recovery')).toHaveLength(1);
});

test('signing out works offline, leaves no token, and keeps the upgrade', async () => {
  await openSignIn({ '/logout': unreachable }, { settings: { entitled: true } });
  await enterLogin();
  await press(/^Signed in/);
  await press('Sign out');
  await shown('Signed out');
  expect(signedInAs()).toBeUndefined();
  expect(await AsyncStorage.getItem('eyefolk.session')).toBeNull();
  expect(useSettings.getState().entitled).toBe(true);
});

test('deleting the account removes its backup first, keeps the records, and stops counting on that backup', async () => {
  const removal = jest.fn(() => reply([])).mockImplementationOnce(unreachable);
  const deletion = jest.fn(() => reply(null));
  const settings = { lastBackupAt: new Date().toISOString(), ownBackups: { [`cloud:${user.id}`]: 'a1' } };
  const seed = db => savePatient(db, aPatient(), false);
  const { db } = await openSignIn({ '/object/backups$': removal, '/delete_account': deletion }, { settings, seed });
  await enterLogin();
  await press(/^Signed in/);
  await press('Delete account');
  await press('Delete');
  await shown('Offline — try later');
  expect(deletion).not.toHaveBeenCalled();

  await press('Delete account');
  await press('Delete');
  await shown('Account deleted');
  await shown('No backup yet');
  expect(signedInAs()).toBeUndefined();
  expect(await countPatients(db)).toBe(1);
});

test('an account deleted on another device is signed out here', async () => {
  await openSignIn({ '/profiles': () => reply([]) });
  await enterLogin();
  await shown('For cloud backup and the upgrade');
});
