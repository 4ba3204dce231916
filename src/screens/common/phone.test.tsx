import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { fill, press, renderApp, settle } from '../../../test/renderApp';
import { renderPatientTab } from '../../../test/renderPatientTab';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Text } from '../../components/Text';
import { ask } from '../../stores/prompts';

const backListeners = new Set();

beforeEach(() =>
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  }),
);

/** Resolves to whether the app took the press. Android leaves the app if it did not. */
async function pressBackButton() {
  const taken = await act(async () => [...backListeners].reverse().some(listener => listener()));
  await settle();
  return taken;
}

/** Android's back button, or VoiceOver's scrub, on the dialog or sheet with this title. */
async function escapeFrom(title) {
  const event = Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape';
  fireEvent(screen.getByRole('heading', { name: title }), event);
  await settle();
}

test('the back button leaves a patient from any tab, then the other home tabs, then the app', async () => {
  await renderPatientTab('Notes');
  expect(await pressBackButton()).toBe(true);
  await press('Settings', 'tab');
  expect(await pressBackButton()).toBe(true);
  expect(screen.getByRole('tab', { name: 'Patients' })).toBeSelected();
  expect(await pressBackButton()).toBe(false);
});

test('the back button asks before it drops unsaved work, and escaping the question keeps the work', async () => {
  await renderApp();
  await press('Add patient');
  await fill({ Name: 'Half typed' });
  await pressBackButton();
  await escapeFrom('Discard changes?');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
  await pressBackButton();
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a question can be answered above an open sheet, and on iOS neither is a modal', async () => {
  await renderPatientTab('Timeline');
  await press('What the numbers mean');
  let answer;
  act(() => void (answer = ask({ title: 'Go on?', message: 'It is a test.', yes: 'Go on' })));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
  await press('Go on');
  expect(await answer).toBe(true);
  await escapeFrom('What the numbers mean');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a field low in a form is scrolled clear of the keyboard', async () => {
  await renderApp();
  await press('Add patient');
  const form = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.scrollEventThrottle === 32);
  const field = { measureLayout: (_content, done) => done(0, 500, 300, 46) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 450, height: 300 } }));
  await settle();
  await settle();
  expect(form.instance.scrollTo).toHaveBeenLastCalledWith({ y: 270 });
});

test('a screen that throws says so, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Screen() {
    if (broken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  render(<Screen />, { wrapper: ErrorBoundary });
  expect(screen.getByText(/This screen stopped working/)).toBeOnTheScreen();
  broken = false;
  await press('Try again');
  expect(screen.getByText('Working')).toBeOnTheScreen();
  logged.mockRestore();
});
