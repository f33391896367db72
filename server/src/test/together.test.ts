/** Ticks and pulls that arrive together share their trips to the database, and must not notice each other. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inTransaction } from '../database/connection.ts';
import { openCommit } from '../services/family/commit.ts';
import { changesSince } from '../services/records/changes.ts';
import { writeChange } from '../services/records/writes.ts';
import { confirmationOf, stamp } from './client.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

async function household() {
  const { owner, family } = await server.family();
  const item = await owner.saveItem({ entryId: (await owner.saveEntry()).id });
  const { until } = await owner.changes();
  return { owner, item, until, member: { userId: owner.user.id, familyId: family.id } };
}
const households = (count) => Promise.all(Array.from({ length: count }, household));

// Calls to the services, unlike calls over HTTP, are sure to arrive together: the first goes alone, and the rest as one.
const tick = ({ member, item }, { checked = true, key = randomUUID() } = {}) =>
  writeChange({
    member,
    change: { type: 'tick', id: item.id, fields: { checked, updatedAt: stamp(60_000) } },
    idempotencyKey: key,
  });

test('among ticks made together, each refusal, replay and deletion is its own', async () => {
  const [first, plain, thief, victim, replayer, left, deleter] = await households(7);
  await tick(replayer, { key: 'once' });
  await tick(replayer, { checked: false });
  await deleter.owner.delete(`/items/${deleter.item.id}`).expect(204);
  const outsider = { ...left, member: { ...left.member, userId: thief.member.userId } };

  const outcomes = await Promise.allSettled([
    tick(first),
    tick({ ...thief, item: victim.item }),
    tick(replayer, { key: 'once' }),
    tick(outsider),
    tick(plain, { key: 'once' }),
    tick(deleter),
  ]);
  assert.deepEqual(
    outcomes.map(({ value, reason }) => reason?.code ?? value?.checked ?? null),
    [true, 'not-found', false, 'no-family', true, null],
  );
  const stored = [first, plain, victim, replayer, left].map(({ owner }) => owner.changes());
  assert.deepEqual(
    (await Promise.all(stored)).map(({ items }) => items[0].checked),
    [true, true, false, false, false],
  );
});

test('a family that another server is writing to holds up no other family’s tick', async () => {
  const [first, held, free] = await households(3);
  let heldTick;
  await inTransaction(async (session) => {
    await openCommit(session, held.member, []);
    const ticks = [first, held, free].map((each) => tick(each));
    [, heldTick] = ticks;
    assert.equal((await ticks[2]).checked, true);
  });
  assert.equal((await heldTick).checked, true);
  assert.equal((await held.owner.changes(held.until)).items[0].checked, true);
});

test('pulls made together each get their own family’s news, from their own cursor', async () => {
  const [quiet, ticked, edited] = await households(3);
  const other = await ticked.owner.saveItem({ entryId: ticked.item.entryId });
  const { until: later } = await ticked.owner.changes();
  await tick(ticked);
  const entry = await edited.owner.saveEntry();
  const pages = await Promise.all([
    ...[quiet, quiet, ticked, edited].map(({ member, until }) => changesSince(member, until)),
    changesSince(ticked.member, later),
    changesSince({ ...ticked.member, userId: quiet.member.userId }, later).catch(({ code }) => code),
  ]);
  assert.equal(pages.pop(), 'no-family');
  assert.deepEqual(
    pages.map(({ entries, items }) => [...entries, ...items].map(({ id }) => id).sort()),
    [[], [], [ticked.item.id, other.id].sort(), [entry.id], [ticked.item.id]],
  );
});

test('a family with a great many changed items cuts no other’s pull short', async () => {
  const [quiet, busy, ticked] = await households(3);
  const { id } = await busy.owner.scan();
  const confirmation = confirmationOf(id, 600, { date: '2020-01-06' });
  await busy.owner.post(`/notices/${id}/confirm`, confirmation).expect(200);
  const { until } = await busy.owner.changes();
  const fields = { ...confirmation, entries: [], updatedAt: stamp(1000) };
  fields.items = fields.items.map((item) => ({ ...item, label: 'hat', updatedAt: fields.updatedAt }));
  await busy.owner.post(`/notices/${id}/confirm`, fields).expect(200);
  // As if each had been ticked, which would change nothing but items.
  const revisions = { 'revisions.entries': 1, 'revisions.notices': 1 };
  await server.db.collection('families').updateOne({ _id: busy.member.familyId }, { $set: revisions });
  await tick(ticked);

  const pages = await Promise.all(
    [quiet, { ...busy, until }, ticked].map((each) => changesSince(each.member, each.until)),
  );
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [0, 600, 1],
  );
});
