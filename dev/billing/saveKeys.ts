import { writeFileSync } from 'node:fs';
import { KEYS_FILE, makeKeys, savedKeys, secretsTrusting } from './keys';

// `supabase start` hands this file to the local function. A deployment does not include it.
const SECRETS_FILE = 'supabase/functions/.env';

async function main(): Promise<void> {
  const keys = savedKeys() ?? (await makeKeys());
  writeFileSync(KEYS_FILE, JSON.stringify(keys), { mode: 0o600 });
  const lines = Object.entries(secretsTrusting(keys)).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(SECRETS_FILE, ['# Written by `npm run store:keys`. For the local function only.\n', ...lines].join(''));
}

void main();
