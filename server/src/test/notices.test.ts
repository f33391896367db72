import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { confirmationOf, scriptedPage, stamp } from './client.ts';
import { eventually } from './eventually.ts';
import { dump, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const textAt = async (member, url) => String((await member.get(url).expect(200)).body);

/** A page whose reading waits until it is let through. */
function heldPage(script = {}) {
  const waitFor = path.join(server.dir, randomUUID());
  return { ...scriptedPage({ ...script, waitFor }), release: () => writeFileSync(waitFor, '') };
}

test('a notice goes from queued through each page to ready, and keeps its pages in order', async () => {
  const { owner } = await server.family();
  const pages = [scriptedPage({ sections: [{ title: 'Sports Day' }] }), heldPage()];
  const { body: notice } = await owner.upload(pages).expect(201);
  const url = `/notices/${notice.id}`;
  assert.deepEqual([notice.status, notice.pageCount, notice.uploaderId], ['queued', 2, owner.user.id]);

  await eventually(async () => (await owner.changes()).notices[0].readingPage === 2);
  assert.equal((await owner.get(url)).body.status, 'processing');
  assert.equal(await textAt(owner, `${url}/pages/2`), String(pages[1].bytes));
  pages[1].release();

  const ready = await owner.noticeOnce(notice.id, 'ready');
  assert.deepEqual(
    [ready.title, ready.sections, ready.readingPage],
    ['Spring dates', [{ title: 'Sports Day' }], null],
  );
  assert.ok(!('sections' in (await owner.changes()).notices[0]));
  assert.equal(await textAt(owner, `${url}/pages/2`), 'straightened page 2');
  assert.equal(await textAt(owner, `${url}/uploads/1`), String(pages[0].bytes));
  await owner.get(`${url}/pages/1`).expect('Cache-Control', 'no-store');
  for (const number of ['0', '3', '-1', 'length']) await owner.get(`${url}/pages/${number}`).expect(404);
});

test('sending an upload again, even at once, makes one notice', async () => {
  const { owner } = await server.family();
  const id = randomUUID();
  const send = () => owner.upload(undefined, { id }).expect(201);
  const replies = [...(await Promise.all([send(), send()])), await send()];
  assert.equal(new Set(replies.map(({ body }) => body.pageKeys.join())).size, 1);
  assert.equal((await owner.changes()).notices.length, 1);
  await owner.noticeOnce(id, 'ready');
  await owner.delete(`/notices/${id}`).expect(204);
});

test('a notice fails when every page is poor, naming each; one good page, or no dates, is ready', async () => {
  const { owner } = await server.family();
  const [blurred, blank] = [scriptedPage({ problem: 'blurred' }), scriptedPage({ problem: 'no-text' })];
  const failed = await owner.scan([blurred, blank]);
  assert.deepEqual(
    [failed.status, failed.sections, failed.pages[0].problem],
    ['failed', undefined, 'blurred'],
  );
  assert.equal(failed.error, 'Page 1 is too blurred to read. Page 2 has no text that could be read.');
  const partly = await owner.scan([blurred, scriptedPage()]);
  assert.deepEqual([partly.status, partly.sections, partly.pages[0].problem], ['ready', [], 'blurred']);
});

test('a page whose days are marked in colour is no failure, since a retry cannot help', async () => {
  const { owner } = await server.family();
  assert.equal((await owner.scan([scriptedPage({ problem: 'colour-coded' })])).status, 'ready');
});

test('a failure keeps the pages, and each retry that fails is counted', async () => {
  const { owner } = await server.family();
  const page = scriptedPage({ problem: 'blurred' });
  const { id, failures } = await owner.scan([page]);
  assert.equal(failures, 1);
  for (const expected of [2, 3]) {
    const { body } = await owner.post(`/notices/${id}/retry`).expect(200);
    assert.deepEqual([body.status, body.error], ['queued', null]);
    assert.equal((await owner.noticeOnce(id, 'failed')).failures, expected);
  }
  assert.equal(await textAt(owner, `/notices/${id}/uploads/1`), String(page.bytes));
  await owner.post(`/notices/${id}/confirm`, confirmationOf(id, 1)).expect(200);

  const ready = await owner.scan();
  assert.equal((await owner.post(`/notices/${ready.id}/retry`).expect(200)).body.status, 'ready');
});

test('confirming again makes no duplicate, revives nothing and keeps the ticks', async () => {
  const { members } = await server.family(2);
  const [anna, ben] = members;
  const { id } = await anna.scan();
  const confirmation = { ...confirmationOf(id, 3), title: 'March' };
  const { body: notice } = await anna.post(`/notices/${id}/confirm`, confirmation).expect(200);
  assert.ok(notice.confirmedAt);
  await anna.tick(confirmation.items[0].id);
  await anna.delete(`/entries/${confirmation.entries[1].id}`).expect(204);

  await ben
    .post(`/notices/${id}/confirm`, { ...confirmation, title: 'Older', updatedAt: stamp(-60_000) })
    .expect(200, notice);
  const { entries, items } = await ben.changes();
  assert.deepEqual(entries.map(({ title }) => title).sort(), ['Event 1', 'Event 3']);
  assert.deepEqual(items.map(({ checked }) => checked).sort(), [false, true]);
});

test('a confirmation can move and remove entries that are already on the calendar, keeping ticks', async () => {
  const { owner } = await server.family();
  const [moved, cancelled] = [await owner.saveEntry(), await owner.saveEntry()];
  const ticked = await owner.tick((await owner.saveItem({ entryId: moved.id })).id);
  await owner.saveItem({ entryId: cancelled.id });
  const { id } = await owner.scan();
  const updatedAt = stamp(1000);
  const entries = [{ ...moved, date: '2027-03-19', updatedAt }];
  await owner
    .post(`/notices/${id}/confirm`, { entries, removedEntryIds: [cancelled.id], updatedAt })
    .expect(200);
  const page = await owner.changes();
  assert.deepEqual([page.entries.map(({ date }) => date), page.items], [['2027-03-19'], [ticked]]);
});

test('a confirmation is saved whole or not at all', async () => {
  const { owner } = await server.family();
  const { id } = await owner.scan();
  const confirmation = confirmationOf(id, 3);
  const tooMany = Array.from({ length: 400 }, () => ({ ...confirmation.items[2], id: randomUUID() }));
  await owner
    .post(`/notices/${id}/confirm`, { ...confirmation, items: [...confirmation.items, ...tooMany] })
    .expect(409);
  const { entries, items, notices } = await owner.changes();
  assert.deepEqual([entries, items, notices[0].confirmedAt], [[], [], null]);
});

test('deleting a notice erases its pages and keeps its entries, even those confirmed afterwards', async () => {
  const { owner } = await server.family();
  const { id, pageKeys } = await owner.scan([scriptedPage({ sections: [{ title: 'Private words' }] })]);
  await owner.post(`/notices/${id}/confirm`, confirmationOf(id, 1)).expect(200);
  await owner.delete(`/notices/${id}`).expect(204);
  await owner.delete(`/notices/${id}`).expect(204);
  await owner.get(`/notices/${id}`).expect(404);
  await owner.get(`/notices/${id}/pages/1`).expect(404);
  await owner.post(`/notices/${id}/confirm`, confirmationOf(id, 1)).expect(204);

  const { entries, notices, deleted } = await owner.changes();
  assert.deepEqual([entries.length, notices, deleted], [2, [], [{ kind: 'notice', id }]]);
  const stored = Object.values(await dump(server.db)).join();
  assert.ok(!stored.includes(pageKeys[0]) && !stored.includes('Private words'));
});

for (const [what, remove] of [
  ['a notice', (owner, id) => owner.delete(`/notices/${id}`)],
  ['a family', (owner) => owner.post('/family/leave')],
]) {
  test(`deleting ${what} during a reading frees the reader, leaves no pages and logs no fault`, async (t) => {
    const { mock } = t.mock.method(console, 'error');
    const [{ owner }, next] = await Promise.all([server.family(), server.family()]);
    const page = heldPage();
    const { body } = await owner.upload([page]).expect(201);
    await owner.noticeOnce(body.id, 'processing');
    await remove(owner, body.id).expect(204);
    // The first is cut short, and the second runs on to an end that finds nothing to write to.
    if (what === 'a family') page.release();
    assert.equal((await next.owner.scan()).status, 'ready');
    assert.ok(
      !Object.values(await dump(server.db))
        .join()
        .includes(body.pageKeys[0]),
    );
    assert.equal(mock.callCount(), 0);
  });
}

test('one family’s pile does not hold up another’s notice, and uploads do not wait for readings', async () => {
  const [busy, other] = await Promise.all([server.family(), server.family()]);
  const pile = Array.from({ length: 4 }, () => heldPage());
  const ids = [];
  for (const page of pile) ids.push((await busy.owner.upload([page]).expect(201)).body.id);
  const { body } = await other.owner.upload().expect(201);
  pile[0].release();
  await other.owner.noticeOnce(body.id, 'ready');
  for (const page of pile) page.release();
  await busy.owner.noticeOnce(ids.at(-1), 'ready');
});
