import fc from 'fast-check';
import { makeKeys, secretsTrusting } from '../../../dev/billing/keys';
import { signReceipt } from '../../../dev/billing/receipts';
import { verifyReceipt } from './receipt.ts';

const UNVERIFIED = { status: 422, message: 'The receipt could not be verified.' };
const sale = (store, given) => ({ store, id: '2000000123', boughtAt: Date.UTC(2024, 3, 3), ...given });

let keys, strangers;
beforeAll(async () => ([keys, strangers] = await Promise.all([makeKeys(), makeKeys()])));

const verify = (receipt, secrets = secretsTrusting(keys)) =>
  verifyReceipt(JSON.stringify(receipt), name => secrets[name]);

describe.each([
  ['appStore', 'APP_STORE_ROOT_CERTIFICATE'],
  ['playStore', 'PLAY_STORE_PUBLIC_KEY'],
])('%s', (store, keySecret) => {
  const receipt = given => signReceipt(keys, sale(store, given));

  test.each([false, true])('reads a purchase, refunded: %s', async refunded => {
    expect(await verify(receipt({ refunded }))).toMatchObject({ store, id: '2000000123', revoked: refunded });
  });

  test('refuses another key, app or product', async () => {
    await expect(verify(signReceipt(strangers, sale(store)))).rejects.toMatchObject(UNVERIFIED);
    await expect(verify(receipt({ appId: 'com.example.other' }))).rejects.toThrow('another app');
    await expect(verify(receipt({ productId: 'tip' }))).rejects.toThrow('another product');
  });

  test('refuses a receipt with any character changed', async () => {
    const { data, ...rest } = receipt();
    // The last character of base64 has spare bits.
    const places = fc.nat(data.length - 2);
    const property = fc.asyncProperty(places, async at => {
      const changed = data.slice(0, at) + (data[at] === 'A' ? 'B' : 'A') + data.slice(at + 1);
      await expect(verify({ ...rest, data: changed })).rejects.toMatchObject(UNVERIFIED);
    });
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });

  test.each(['APP_ID', 'UPGRADE_PRODUCT_ID', keySecret])('refuses without %s', async name => {
    const refusal = { status: 501, message: expect.stringContaining(name) };
    await expect(verify(receipt(), { ...secretsTrusting(keys), [name]: ' ' })).rejects.toMatchObject(refusal);
  });
});

describe('an App Store chain', () => {
  test.each([
    ['a signer that is not the store’s', { signerOid: '1.2.840.113635.100.6.1.2' }],
    ['another kind of intermediate', { intermediateOid: '1.2.840.113635.100.6.2.6' }],
    ['an intermediate that may not issue', { intermediateIsAuthority: false }],
    ['certificates that had expired', { notAfter: new Date('2021-01-01') }],
  ])('under the right root is refused for %s', async (_name, options) => {
    const odd = await makeKeys(options);
    await expect(verify(signReceipt(odd, sale('appStore')), secretsTrusting(odd))).rejects.toMatchObject(UNVERIFIED);
  });

  test('that expired after signing still counts', async () => {
    const old = await makeKeys({ notAfter: new Date('2021-01-01') });
    const receipt = signReceipt(old, sale('appStore'), { signedDate: Date.UTC(2020, 5, 1) });
    expect(await verify(receipt, secretsTrusting(old))).toMatchObject({ revoked: false });
  });

  test.each([0, 1, 2])('is refused when a stranger’s key and first %i certificates lead into it', async own => {
    const chain = [...strangers.appStore.chain.slice(0, own), ...keys.appStore.chain.slice(own)];
    const spliced = { appStore: { ...strangers.appStore, chain } };
    await expect(verify(signReceipt(spliced, sale('appStore')))).rejects.toMatchObject(UNVERIFIED);
  });

  test('does not stand in for a signature', async () => {
    const header = Buffer.from(JSON.stringify({ alg: 'none', x5c: keys.appStore.chain })).toString('base64url');
    const payload = signReceipt(keys, sale('appStore')).data.split('.')[1];
    await expect(verify({ store: 'appStore', data: `${header}.${payload}.` })).rejects.toMatchObject(UNVERIFIED);
  });
});

test('a sandbox purchase counts only where the operator allows it', async () => {
  const receipt = signReceipt(keys, sale('appStore'), { environment: 'Sandbox' });
  await expect(verify(receipt)).rejects.toThrow('Test purchases');
  const lenient = { ...secretsTrusting(keys), APP_STORE_ENVIRONMENTS: 'Production, Sandbox' };
  expect(await verify(receipt, lenient)).toMatchObject({ revoked: false });
});

test('a Google Play purchase that is not paid for yet is refused', async () => {
  await expect(verify(signReceipt(keys, sale('playStore'), { purchaseState: 4 }))).rejects.toThrow('still waiting');
});

test.each([null, {}, { store: 'appStore', data: '' }, { store: 'playStore', data: '{}' }, { store: 'x', data: 'y' }])(
  '%j is no receipt',
  body => expect(verify(body)).rejects.toMatchObject(UNVERIFIED),
);

test('an oversize receipt is refused unread', () =>
  expect(verify({ store: 'appStore', data: 'A'.repeat(40_000) })).rejects.toMatchObject({ status: 413 }));
