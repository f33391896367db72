import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { workerEntry } from '../lib/workerEntry.ts';
import { peopleOf } from './client.ts';

const fileAt = (relative) => fileURLToPath(new URL(relative, import.meta.url));

export const COMMAND = fileAt('../bin.ts');
export const BUILT_COMMAND = fileAt('../../../dist/server/bin.js');
const WITH_STAND_IN = fileAt('serveWithStandIn.ts');
const FROM_SOURCE = workerEntry('standIn', import.meta.url).execArgv;
const UNSET = { MONGODB_URI: '', SMTP_URL: '', HOST: '', NODE_TEST_CONTEXT: undefined };

/** Runs a script and gathers its output. With `ownGroup`, it leads a process group, as it would in a terminal. */
export function run(script, args = [], env = {}, { execArgv = [], ownGroup = false } = {}) {
  const child = fork(script, args, {
    execArgv: [...(script.endsWith('.ts') ? FROM_SOURCE : []), ...execArgv],
    env: { ...process.env, ...UNSET, PORT: '0', TRUST_PROXY: 'loopback', ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    detached: ownGroup,
  });
  const statusAt = (event) => once(child, event).then(([status]) => status);
  // The output is whole only once `closed`, which also waits for any process that it left behind.
  const running = { child, output: '', exited: statusAt('exit'), closed: statusAt('close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (running.output += text));
  return running;
}

/**
 * A server in another process, which can be killed and started again; its clients follow it. By default it runs from
 * source with the stand-in reader. `showsErrors` passes its standard error on.
 */
export async function startServerProcess(env, { mailbox, script = WITH_STAND_IN, showsErrors, ...how } = {}) {
  let running;
  const server = {
    url: '',
    mailbox,
    child: () => running.child,
    output: () => running.output,
    async start(changedEnv) {
      running = run(script, [], { SMTP_URL: mailbox?.url, ...env, ...changedEnv }, how);
      if (showsErrors) running.child.stderr.on('data', (text) => process.stderr.write(text));
      server.url = await new Promise((resolve, reject) => {
        running.child.stdout.on('data', (text) => /http:\S+/.test(text) && resolve(/http:\S+/.exec(text)[0]));
        running.closed.then(() => reject(new Error(`The server ended: ${running.output}`)));
      });
    },
    kill() {
      running.child.kill('SIGKILL');
      return running.exited;
    },
    /** Ctrl-C. Resolves to the exit status. */
    stop() {
      const { pid, exitCode, signalCode } = running.child;
      if (exitCode === null && signalCode === null) process.kill(how.ownGroup ? -pid : pid, 'SIGINT');
      return running.exited;
    },
  };
  await server.start();
  return Object.assign(server, peopleOf(server));
}
