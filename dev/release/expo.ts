import { execFileSync } from 'node:child_process';

/** Runs Expo's command line quietly. If it fails, the error carries what it said. */
export function expo(args: string[], cwd = '.'): void {
  execFileSync('npx', ['expo', ...args], { cwd, stdio: ['ignore', 'ignore', 'pipe'] });
}
