import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { App } from '../App';
import { openNodeSqlite } from '../dev/sqlite/nodeSqlite';
import { connect } from '../src/services/records/database';
import { usePrompts } from '../src/stores/prompts';
import { useSettings } from '../src/stores/settings';
import { phoneFaults } from './phoneRules';

configure({ asyncUtilTimeout: 15_000 });
// Lets `settle` see the end of every read.
notifyManager.setScheduler(queueMicrotask);

/** Waits for the reads and writes that an action started, and for those that their results start. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => new Promise(resolve => setTimeout(resolve, 20)));
  expect(phoneFaults(screen.toJSON())).toEqual([]);
}

/** The whole app on real SQLite, past onboarding. `seed` fills the database first. */
export async function renderApp({ settings = {}, seed = async () => {} } = {}) {
  const sqlite = openNodeSqlite();
  const db = await connect(sqlite);
  await seed(db, sqlite);
  openDatabaseAsync.mockResolvedValue(sqlite);
  usePrompts.setState(usePrompts.getInitialState());
  useSettings.setState({ ...useSettings.getInitialState(), disclaimerAccepted: true, ...settings });
  render(<App />);
  await settle();
  return { db, sqlite };
}

afterEach(() => AsyncStorage.clear());

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function fill(fields) {
  for (const [label, value] of Object.entries(fields)) fireEvent.changeText(screen.getByLabelText(label), value);
  await settle();
}

/** Tells each part of this type its width, as a phone would once it is drawn. */
export async function layOut(type) {
  for (const part of screen.UNSAFE_queryAllByType(type)) {
    fireEvent(part.children[0], 'layout', { nativeEvent: { layout: { width: 328 } } });
  }
  await settle();
}
