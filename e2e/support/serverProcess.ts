import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../../scripts/prepared.mjs';

const CLOCK = new URL('serverClock.mjs', import.meta.url).href;

/** The built command, as `npm start` runs it, on a clock that the test can move. */
export async function launchServer(settings: Record<string, string>, clockOffset: number) {
  const child = fork(path.join(ROOT, 'dist/server/bin.js'), {
    execArgv: ['--import', CLOCK],
    env: { ...process.env, HOST: '127.0.0.1', CLOCK_OFFSET: `${clockOffset}`, ...settings },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const printed: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error(`The server stopped:\n${printed.join('\n')}`)));
    createInterface(child.stdout).on('line', (line) => {
      printed.push(line);
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
  });

  return {
    url,
    printed,
    async shiftClock(offset: number) {
      child.send(offset);
      await once(child, 'message');
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
