import { fork } from 'node:child_process';
import { once } from 'node:events';
import { workerEntry } from '../lib/workerEntry.ts';
import type { KeeperMessage } from './mongodKeeper.worker.ts';

export const REPLICA_SET = 'rs0';

export interface MongodProcess {
  pid: number | undefined;
  /** Settles when it has ended, with the first error that it logged. */
  ended: Promise<string>;
  stop(): Promise<void>;
}

export interface MongodLaunch {
  program: string;
  dbPath: string;
  keyFile: string;
  port: number;
}

/** Whether there was such a process. Signal 0 only asks. */
export function signalProcess(pid: number | undefined, signal: NodeJS.Signals | 0): boolean {
  try {
    return pid !== undefined && process.kill(pid, signal);
  } catch {
    return false;
  }
}

export async function launchMongod({ program, dbPath, keyFile, port }: MongodLaunch): Promise<MongodProcess> {
  const args = [
    ...['--dbpath', dbPath, '--port', String(port), '--bind_ip', '127.0.0.1'],
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
    ...['--replSet', REPLICA_SET, '--keyFile', keyFile, '--oplogSize', '128'],
    // A transaction must fit the cache, and the largest that the limits allow does not fit half of this.
    ...['--wiredTigerCacheSizeGB', '1', '--quiet', '--slowOpSampleRate', '0'],
    ...['--setParameter', 'diagnosticDataCollectionEnabled=false'],
    ...['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
  ];
  const { script, execArgv } = workerEntry('mongodKeeper', import.meta.url);
  // In a process group of its own, so that Ctrl-C reaches the server alone, which stops the database last.
  const keeper = fork(script, [program, ...args], {
    execArgv,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });

  let pid: number | undefined;
  let complaint = '';
  keeper.on('message', (message: KeeperMessage) => {
    if ('pid' in message) ({ pid } = message);
    else ({ complaint } = message);
  });
  const ended = Promise.all([once(keeper, 'exit'), once(keeper, 'disconnect')]).then(() => complaint);
  // A keeper that was killed leaves its mongod behind, which would hold the folder against its replacement.
  keeper.on('exit', (_status, signal) => signal && signalProcess(pid, 'SIGTERM'));
  await Promise.race([once(keeper, 'message'), ended]);
  return {
    pid,
    ended,
    async stop() {
      if (keeper.connected) keeper.disconnect();
      await ended;
    },
  };
}
