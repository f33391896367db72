/** The private MongoDB that a server runs inside its data folder. */
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { StartupError } from '../lib/errors.ts';
import { type DataFolder, openDataFolder } from './dataFolder.ts';
import { findMongod } from './findMongod.ts';
import { launchMongod, type MongodLaunch, type MongodProcess, signalProcess } from './mongodProcess.ts';
import { prepareReplicaSet, privateUri } from './replicaSet.ts';

const READY_WITHIN_MS = 120_000;
const RELAUNCH_MS = 500;
const LAUNCH_ATTEMPTS = 20;

export interface PrivateMongod {
  uri: string;
  /** Of the mongod now running; it changes when one that died is replaced. */
  readonly pid: number | undefined;
  stop(): Promise<void>;
}

export async function startMongod(dir: string): Promise<PrivateMongod> {
  const folder = openDataFolder(dir);
  const { launch, ...first } = await launchUntilReady(await findMongod(), folder, dir);
  folder.noteStart(launch.port);

  let { running } = first;
  let isWanted = true;
  const supervision = (async () => {
    for (;;) {
      const complaint = await running.ended;
      if (isWanted)
        console.error(`The database stopped unexpectedly; starting it again. ${complaint}`.trim());
      if (isWanted) await sleep(RELAUNCH_MS);
      if (!isWanted) return;
      running = await launchMongod(launch);
      if (!isWanted) await running.stop();
    }
  })();

  return {
    uri: privateUri(launch.port, folder.password),
    get pid() {
      return running.pid;
    },
    async stop() {
      isWanted = false;
      await Promise.all([running.stop(), supervision]);
    },
  };
}

/** mongod's own lock on its folder decides whether it is in use, since no crash can leave that one stale. */
async function launchUntilReady(
  program: string,
  folder: DataFolder,
  dir: string,
): Promise<{ launch: MongodLaunch; running: MongodProcess }> {
  for (let attempt = 1; ; attempt++) {
    const port = await getPort({ port: folder.lastRun().port, host: '127.0.0.1' });
    const launch = { program, port, dbPath: folder.dbPath, keyFile: folder.keyFile };
    const running = await launchMongod(launch);
    const giveUp = new AbortController();
    const deadline = setTimeout(() => giveUp.abort(), READY_WITHIN_MS);
    void running.ended.then(() => giveUp.abort());
    const isReady = await prepareReplicaSet(port, folder.password, giveUp.signal);
    clearTimeout(deadline);
    if (isReady) return { launch, running };

    await running.stop();
    const complaint = await running.ended;
    const isLocked = complaint.includes('DBPathInUse');
    // With its server gone, the lock's holder is a mongod that is still shutting down.
    if (isLocked && (signalProcess(folder.lastRun().pid, 0) || attempt === LAUNCH_ATTEMPTS)) {
      throw new StartupError(
        `Another server is using the data folder ${dir}; stop it or set another DATA_DIR.`,
      );
    }
    if (attempt === LAUNCH_ATTEMPTS || !(isLocked || complaint.includes('already in use'))) {
      throw new StartupError(
        `The database in ${dir} did not start: ${complaint || 'mongod gave no reason.'}`,
      );
    }
    await sleep(RELAUNCH_MS);
  }
}
