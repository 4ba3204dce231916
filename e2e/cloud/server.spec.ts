import { expect, test } from '@playwright/test';
import { makeKeys } from '../../dev/billing/keys';
import { signReceipt } from '../../dev/billing/receipts';
import { aSale, needsFakeStore, newAccount, newClient, storedBytes, storeKeys, submit } from './support';

const BACKUP = Buffer.from('the first backup');
const OTHER = Buffer.from('something else');
const entitled = async ({ client }) => (await client.from('profiles').select('entitled').single()).data.entitled;

async function accountWithBackup() {
  const owner = await newAccount();
  expect((await owner.bucket.upload(owner.path, BACKUP)).error).toBeNull();
  return owner;
}

async function deleted(account) {
  await account.bucket.remove([account.path]);
  expect((await account.client.rpc('delete_account')).error).toBeNull();
  return account;
}

const OUTSIDERS = {
  'a second user': async () => (await newAccount()).client,
  'a signed-out client': newClient,
  'a deleted user': async () => (await deleted(await newAccount())).client,
};

for (const [who, connect] of Object.entries(OUTSIDERS)) {
  test(`${who} can neither read nor write a backup`, async () => {
    const [owner, client] = [await accountWithBackup(), await connect()];
    const bucket = client.storage.from('backups');
    expect((await bucket.download(owner.path)).data).toBeNull();
    expect((await bucket.createSignedUrl(owner.path, 60)).data).toBeNull();
    expect((await bucket.list(owner.id)).data ?? []).toEqual([]);
    expect((await fetch(bucket.getPublicUrl(owner.path).data.publicUrl)).ok).toBe(false);
    expect((await bucket.upload(owner.path, OTHER, { upsert: true })).error).not.toBeNull();
    expect((await bucket.update(owner.path, OTHER)).error).not.toBeNull();
    await bucket.remove([owner.path]);
    expect(await storedBytes(owner)).toEqual(BACKUP);
    expect((await client.from('profiles').select().eq('id', owner.id)).data ?? []).toEqual([]);
  });
}

test('an account outlasts its backup, and once deleted its token cannot store another', async () => {
  const owner = await accountWithBackup();
  expect((await owner.client.rpc('delete_account')).error.message).toContain('backup is still there');
  await deleted(owner);
  expect((await owner.bucket.upload(owner.path, OTHER, { upsert: true })).error).not.toBeNull();
  expect(await storedBytes(owner)).toBeNull();
  expect((await newClient().auth.signInWithPassword(owner.login)).error.code).toBe('invalid_credentials');
});

test('a user can store nothing but the one backup', async () => {
  const { bucket, id } = await newAccount();
  for (const path of [`${id}/other.enc`, `${id}/more/backup.enc`, 'backup.enc']) {
    expect((await bucket.upload(path, OTHER)).error).not.toBeNull();
  }
});

test('an upload cut halfway leaves the old backup whole', async () => {
  const owner = await accountWithBackup();
  const cut = new ReadableStream({
    start(stream) {
      stream.enqueue(new Uint8Array(256 * 1024));
      setTimeout(() => stream.error(new Error('Signal lost')), 500);
    },
  });
  expect((await owner.bucket.upload(owner.path, cut, { upsert: true })).error).not.toBeNull();
  expect(await storedBytes(owner)).toEqual(BACKUP);
});

test('no client can set entitled', async () => {
  const account = await newAccount();
  const { id } = account;
  const signed = new Date();
  for (const client of [account.client, newClient()]) {
    const replies = [
      await client.from('profiles').update({ entitled: true }).eq('id', id),
      await client.from('profiles').upsert({ id, entitled: true }),
      await client.from('profiles').delete().eq('id', id),
      await client.from('purchases').insert({ store: 'appStore', id, user_id: id, revoked: false, signed_at: signed }),
      await client.rpc('record_purchase', {
        claimant: id,
        store_name: 'appStore',
        purchase_id: id,
        is_revoked: false,
        signed,
      }),
    ];
    expect(replies.map(({ error }) => error?.code)).toEqual(Array(5).fill('42501'));
  }
  expect(await entitled(account)).toBe(false);
});

for (const store of ['appStore', 'playStore']) {
  test.describe(store, () => {
    needsFakeStore();

    test('tampered, self-signed and other apps’ receipts are refused', async () => {
      const [buyer, sale] = [await newAccount(), aSale(store)];
      const [good, other] = [sale, aSale(store)].map(each => signReceipt(storeKeys, each));
      // Another purchase's contents, under this one's signature.
      const data = store === 'appStore' ? other.data.replace(/[^.]+$/, good.data.split('.')[2]) : other.data;
      const otherApp = signReceipt(storeKeys, { ...sale, appId: 'com.example.other' });
      for (const receipt of [{ ...good, data }, signReceipt(await makeKeys(), sale), otherApp]) {
        expect(await submit(buyer.client, receipt)).toMatchObject({ status: 422 });
      }
      expect(await submit(newClient(), good)).toMatchObject({ status: 401 });
      expect(await entitled(buyer)).toBe(false);
    });

    test('a purchase belongs to one user until that account is deleted', async () => {
      const [buyer, other] = [await newAccount(), await newAccount()];
      const receipt = signReceipt(storeKeys, aSale(store));
      expect(await submit(buyer.client, receipt)).toEqual({ status: 200, entitled: true, refunded: false });
      expect(await submit(other.client, receipt)).toMatchObject({ status: 409 });
      expect([await entitled(buyer), await entitled(other)]).toEqual([true, false]);

      await deleted(buyer);
      expect(await submit(buyer.client, receipt)).toMatchObject({ status: 401 });
      expect(await submit(other.client, receipt)).toMatchObject({ entitled: true });
    });

    test('of two users who claim a purchase at once, one gets it', async () => {
      const rivals = [await newAccount(), await newAccount()];
      const receipt = signReceipt(storeKeys, aSale(store));
      const answers = await Promise.all(rivals.map(({ client }) => submit(client, receipt)));
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('a refund is not undone by the older receipt, even from a new account', async () => {
      const [buyer, sale] = [await newAccount(), aSale(store)];
      const receipt = signReceipt(storeKeys, sale);
      const refunded = { status: 200, entitled: false, refunded: true };
      await submit(buyer.client, receipt);
      expect(await submit(buyer.client, signReceipt(storeKeys, { ...sale, refunded: true }))).toEqual(refunded);
      expect(await submit(buyer.client, receipt)).toEqual(refunded);
      await deleted(buyer);
      expect(await submit((await newAccount()).client, receipt)).toEqual(refunded);
    });
  });
}
