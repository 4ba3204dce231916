import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as capture from 'expo-screen-capture';
import { getItemAsync, keychain, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { AppState, Modal, Platform } from 'react-native';
import { aPatient } from '../../../dev/records/builders';
import { fill, press, renderApp } from '../../../test/renderApp';
import { storePin } from '../../services/pinStorage';
import { savePatient } from '../../services/records/patients';

const PIN = '271828';
const CODE = '7K2M-9QXD-04TB-HW31';
const MINUTE = 60_000;
const clock = { wall: 0, steady: 0 };
const listeners = new Set();

beforeAll(() => {
  const wallNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => wallNow() + clock.wall);
  jest.spyOn(performance, 'now').mockImplementation(() => clock.steady);
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const become = state => act(async () => [...listeners].forEach(listener => listener(state)));
const records = options => screen.queryByText('Fictional Person', options);
const lock = () => screen.queryByText('Eyefolk is locked');

async function start() {
  await renderApp({ seed: db => savePatient(db, aPatient(), false) });
}

async function restart() {
  screen.unmount();
  await start();
}

async function startLocked() {
  await storePin(PIN, CODE);
  await start();
}

async function enter(pin, label = 'PIN', button = 'Unlock') {
  await fill({ [label]: pin });
  await press(button);
}

async function awayFor(steady, wall = steady) {
  await become('background');
  clock.steady += steady;
  clock.wall += wall;
  await become('active');
}

async function choosePin(pin) {
  await enter(pin, 'New PIN', 'Continue');
  await enter(pin, 'Repeat the new PIN', 'Continue');
  const code = screen.getByText(/^(\w{4}-){3}\w{4}$/).props.children;
  await press('I have written it down', 'checkbox');
  await press('Save PIN');
  return code;
}

test('a PIN is kept as a hash on this device, hides the app in the switcher, and is asked at the next opening', async () => {
  await start();
  await press(/Settings/, 'tab');
  await press(/Set a PIN/);
  const code = await choosePin(PIN);

  const kept = JSON.stringify([[...keychain], await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())]);
  expect(kept).not.toMatch(new RegExp(`\\b${PIN}\\b|${code.replace(/-/g, '-?')}`, 'i'));
  expect(setItemAsync).toHaveBeenLastCalledWith('eyefolk.pin', expect.stringContaining('salt'), {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(capture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[1]] : []);
  expect(capture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  await restart();
  await awayFor(1000);
  expect(records({ includeHiddenElements: true })).toBeNull();
  await enter('000000');
  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  await enter(PIN);
  expect(records()).toBeOnTheScreen();
});

test('five minutes away covers an open form and its dialog, and loses neither', async () => {
  await startLocked();
  await enter(PIN);
  await press('Add patient');
  await fill({ Name: 'Half typed' });
  await press('Back');

  await become('inactive');
  expect(screen.getByLabelText('Eyefolk is hidden')).toBeOnTheScreen();
  await awayFor(4 * MINUTE);
  expect(lock()).toBeNull();

  await awayFor(5 * MINUTE);
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.queryByText('Discard changes?', { includeHiddenElements: true })).toBeNull();
  const windows = screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible !== false);
  expect(windows).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  windows.forEach(modal => fireEvent(modal, 'requestClose'));

  await enter(PIN);
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
  await awayFor(MINUTE, -60 * MINUTE);
  expect(lock()).toBeOnTheScreen();
});

test('waits grow, outlast a restart and a changed clock, and erase nothing', async () => {
  await startLocked();
  for (let miss = 0; miss < 5; miss++) await enter('0000');
  for (const hours of [-24, 48]) {
    clock.wall += hours * 60 * MINUTE;
    await restart();
    await enter(PIN);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  }
  clock.steady += MINUTE / 2;
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  await enter('0000');
  await screen.findByText(/Try again in 60 seconds/);
  clock.steady += MINUTE;
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  await enter(PIN);
  expect(records()).toBeOnTheScreen();
  expect(JSON.parse(keychain.get('eyefolk.pin')).misses).toBe(0);
});

test('wrong PINs still count when the keychain cannot be written', async () => {
  await startLocked();
  for (let miss = 0; miss < 5; miss++) {
    setItemAsync.mockRejectedValueOnce(new Error('disk is full'));
    await enter('0000');
  }
  expect(await screen.findByText(/Try again in 30 seconds/)).toBeOnTheScreen();
});

test('a keychain that fails or has lost the PIN stays locked, and the recovery code still opens it', async () => {
  await storePin(PIN, CODE);
  await getItemAsync.withImplementation(
    () => Promise.reject(new Error('keychain unavailable')),
    async () => {
      await start();
      await enter(PIN);
    },
  );
  expect(screen.getByText(/could not check the PIN/)).toBeOnTheScreen();
  for (const damaged of ['{}', 'not JSON', undefined]) {
    keychain.set('eyefolk.pin', damaged);
    await enter(PIN);
    expect(lock()).toBeOnTheScreen();
  }

  await press('Forgot your PIN?');
  await enter('7K2M-9QXD-04TB-HW32', 'Recovery code', 'Use recovery code');
  expect(screen.getByText(/not the recovery code/)).toBeOnTheScreen();
  await enter(' 7k2m 9qxd o4tb hw3l', 'Recovery code', 'Use recovery code');
  await press('Set a new PIN');
  expect(await choosePin('1357')).not.toBe(CODE);
  expect(records()).toBeOnTheScreen();
});

test('settings that cannot be read do not unlock', async () => {
  await storePin(PIN, CODE);
  const read = AsyncStorage.getItem.getMockImplementation();
  const failing = key => (key === 'eyefolk.recovery' ? Promise.reject(new Error('unreadable')) : read(key));
  await AsyncStorage.getItem.withImplementation(failing, start);
  expect(records({ includeHiddenElements: true })).toBeNull();
  await press('Try again');
  expect(lock()).toBeOnTheScreen();
});

test('a fresh install ignores a PIN left in the keychain', async () => {
  await storePin(PIN, CODE);
  await AsyncStorage.clear();
  await start();
  await awayFor(60 * MINUTE);
  expect(records()).toBeOnTheScreen();
});

test('changing and removing the PIN each take the current one', async () => {
  await startLocked();
  await enter(PIN);
  await press(/Settings/, 'tab');
  await press(/Change PIN/);
  await enter('0000', 'Current PIN', 'Continue');
  expect(screen.queryByLabelText('New PIN')).toBeNull();
  await enter(PIN, 'Current PIN', 'Continue');
  await enter('1357', 'New PIN', 'Continue');
  await enter('1375', 'Repeat the new PIN', 'Continue');
  expect(screen.getByText(/The two PINs differ/)).toBeOnTheScreen();
  await press('Start again');
  await choosePin('2468');

  await press(/Remove PIN/);
  await enter(PIN, 'Current PIN', 'Remove PIN');
  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  const show = Platform.OS === 'ios' ? capture.disableAppSwitcherProtectionAsync : capture.allowScreenCaptureAsync;
  show.mockClear();
  await enter('2468', 'Current PIN', 'Remove PIN');
  expect(show).toHaveBeenCalled();
  expect(keychain.has('eyefolk.pin')).toBe(false);
  await restart();
  expect(records()).toBeOnTheScreen();
});
