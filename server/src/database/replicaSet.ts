/** Makes a fresh or restarted mongod the password-protected, one-member replica set that transactions need. */
import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { REPLICA_SET } from './mongodProcess.ts';

const USER = 'newsletter';
const UNAUTHORIZED = 13;
const ALREADY_INITIALIZED = 23;
const POLL_MS = 25;

export const privateUri = (port: number, password: string): string =>
  `mongodb://${USER}:${password}@127.0.0.1:${port}/newsletter?authSource=admin&directConnection=true`;

async function asAdmin<T>(uri: string, use: (admin: mongo.Db) => Promise<T>): Promise<T> {
  const client = new mongo.MongoClient(uri, { serverSelectionTimeoutMS: 100 });
  try {
    return await use(client.db('admin'));
  } finally {
    await client.close();
  }
}

function unlessAlreadyDone(error: unknown): void {
  const code = error instanceof mongo.MongoServerError ? error.code : undefined;
  if (code !== UNAUTHORIZED && code !== ALREADY_INITIALIZED) throw error;
}

/** One step towards a primary with our user. Until that user exists, mongod lets loopback set it up. */
async function advance(port: number, password: string): Promise<boolean> {
  const config = { _id: REPLICA_SET, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  return asAdmin(`mongodb://127.0.0.1:${port}/?directConnection=true`, async (admin) => {
    const hello = await admin.command({ hello: 1 });
    if (hello.isWritablePrimary) {
      await admin.command({ createUser: USER, pwd: password, roles: ['root'] }).catch(unlessAlreadyDone);
      return true;
    }
    if (hello.setName) return false;
    await admin.command({ replSetInitiate: config }).catch(async (error: unknown) => {
      unlessAlreadyDone(error);
      // It has a configuration that does not name it: the folder last ran on another port.
      await asAdmin(privateUri(port, password), async (signedIn) => {
        const held = await signedIn.command({ replSetGetConfig: 1 });
        if (held.config.members[0].host === config.members[0]?.host) return;
        await signedIn.command({ replSetReconfig: { ...held.config, members: config.members }, force: true });
      });
    });
    return false;
  });
}

/** Resolves to whether it became ready before the signal gave up on it. */
export async function prepareReplicaSet(
  port: number,
  password: string,
  giveUp: AbortSignal,
): Promise<boolean> {
  while (!giveUp.aborted) {
    if (await advance(port, password).catch(() => false)) return true;
    await sleep(POLL_MS);
  }
  return false;
}
