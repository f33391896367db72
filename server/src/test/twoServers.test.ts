import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { LIVE_SIGNED_OUT } from '@newsletter/shared';
import { newEmail, scriptedPage, stamp } from './client.ts';
import { eventually } from './eventually.ts';
import { startServerProcess } from './serverProcess.ts';
import { startTestServer } from './testServer.ts';

const one = await startTestServer();
const two = await startServerProcess({ MONGODB_URI: one.mongod.uri }, { mailbox: one.mailbox });
after(() => two.stop().then(one.stop));

test('a tick on one server nudges an app on the other, and a sign-out closes it', async () => {
  const { owner, members } = await one.family(2);
  const item = await owner.saveItem({ entryId: (await owner.saveEntry()).id });
  const relative = members[1].at(two);
  const { until } = await relative.changes();
  const app = await relative.openApp();
  const heard = app.nudges;
  await owner.tick(item.id);
  await eventually(() => app.nudges > heard);
  assert.equal((await relative.changes(until)).items[0].checked, true);
  await members[1].post('/auth/sign-out').expect(204);
  assert.equal(await app.closed, LIVE_SIGNED_OUT);
});

test('writes to one family through both servers all land', async () => {
  const { owner } = await one.family();
  await Promise.all(Array.from({ length: 40 }, (_, index) => owner.at(index % 2 ? one : two).saveEntry()));
  assert.equal((await owner.changes()).entries.length, 40);
});

test('limits on codes, guesses and members hold across servers', async () => {
  const email = newEmail();
  const either = (index) => (index % 2 ? one : two);
  const statuses = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, (_, index) => call(either(index), index)))).map(
      ({ status }) => status,
    );
  const howMany = (list, status) => list.filter((each) => each === status).length;

  assert.equal(
    howMany(await statuses(8, (server) => server.stranger().post('/auth/request-code', { email })), 204),
    5,
  );
  const guesser = await one.signIn();
  assert.equal(
    howMany(await statuses(14, (server) => guesser.at(server).post('/family/join', { code: 'OOOOOO' })), 404),
    10,
  );
  const [{ family }, ...users] = await Promise.all([
    one.family(),
    ...Array.from({ length: 8 }, () => one.signIn()),
  ]);
  const joins = await statuses(8, (server, index) =>
    users[index].at(server).post('/family/join', { code: family.inviteCode }),
  );
  assert.deepEqual([howMany(joins, 200), howMany(joins, 409)], [5, 3]);
});

test('each reminder goes out once, to an app on either server or by mail', async () => {
  const { owner, members } = await one.family(6);
  for (const member of members) await member.put('/me/push-token', { token: member.address });
  const apps = await Promise.all([members[0].openApp(), members[1].at(two).openApp()]);
  await owner.saveEntry({ date: stamp(3 * 86_400_000).slice(0, 10), remindMorning: false });

  // The other process has its own clock, so the reminders are brought forward instead.
  const reminders = one.db.collection('reminders');
  await reminders.updateMany({}, { $set: { actAt: new Date() } });
  await eventually(async () => (await reminders.find().toArray()).every(({ actAt }) => !actAt));
  assert.deepEqual(
    apps.map((app) => app.reminders.length),
    [1, 1],
  );
  assert.deepEqual(
    members.map(({ user }) => one.mailbox.to(user.email).length),
    [0, 0, 1, 1, 1, 1],
  );
});

test('both servers read notices, and one takes over from the other when it dies', async () => {
  const { owner } = await one.family();
  const waitFor = path.join(one.dir, 'go');
  const pidFiles = ['a', 'b'].map((name) => path.join(one.dir, name));
  const ids = [];
  for (const pidFile of pidFiles)
    ids.push((await owner.upload([scriptedPage({ waitFor, pidFile })])).body.id);
  const readers = await Promise.all(pidFiles.map((file) => eventually(() => readFileSync(file, 'utf8'))));
  assert.notEqual(readers[0], readers[1]);
  await two.kill();
  writeFileSync(waitFor, '');
  for (const id of ids) assert.equal((await owner.noticeOnce(id, 'ready', 'failed')).status, 'ready');
});
