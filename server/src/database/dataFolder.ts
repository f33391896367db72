import {
  accessSync,
  chmodSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { StartupError } from '../lib/errors.ts';
import { randomSecret } from '../lib/secrets.ts';

export interface DataFolder {
  dbPath: string;
  keyFile: string;
  password: string;
  /** The port and the server process that the folder last ran with. */
  lastRun(): { port?: number; pid?: number };
  noteStart(port: number): void;
}

export function openDataFolder(dir: string): DataFolder {
  const runFile = path.join(dir, 'last-run');
  const secretFile = (name: string): string => {
    const file = path.join(dir, name);
    if (!existsSync(file)) writeFileSync(file, randomSecret(), { mode: 0o600, flush: true });
    // mongod refuses a key file that others can read, as one restored from a backup may be.
    chmodSync(file, 0o600);
    return file;
  };
  try {
    const dbPath = path.join(dir, 'db');
    mkdirSync(dbPath, { recursive: true, mode: 0o700 });
    for (const folder of [dir, dbPath]) accessSync(folder, constants.W_OK);
    return {
      dbPath,
      keyFile: secretFile('keyfile'),
      password: readFileSync(secretFile('password'), 'utf8'),
      lastRun() {
        const [port, pid] = existsSync(runFile) ? readFileSync(runFile, 'utf8').split(' ').map(Number) : [];
        return { port: port || undefined, pid: pid || undefined };
      },
      noteStart: (port) => writeFileSync(runFile, `${port} ${process.pid}`),
    };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `The data folder ${dir} cannot be written (${code}); set DATA_DIR to one that can.`,
    );
  }
}
