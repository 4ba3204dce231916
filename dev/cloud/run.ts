import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command in this terminal without blocking, so that the fake store keeps answering. */
export async function run([command, ...args]: [string, ...string[]], settings: object = {}): Promise<void> {
  const [code] = await once(spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...settings } }), 'exit');
  if (code !== 0) throw new Error(`${command} ${args[0]} failed`);
}

export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
