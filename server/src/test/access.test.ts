import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { LIVE_SIGNED_OUT } from '@newsletter/shared';
import { WebSocket } from 'ws';
import { confirmationOf, stamp } from './client.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

async function furnishedFamily(size) {
  const made = await server.family(size);
  const child = await made.owner.saveChild();
  const entry = await made.owner.saveEntry({ childIds: [child.id] });
  const item = await made.owner.saveItem({ entryId: entry.id, childId: child.id });
  return { ...made, child, entry, item, notice: await made.owner.scan() };
}

// All set-up comes before the first test: `after` runs as soon as the tests declared so far have ended.
const ours = await furnishedFamily(3);
const theirs = await furnishedFamily(1);
const [, removed, signedOut] = ours.members;
const { body: family } = await ours.owner.delete(`/family/members/${removed.user.id}`).expect(200);
await signedOut.post('/auth/sign-out').expect(204);
const { child, entry, item, notice } = ours;
const fresh = (record) => ({ ...record, updatedAt: stamp(1000) });

const OPEN = ['GET /health', 'POST /auth/request-code', 'POST /auth/verify'];

/** Routes that act on the caller, or the caller's own family, and name nothing of ours. */
const OWN = {
  'GET /me': (user) => user.get('/me'),
  'PATCH /me': (user) => user.patch('/me', { displayName: 'X' }),
  'PUT /me/preferences': (user) => user.put('/me/preferences', { eveningTime: '19:00' }),
  'PUT /me/push-token': (user) => user.put('/me/push-token', { token: 'x' }),
  'PUT /me/armed-reminders': (user) =>
    user.put('/me/armed-reminders', {
      reminders: [{ day: entry.date, slot: 'evening', entryIds: [entry.id] }],
    }),
  'POST /family/join': (user) => user.post('/family/join', { code: ours.family.inviteCode }),
  'POST /family': (user) => user.post('/family', { name: 'Mine' }),
  'POST /auth/sign-out': (user) => user.post('/auth/sign-out'),
  'DELETE /me': (user) => user.delete('/me'),
};

/** Routes that act on a family, aimed at ours by the Family-Id header. */
const FAMILY = {
  'GET /family': (user) => user.get('/family'),
  'PATCH /family': (user) => user.patch('/family', { name: 'Taken' }),
  'POST /family/code': (user) => user.post('/family/code'),
  'POST /family/leave': (user) => user.post('/family/leave'),
  'GET /changes': (user) => user.get('/changes'),
  'GET /sample-notice': (user) => user.get('/sample-notice?day=2027-03-01'),
};

/** Routes aimed at one of our records by its id. */
const RECORD = {
  'DELETE /family/members/:id': (user) => user.delete(`/family/members/${ours.owner.user.id}`),
  'PUT /children/:id': (user) => user.put(`/children/${child.id}`, fresh(child)),
  'PUT /entries/:id': (user) => user.put(`/entries/${entry.id}`, fresh({ title: 'Taken', date: entry.date })),
  'PUT /items/:id': (user) => user.put(`/items/${item.id}`, fresh(item)),
  'PATCH /items/:id': (user) => user.patch(`/items/${item.id}`, fresh({ checked: true })),
  'DELETE /children/:id': (user) => user.delete(`/children/${child.id}`),
  'DELETE /entries/:id': (user) => user.delete(`/entries/${entry.id}`),
  'DELETE /items/:id': (user) => user.delete(`/items/${item.id}`),
  'POST /notices': (user) => user.upload(undefined, { id: notice.id }),
  'GET /notices/:id': (user) => user.get(`/notices/${notice.id}`),
  'DELETE /notices/:id': (user) => user.delete(`/notices/${notice.id}`),
  'POST /notices/:id/retry': (user) => user.post(`/notices/${notice.id}/retry`),
  'POST /notices/:id/confirm': (user) => user.post(`/notices/${notice.id}/confirm`, confirmationOf(null, 1)),
  'GET /notices/:id/pages/:number': (user) => user.get(`/notices/${notice.id}/pages/1`),
  'GET /notices/:id/uploads/:number': (user) => user.get(`/notices/${notice.id}/uploads/1`),
};

const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );

const stateOf = async ({ owner }) => ({ ...(await owner.changes()), now: null });
const untouched = await stateOf(ours);

test('every route has a case here', () => {
  assert.deepEqual(
    routesOf(server.app.router).sort(),
    [...OPEN, ...Object.keys({ ...OWN, ...FAMILY, ...RECORD })].sort(),
  );
});

for (const [route, call] of Object.entries({ ...OWN, ...FAMILY, ...RECORD })) {
  test(`${route} refuses a stranger, a made-up token and a signed-out one`, async () => {
    const forger = Object.assign(server.stranger(), { token: 'f'.repeat(64) });
    for (const user of [server.stranger(), forger, signedOut]) await call(user).expect(401);
  });
}

for (const [route, call] of Object.entries({ ...FAMILY, ...RECORD })) {
  test(`${route} is a 404 to a removed member and to another family's`, async () => {
    assert.equal((await call(removed).expect(404)).body.error.code, 'no-family');
    await call(theirs.owner).set('Family-Id', family.id).expect(404);
    if (route in RECORD) await call(theirs.owner).expect(404);
    assert.deepEqual(await stateOf(ours), untouched);
  });
}

for (const [route, call] of Object.entries({ ...OWN, ...FAMILY })) {
  test(`${route} shows outsiders nothing of ours, and changes nothing of ours`, async () => {
    const { owner: neighbour } = await server.family();
    const { owner: host, members } = await server.family(2);
    await host.delete(`/family/members/${members[1].user.id}`).expect(200);
    for (const user of [neighbour, members[1]]) {
      const { status, text = '' } = await call(user);
      assert.ok(status < 500 && !text.includes(family.id) && !text.includes(ours.owner.user.id));
    }
    assert.deepEqual(await stateOf(ours), untouched);
  });
}

test('another family’s ids are refused inside a body', async () => {
  const { owner } = theirs;
  const before = await stateOf(theirs);
  const gradeDoubt = { kind: 'grade', reason: '', childId: child.id, band: 'grade-2' };
  const entries = [
    { childIds: [child.id] },
    { noticeId: notice.id },
    { doubts: [gradeDoubt] },
    { id: entry.id },
  ];
  const items = [{ entryId: entry.id }, { childId: child.id }, { id: item.id }];
  const confirm = (fields) =>
    owner
      .post(`/notices/${theirs.notice.id}/confirm`, { entries: [], updatedAt: stamp(), ...fields })
      .expect(404);

  for (const [name, base, cases] of [
    ['entries', theirs.entry, entries],
    ['items', theirs.item, items],
  ]) {
    for (const fields of cases) {
      const record = fresh({ ...base, id: randomUUID(), ...fields });
      await owner.put(`/${name}/${record.id}`, record).expect(404);
      await confirm({ [name]: [record] });
    }
  }
  await confirm({ removedEntryIds: [entry.id] });
  await confirm({ removedItemIds: [item.id] });
  assert.deepEqual([await stateOf(ours), await stateOf(theirs)], [untouched, before]);
});

test('a token in the URL is not accepted', async () => {
  await server.stranger().get(`/me?token=${ours.owner.token}&access_token=${ours.owner.token}`).expect(401);
});

test('the socket closes on a stranger and a signed-out token, and on signing out', async () => {
  for (const user of [server.stranger(), signedOut])
    assert.equal(await (await user.openApp()).closed, LIVE_SIGNED_OUT);
  for (const end of [(user) => user.post('/auth/sign-out'), (user) => user.delete('/me')]) {
    const user = await server.signIn();
    const app = await user.openApp();
    await end(user).expect(204);
    assert.equal(await app.closed, LIVE_SIGNED_OUT);
  }
});

test('the socket tells another family nothing, and a removed member only of their removal', async () => {
  const { owner, members } = await server.family(2);
  await server.announced();
  const apps = await Promise.all([owner, members[1], theirs.owner, removed].map((user) => user.openApp()));
  const nudges = () => server.announced().then(() => Promise.all(apps.map((app) => app.nudgesSent())));
  await owner.delete(`/family/members/${members[1].user.id}`).expect(200);
  const [own, leaver] = await nudges();
  assert.ok(leaver > 0);
  await ours.owner.saveEntry();
  await owner.saveEntry();
  assert.deepEqual(await nudges(), [own + 1, leaver, 0, 0]);
});

test('the socket closes on nonsense, on too much, and on anything before a hello', async () => {
  const shown = JSON.stringify({ type: 'reminder-shown', key: '2027-03-12/evening' });
  for (const [message, code] of [
    ['{', 1008],
    [shown, 1008],
    ['x'.repeat(2000), 1009],
  ]) {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
    await once(socket, 'open');
    socket.send(message);
    assert.equal((await once(socket, 'close'))[0], code);
  }
});
