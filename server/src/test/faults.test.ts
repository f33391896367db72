import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { openDataFolder } from '../database/dataFolder.ts';
import { privateUri } from '../database/replicaSet.ts';
import { confirmationOf, scriptedPage, stamp } from './client.ts';
import { eventually } from './eventually.ts';
import { startMailbox } from './mailbox.ts';
import { startServerProcess } from './serverProcess.ts';
import { temporaryFolder } from './testServer.ts';

const [dir, mailbox] = await Promise.all([temporaryFolder(), startMailbox()]);
const server = await startServerProcess({ DATA_DIR: dir, READERS: '2' }, { mailbox, ownGroup: true });
after(async () => {
  await Promise.all([server.stop(), mailbox.stop()]);
  rmSync(dir, { recursive: true, force: true });
});

const mongodPidIn = (folder) => Number(readFileSync(path.join(folder, 'db', 'mongod.lock'), 'utf8'));

/** A process that has ended but that nothing has reaped yet does not count. */
function isRunning(pid) {
  try {
    process.kill(pid, 0);
    return process.platform !== 'linux' || !/\) Z /.test(readFileSync(`/proc/${pid}/stat`, 'utf8'));
  } catch {
    return false;
  }
}

/** Uploads a notice and waits until a worker is in the middle of it. */
async function readingUnderWay(member) {
  const [waitFor, pidFile] = [path.join(dir, randomUUID()), path.join(dir, randomUUID())];
  const { body } = await member.upload([scriptedPage({ waitFor, pidFile })]).expect(201);
  const pid = await eventually(() => Number(readFileSync(pidFile, 'utf8')));
  return { id: body.id, pid, release: () => writeFileSync(waitFor, '') };
}

/** Keeps making calls, as devices would, and remembers which were acknowledged. */
function keepCalling(makeCall, pauseMs = 0) {
  const lane = { acknowledged: [], isOn: true };
  lane.ended = (async () => {
    while (lane.isOn) {
      const [subject, call] = makeCall(lane.acknowledged.length);
      const { status } = await call.catch(() => ({ status: 503 }));
      assert.ok(
        status < 300 || status >= 500,
        `A fault caused a ${status}, on which a device drops its change.`,
      );
      if (status < 300) lane.acknowledged.push(subject);
      await sleep(status < 300 ? pauseMs : 50);
    }
  })();
  return lane;
}

async function everythingOf(member) {
  const all = { entries: [], items: [], notices: [] };
  for (let page = { more: true }; page.more;) {
    page = await member.changes(page.until);
    for (const name of Object.keys(all)) all[name].push(...page[name]);
  }
  return all;
}

const FAULTS = {
  'the server': () => server.kill().then(() => server.start()),
  mongod: () => process.kill(mongodPidIn(dir), 'SIGKILL'),
  'a reader': (reading) => process.kill(reading.pid, 'SIGKILL'),
};

for (const [victim, strike] of Object.entries(FAULTS)) {
  test(`killing ${victim} amid uploads, a reading, confirms and ticks loses nothing acknowledged`, async () => {
    const { owner, members } = await server.family(2);
    const { id } = await owner.scan();
    const checklist = confirmationOf(id, 1000, { date: '2020-01-06' });
    await owner.post(`/notices/${id}/confirm`, checklist).expect(200);
    const reading = await readingUnderWay(owner);
    const page = { name: 'page.jpg', bytes: Buffer.from('{}'.padEnd(1_500_000)) };

    const lanes = [
      keepCalling((count) => {
        const item = checklist.items[count % 1000];
        return [item.id, members[1].patch(`/items/${item.id}`, { checked: true, updatedAt: stamp() })];
      }),
      keepCalling(() => {
        const confirmation = confirmationOf(id, 5, { details: 'confirmed' });
        return [confirmation.entries[0].id, owner.post(`/notices/${id}/confirm`, confirmation)];
      }),
      keepCalling(() => {
        const noticeId = randomUUID();
        return [noticeId, owner.upload([page], { id: noticeId })];
      }, 100),
    ];
    const eachLaneGetsThrough = () => {
      const counts = lanes.map(({ acknowledged }) => acknowledged.length);
      return eventually(() =>
        lanes.every(({ acknowledged }, index) => acknowledged.length >= counts[index] + 2),
      );
    };
    try {
      await eachLaneGetsThrough();
      await strike(reading);
      await eachLaneGetsThrough();
    } finally {
      for (const lane of lanes) lane.isOn = false;
      reading.release();
      await Promise.all(lanes.map(({ ended }) => ended));
    }

    const [ticks, confirms, uploads] = lanes.map(({ acknowledged }) => acknowledged);
    const { entries, items } = await everythingOf(owner);
    const ticked = new Set(items.filter(({ checked }) => checked).map((item) => item.id));
    assert.ok(ticks.every((itemId) => ticked.has(itemId)));
    assert.ok(confirms.every((entryId) => entries.some((entry) => entry.id === entryId)));
    assert.deepEqual(
      [entries.length % 5, items.length],
      [0, entries.length],
      'no confirmation is half saved',
    );
    for (const noticeId of [reading.id, ...uploads]) {
      assert.equal((await owner.noticeOnce(noticeId, 'ready', 'failed')).failures, 0);
    }
    assert.ok(page.bytes.equals((await owner.get(`/notices/${uploads[1]}/uploads/1`)).body));

    const app = await members[1].openApp();
    await owner.saveEntry();
    await eventually(() => app.nudges > 0);
    if (victim === 'the server') assert.ok(!isRunning(reading.pid));
  });
}

test('a reminder that is under way when the server is killed goes out after the restart, once', async (t) => {
  const folder = openDataFolder(dir);
  const client = new mongo.MongoClient(privateUri(folder.lastRun().port, folder.password));
  t.after(() => client.close());
  const reminders = client.db().collection('reminders');
  const { owner } = await server.family();
  await owner.put('/me/push-token', { token: 'install' }).expect(204);
  await owner.saveEntry({ date: stamp(3 * 86_400_000).slice(0, 10), remindMorning: false });
  const app = await owner.openApp({ showsReminders: false });
  await reminders.updateMany({ userId: owner.user.id }, { $set: { actAt: new Date() } });
  await eventually(() => app.reminders.length > 0);

  await FAULTS['the server']();
  await eventually(async () => !(await reminders.findOne({ userId: owner.user.id })).actAt);
  assert.equal(mailbox.to(owner.user.email).length, 1);
});

test('nothing that a family stores, and no token, reaches the log, even in a fault', async () => {
  const { owner } = await server.family();
  await owner.scan([scriptedPage({ read: 'throw', sections: [{ title: 'Private words' }] }, 'private.jpg')]);
  await owner.post('/family/join').type('json').send('{"code": Private words').expect(400);
  assert.match(server.output(), /Failed while reading notice/);
  assert.doesNotMatch(server.output(), /private (words|\.jpg)|example\.org|Event \d|[\da-f]{64}/i);
});

test('Ctrl-C stops the server, its readers and its database, and the reading resumes on the next start', async () => {
  const { owner } = await server.family();
  const reading = await readingUnderWay(owner);
  const [app, mongodPid] = [await owner.openApp(), mongodPidIn(dir)];
  assert.equal(await server.stop(), 0);
  await app.closed;
  assert.deepEqual([isRunning(mongodPid), isRunning(reading.pid), mongodPidIn(dir)], [false, false, 0]);
  reading.release();
  await server.start();
  assert.equal((await owner.noticeOnce(reading.id, 'ready', 'failed')).status, 'ready');
});
