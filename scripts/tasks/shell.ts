import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT } from '../prepared.mjs';

export const MOBILE = path.join(ROOT, 'mobile');

/** Runs a program, the project's own tools included, and fails when it does. */
export async function run(command: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const env = {
    ...process.env,
    PATH: [path.join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...options.env,
  };
  const shell = process.platform === 'win32';
  const [status] = await once(
    spawn(command, args, { cwd: ROOT, stdio: 'inherit', shell, ...options, env }),
    'exit',
  );
  if (status !== 0) throw new Error(`"${[command, ...args].join(' ').slice(0, 120)}" failed.`);
}

/** The failed program has already said what went wrong; a stack trace would only bury it. */
export function exitOnFailure(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
