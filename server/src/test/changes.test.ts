import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SERVER_LIMITS } from '../limits.ts';
import { confirmationOf, stamp } from './client.ts';
import { eventually } from './eventually.ts';
import { setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const PAST = { date: '2020-01-06' };

test('a late offline edit is pulled, though its timestamp is older than the cursor', async () => {
  const { owner } = await server.family();
  const { until } = await owner.changes();
  await owner.put(`/entries/${randomUUID()}`, {
    title: 'Late',
    date: '2027-03-12',
    updatedAt: stamp(-86_400_000),
  });
  assert.equal((await owner.changes(until)).entries[0].title, 'Late');
});

test('no commit is missed when the wall clock stands still or goes back', async (t) => {
  const { owner } = await server.family();
  const moveTo = setClock(t, Date.now());
  let { until } = await owner.changes();
  for (const step of [0, 0, -60_000, 0]) {
    moveTo(Date.now() + step);
    const entry = await owner.saveEntry();
    const page = await owner.changes(until);
    assert.deepEqual(page.entries, [entry]);
    assert.ok(page.until > until);
    ({ until } = page);
  }
});

test('pages end with a whole commit, and together hold everything once', async () => {
  const { owner } = await server.family();
  const { id } = await owner.scan();
  const perCommit = Math.ceil(SERVER_LIMITS.recordsPerPage / 2.5);
  for (let commit = 0; commit < 4; commit++) {
    await owner.post(`/notices/${id}/confirm`, confirmationOf(id, perCommit, PAST)).expect(200);
  }
  const first = await owner.changes();
  const second = await owner.changes(first.until);
  const shapeOf = ({ entries, items, more }) => [entries.length / perCommit, items.length / perCommit, more];
  assert.deepEqual(
    [shapeOf(first), shapeOf(second)],
    [
      [3, 3, true],
      [1, 1, false],
    ],
  );
  assert.equal(new Set([...first.items, ...second.items].map((item) => item.id)).size, 4 * perCommit);
  await owner.get('/changes').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});

test('pulling while others write sees whole commits, and ends with all of them', async () => {
  const { members } = await server.family(3);
  const [reader, ...writers] = members;
  const { id } = await reader.scan();
  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (writer) => {
      for (let count = 0; count < 15; count++) {
        await writer.post(`/notices/${id}/confirm`, confirmationOf(id, 3)).expect(200);
      }
    }),
  ).finally(() => (isWriting = false));

  let [until, seen] = [undefined, 0];
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await reader.changes(until);
    assert.deepEqual(
      page.items.map(({ entryId }) => entryId).sort(),
      page.entries.map((entry) => entry.id).sort(),
    );
    seen += page.entries.length;
    ({ until } = page);
  }
  await writing;
  assert.equal(seen, 90);
});

test('a tick and its pull look at a handful of rows, however long the history', async () => {
  const { owner } = await server.family();
  const { id } = await owner.scan();
  const confirmation = confirmationOf(id, 600, PAST);
  await owner.post(`/notices/${id}/confirm`, confirmation).expect(200);
  const { until } = await owner.changes();

  await server.db.command({ profile: 2, sampleRate: 1 });
  await owner.tick(confirmation.items[300].id);
  assert.equal((await owner.changes(until)).items.length, 1);
  await server.db.command({ profile: 0 });
  const queries = await server.db.collection('system.profile').find().toArray();
  const examined = queries.filter(({ ns }) => ns.endsWith('.items')).map((query) => query.keysExamined);
  assert.ok(examined.length >= 3 && examined.every((count) => count <= 2), String(examined));
});

test('the test database refuses a collection scan, so no tested query makes one', async () => {
  await assert.rejects(
    server.db.collection('entries').findOne({ title: 'Late' }),
    /No indexed plans|notablescan/i,
  );
});

test('an open app is nudged by its own family’s changes, also one that it joins later', async () => {
  const [{ owner, family }, joiner] = await Promise.all([server.family(), server.signIn()]);
  const app = await joiner.openApp();
  await joiner.post('/family/join', { code: family.inviteCode }).expect(200);
  await eventually(() => app.nudges > 0);
  for (let round = 0; round < 5; round++) {
    const heard = app.nudges;
    await owner.saveEntry();
    await eventually(() => app.nudges > heard);
  }
  assert.ok(app.nudges >= 5);
});
