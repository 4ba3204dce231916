import { screen } from '@testing-library/react-native';
import { useStoreAccount } from '../../../dev/billing/fakeBilling';
import { aPatient } from '../../../dev/records/builders';
import { enterLogin, openSetting, reply, serveCloud, unreachable } from '../../../test/cloudServer';
import { press, renderApp } from '../../../test/renderApp';
import { savePatient } from '../../services/records/patients';
import { useSettings } from '../../stores/settings';

const [FREE, BOUGHT, REFUNDED] = [{}, { entitled: true }, { refunded: true }].map(standing => ({
  entitled: false,
  refunded: false,
  ...standing,
}));
const entitled = () => useSettings.getState().entitled;
const serve = answers => serveCloud({ '/store': () => reply({ store: 'appStore', data: 'signed' }), ...answers });

beforeEach(() => {
  process.env.EXPO_PUBLIC_FAKE_STORE_URL = 'https://fake.test/store';
  useStoreAccount.setState(useStoreAccount.getInitialState());
});

async function openSheetSignedIn(settings) {
  await renderApp({ settings });
  await openSetting(/^Upgrade/);
  await press('Restore purchases');
  await enterLogin();
}

test('at the limit, "+" leads through sign-in to the purchase, and then to the form', async () => {
  serve({ '/verify-entitlement': () => reply(BOUGHT) });
  await renderApp({ seed: db => Promise.all(Array.from({ length: 15 }, () => savePatient(db, aPatient(), false))) });
  await press('Add patient');
  expect(screen.getByText('The free version holds 15 patients')).toBeOnTheScreen();
  await press(/^Sign in to buy/);
  await enterLogin();
  await press(/^Buy for/);
  await press('Done');
  await press('Add patient');
  expect(screen.getByLabelText('Date of birth')).toBeOnTheScreen();
});

test('nothing is bought while the server is out of reach', async () => {
  serve({ '/profiles': unreachable });
  await openSheetSignedIn();
  await press(/^Buy for/);
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
  expect(useStoreAccount.getState().sale).toBeNull();
});

test.each([
  ['an account that never bought', { '/profiles': () => reply([FREE]) }, true],
  ['an unreachable profile', { '/profiles': unreachable }, true],
  ['a refused receipt', { '/verify-entitlement': () => reply({ message: 'No' }, 422) }, true],
  ['a function that is not set up', { '/verify-entitlement': () => reply({ message: 'No' }, 501) }, true],
  ['a refund verified here', { '/verify-entitlement': () => reply(REFUNDED) }, false],
  ['a refund verified on another device', { '/profiles': () => reply([REFUNDED]) }, false],
])('only a verified refund removes the upgrade: %s', async (_name, answers, kept) => {
  const requests = serve(answers);
  useStoreAccount.setState({ sale: { store: 'appStore', id: '1', boughtAt: 0 } });
  await openSheetSignedIn({ entitled: true });
  expect(requests.some(({ path }) => path.endsWith('/profiles'))).toBe(true);
  expect(entitled()).toBe(kept);
});

test('a refused receipt gives the server’s reason and no upgrade', async () => {
  serve({ '/verify-entitlement': () => reply({ message: 'The receipt is for another app.' }, 422) });
  await openSheetSignedIn();
  await press(/^Buy for/);
  expect(screen.getByText('The receipt is for another app.')).toBeOnTheScreen();
  expect(entitled()).toBe(false);
});
