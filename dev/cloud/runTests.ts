import { serveStore } from '../billing/serveStore';
import { findMailbox } from './mailbox';
import { reportFailure, run } from './run';

const SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_ANON_KEY'];

async function main(playwrightArgs: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const missing = SETTINGS.filter(name => !env[name]);
  if (missing.length) {
    throw new Error(`These tests need a Supabase project. Set ${missing.join(' and ')}: see docs/supabase.md.`);
  }
  const TEST_MAILBOX = findMailbox();
  const store = await serveStore();
  await run(['expo', 'export', '--platform', 'web', '--output-dir', 'dist-cloud']);
  await run(['playwright', 'test', '--config', 'e2e/cloud', ...playwrightArgs], { TEST_MAILBOX, ...store });
}

main(process.argv.slice(2), process.env).catch(reportFailure);
