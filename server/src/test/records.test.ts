import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { stamp } from './client.ts';
import { setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const HOUR = 3600_000;

async function familyWithItem() {
  const { members } = await server.family(2);
  const entry = await members[0].saveEntry();
  return { members, entry, item: await members[0].saveItem({ entryId: entry.id }) };
}

test('one member’s tick reaches another, saying who and when', async () => {
  const { members, item } = await familyWithItem();
  const [anna, ben] = members;
  const { until } = await ben.changes();
  const at = stamp();
  const ticked = await anna.tick(item.id, true, at);
  assert.deepEqual([ticked.checked, ticked.checkedBy, ticked.checkedAt], [true, anna.user.id, at]);
  const page = await ben.changes(until);
  assert.deepEqual([page.items, page.entries], [[ticked], []]);
  const unticked = await ben.tick(item.id, false);
  assert.deepEqual([unticked.checked, unticked.checkedBy, unticked.checkedAt], [false, null, null]);
});

test('the newest change wins, whichever arrives last, and the loser is shown the winner', async () => {
  const { owner } = await server.family();
  const path = `/entries/${randomUUID()}`;
  const put = async (title, ago) =>
    (await owner.put(path, { title, date: '2027-03-12', updatedAt: stamp(-ago * HOUR) }).expect(200)).body
      .title;
  assert.deepEqual(
    [await put('Second', 2), await put('First', 3), await put('Third', 1)],
    ['Second', 'Second', 'Third'],
  );
  await owner
    .delete(path)
    .query({ updatedAt: stamp(-2 * HOUR) })
    .expect(204);
  assert.equal((await owner.changes()).entries.length, 1);
  await owner.delete(path, { updatedAt: stamp(-HOUR / 2) }).expect(204);
  assert.equal((await owner.changes()).entries.length, 0);
  assert.equal(await put('Back', 0), 'Back');
});

test('a label edit and a tick never undo each other', async () => {
  const { members, item } = await familyWithItem();
  await members[0].saveItem({ ...item, label: 'trainers' });
  const ticked = await members[1].tick(item.id, true, stamp(-HOUR));
  assert.deepEqual([ticked.label, ticked.checked], ['trainers', true]);
  assert.equal((await members[0].saveItem({ ...item, label: 'boots', checked: false })).checked, true);
});

test('changes from a fast clock keep their order, and do not outrank later ones', async (t) => {
  const { members, item } = await familyWithItem();
  const start = Date.now();
  const moveTo = setClock(t, start);
  await members[0].tick(item.id, true, stamp(HOUR));
  assert.equal((await members[0].tick(item.id, false, stamp(HOUR + 1))).checked, false);
  moveTo(start + 1000);
  assert.equal((await members[1].tick(item.id, true)).checkedBy, members[1].user.id);
});

test('a replayed write changes nothing, even though it was clamped', async () => {
  const { members, item } = await familyWithItem();
  const body = { checked: true, updatedAt: stamp(HOUR) };
  const send = (member) => member.patch(`/items/${item.id}`, body).set('Idempotency-Key', 'one').expect(200);
  await send(members[0]);
  await members[1].tick(item.id, false, stamp(1000));
  assert.equal((await send(members[0])).body.checked, false);
  assert.equal((await send(members[1])).body.checked, true, 'another user’s key is their own');
});

test('a refused write leaves its key unspent', async () => {
  const { owner } = await server.family();
  const [itemId, entryId] = [randomUUID(), randomUUID()];
  const send = () =>
    owner
      .put(`/items/${itemId}`, { entryId, label: 'hat', updatedAt: stamp() })
      .set('Idempotency-Key', 'two');
  await send().expect(404);
  await owner.saveEntry({ id: entryId });
  await send().expect(200);
});

test('a deleted entry takes its items; a tick does not revive it, but a newer edit does', async () => {
  const { members, entry, item } = await familyWithItem();
  const [anna, ben] = members;
  const { until } = await ben.changes();
  await anna.delete(`/entries/${entry.id}`).expect(204);
  await ben.patch(`/items/${item.id}`, { checked: true, updatedAt: stamp() }).expect(204);
  const page = await ben.changes(until);
  assert.deepEqual([page.entries, page.items], [[], []]);
  assert.deepEqual(page.deleted, [
    { kind: 'entry', id: entry.id },
    { kind: 'item', id: item.id },
  ]);

  assert.ok(!('deleted' in (await ben.saveEntry(entry))));
  const revived = await anna.changes(page.until);
  assert.deepEqual([revived.items.map(({ checked }) => checked), revived.deleted], [[true], []]);
  assert.ok(!/deleted/i.test(JSON.stringify([revived.entries, revived.items])));
});

test('deleting a child unlinks it, and an entry left with no children stays for everyone', async () => {
  const { owner } = await server.family();
  const [mia, leo] = [await owner.saveChild(), await owner.saveChild({ name: 'Leo' })];
  const both = await owner.saveEntry({ childIds: [mia.id, leo.id] });
  const hers = await owner.saveEntry({ childIds: [mia.id] });
  const hat = await owner.saveItem({ entryId: hers.id, childId: mia.id });
  await owner.saveItem({ entryId: both.id, childId: mia.id });
  const his = await owner.saveItem({ entryId: both.id, childId: leo.id });
  await owner.delete(`/children/${mia.id}`).expect(204);

  const { children, entries, items } = await owner.changes();
  const by = (records, field) => Object.fromEntries(records.map((record) => [record.id, record[field]]));
  assert.deepEqual(children, [leo]);
  assert.deepEqual(by(entries, 'childIds'), { [both.id]: [leo.id], [hers.id]: [] });
  assert.deepEqual(by(items, 'childId'), { [hat.id]: null, [his.id]: leo.id });
  assert.deepEqual(
    (await owner.saveEntry({ childIds: [mia.id] })).childIds,
    [],
    'a late offline edit is kept',
  );
});

test('a new birth date is in the past and at most 18 years ago, but a stored child may grow older', async (t) => {
  const moveTo = setClock(t, '2027-03-10T12:00Z');
  const { owner } = await server.family();
  const put = (birthDate, id = randomUUID()) =>
    owner.put(`/children/${id}`, { name: 'Mia', birthDate, updatedAt: stamp() });
  assert.match((await put('2027-03-13').expect(400)).body.error.message, /in the past/);
  assert.match((await put('2009-03-07').expect(400)).body.error.message, /18 years/);
  await put('2027-03-09').expect(200);
  const { body } = await put('2009-03-10').expect(200);
  moveTo('2027-09-01T12:00Z');
  await put('2009-03-10', body.id).expect(200);
  await put('2009-03-11', body.id).expect(400);
});

test('a write made in another family is refused', async () => {
  const { members, item } = await familyWithItem();
  const call = members[0].patch(`/items/${item.id}`, { checked: true, updatedAt: stamp() });
  assert.equal((await call.set('Family-Id', randomUUID()).expect(404)).body.error.code, 'no-family');
});

test('users’ text stays text', async () => {
  const { owner } = await server.family();
  const text = '$clock <b>{"$ne": 1}</b> \'; -- 学校 🎒\nsecond line\u0000';
  assert.equal((await owner.patch('/family', { name: '$ownerId' })).body.name, '$ownerId');
  const entry = await owner.saveEntry({
    title: text,
    details: text,
    familyId: 'x',
    createdBy: 'x',
    $set: { a: 1 },
  });
  assert.deepEqual((await owner.changes()).entries, [
    { ...entry, title: text, details: text, createdBy: owner.user.id },
  ]);
  assert.ok(!('$set' in entry) && entry.familyId !== 'x');

  const operator = { $ne: null };
  await owner.put(`/entries/${entry.id}`, { ...entry, title: operator }).expect(400);
  await owner.get('/changes?since=a&since=b').expect(400);
  await server.stranger().post('/auth/verify', { email: operator, code: operator }).expect(400);
  await server
    .stranger()
    .post('/auth/request-code', { email: 'a@example.org\r\nBcc: b@example.org' })
    .expect(400);
  await owner.post('/family/join', { code: operator }).expect(400);
});
