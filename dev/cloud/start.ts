import { execFileSync } from 'node:child_process';
import { serveStore } from '../billing/serveStore';
import { reportFailure, run } from './run';

async function main(expoArgs: string[]): Promise<void> {
  await run(['supabase', 'start']).catch(() => {
    throw new Error('The local Supabase did not start. It needs the Supabase CLI; `npm start` runs without it.');
  });
  // Ctrl+C ends Expo. This process stays to stop Supabase.
  process.on('SIGINT', () => undefined);
  try {
    const { API_URL, ANON_KEY } = JSON.parse(execFileSync('supabase', ['status', '-o', 'json'], { encoding: 'utf8' }));
    await run(['expo', 'start', ...expoArgs], {
      EXPO_PUBLIC_SUPABASE_URL: API_URL,
      EXPO_PUBLIC_SUPABASE_ANON_KEY: ANON_KEY,
      ...(await serveStore()),
    });
  } finally {
    await run(['supabase', 'stop']);
  }
}

main(process.argv.slice(2)).catch(reportFailure);
