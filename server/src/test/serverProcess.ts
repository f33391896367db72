import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { peopleOf } from './client.ts';
import { STAND_IN_READER } from './testServer.ts';

export const COMMAND = fileURLToPath(new URL('../bin.ts', import.meta.url));
const WITH_STAND_IN = fileURLToPath(new URL('serveWithStandIn.ts', import.meta.url));
const UNSET = { MONGODB_URI: '', SMTP_URL: '', HOST: '', NODE_TEST_CONTEXT: undefined };

/** Runs a script from source, in a process group of its own, as a terminal would. */
export function run(script, args = [], env = {}) {
  const child = spawn(process.execPath, [...STAND_IN_READER.entry.execArgv, script, ...args], {
    env: { ...process.env, ...UNSET, PORT: '0', TRUST_PROXY: 'loopback', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const running = { child, output: '', exited: once(child, 'exit').then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (running.output += text));
  return running;
}

/** A server in another process, which can be killed and started again; its clients follow it. */
export async function startServerProcess(env, mailbox, script = WITH_STAND_IN) {
  let running;
  const server = {
    url: '',
    mailbox,
    pid: () => running.child.pid,
    output: () => running.output,
    async start() {
      running = run(script, [], { SMTP_URL: mailbox?.url, ...env });
      server.url = await new Promise((resolve, reject) => {
        running.child.stdout.on('data', (text) => /http:\S+/.test(text) && resolve(/http:\S+/.exec(text)[0]));
        running.exited.then(() => reject(new Error(`The server ended: ${running.output}`)));
      });
    },
    kill() {
      running.child.kill('SIGKILL');
      return running.exited;
    },
    /** Ctrl-C. Resolves to the exit status. */
    stop() {
      const { pid, exitCode, signalCode } = running.child;
      if (exitCode === null && signalCode === null) process.kill(-pid, 'SIGINT');
      return running.exited;
    },
  };
  await server.start();
  return Object.assign(server, peopleOf(server));
}

export const mongodPidIn = (dir) => Number(readFileSync(path.join(dir, 'db', 'mongod.lock'), 'utf8'));

/** A process that has ended but that nothing has reaped yet does not count. */
export function isRunning(pid) {
  try {
    process.kill(pid, 0);
    return process.platform !== 'linux' || !/\) Z /.test(readFileSync(`/proc/${pid}/stat`, 'utf8'));
  } catch {
    return false;
  }
}
