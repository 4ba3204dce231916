import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

/** Where the project's mail can be read: a log file, or Mailpit's address. */
export function findMailbox(): string {
  if (process.env.TEST_MAILBOX) return process.env.TEST_MAILBOX;
  const status: string | null = spawnSync('supabase', ['status'], { encoding: 'utf8' }).stdout;
  const mailbox = status?.match(/mail.*?\s(\/\S+|http\S+)/i)?.[1];
  if (!mailbox) throw new Error('These tests read sent codes. Set TEST_MAILBOX: see docs/supabase.md.');
  return mailbox;
}

async function latestMail(email: string): Promise<string | undefined> {
  const mailbox = findMailbox();
  if (mailbox.startsWith('http')) return (await fetch(`${mailbox}/view/latest.txt?query=to:${email}`)).text();
  return (await readFile(mailbox, 'utf8')).split(`To: ${email}`).slice(1).at(-1);
}

export const latestCode = async (email: string): Promise<string | undefined> =>
  (await latestMail(email))?.match(/\b\d{6,10}\b/)?.[0];
