import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { LIMITS } from '@newsletter/shared';
import { RATES, SERVER_LIMITS } from '../limits.ts';
import { countCall, spend } from '../services/rates.ts';
import { confirmationOf, scriptedPage, stamp } from './client.ts';
import { eventually } from './eventually.ts';
import { setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const pageOfSize = (size, name) => ({ name, bytes: Buffer.from('{}'.padEnd(size)) });

/** An upload that has announced its size and sent only its first byte. */
function beginUpload({ token }, size) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
    'Content-Length': size,
    Expect: '100-continue',
  };
  const request = http.request(`${server.url}/notices`, { method: 'POST', headers, agent: false });
  request.on('error', () => {}).write('-');
  return request;
}

test('a notice has one to ten pages, each under 8 MB', async () => {
  const { owner } = await server.family();
  const pages = (count) => Array.from({ length: count }, () => scriptedPage());
  await owner.upload([]).expect(400);
  await owner.upload(pages(10)).expect(201);
  assert.match((await owner.upload(pages(11)).expect(413)).body.error.message, /at most 10 pages/);
  await owner.upload([pageOfSize(LIMITS.pageBytes - 1, 'big.jpg')]).expect(201);
  const { body } = await owner
    .upload([scriptedPage(), pageOfSize(LIMITS.pageBytes + 1, '학교 fête.jpg')])
    .expect(413);
  assert.equal(body.error.fileName, '학교 fête.jpg');
  assert.equal((await owner.changes()).notices.length, 2);
});

test('an upload that announces too much is refused before it is sent', async () => {
  const { owner } = await server.family();
  const request = beginUpload(owner, 10 * SERVER_LIMITS.uploadBytes);
  assert.equal((await once(request, 'response'))[0].statusCode, 413);
  request.destroy();
});

test('a signed-out upload is heard out, so that the phone gets its 401', async () => {
  const request = beginUpload({ token: 'gone' }, 4_000_001);
  const [[{ statusCode }]] = await Promise.all([
    once(request, 'response'),
    once(request.end(Buffer.alloc(4_000_000)), 'finish'),
  ]);
  assert.equal(statusCode, 401);
});

test('uploads and large confirmations share a memory budget, which a broken connection gives back', async () => {
  const { owner, members } = await server.family(3);
  const stalled = [members[1], members[1], members[2]].map((user) =>
    beginUpload(user, SERVER_LIMITS.uploadBytes),
  );
  await Promise.all(stalled.map((request) => once(request, 'continue')));
  const large = [
    pageOfSize(8_300_000, 'a.jpg'),
    pageOfSize(8_300_000, 'b.jpg'),
    pageOfSize(1_000_000, 'c.jpg'),
  ];
  await members[1].upload().expect(503).expect('Retry-After', '3');
  await owner.upload(large).expect(503);
  const { id } = (await owner.upload().expect(201)).body;
  const confirm = (count) => members[1].post(`/notices/${id}/confirm`, confirmationOf(id, count));
  await confirm(1000).expect(503);
  await confirm(50).expect(200);
  for (const request of stalled) request.destroy();
  await eventually(() => members[1].upload(large).expect(201));
});

test('an upload that falls silent is cut off', async (t) => {
  const { owner } = await server.family();
  const { uploadSilenceSeconds } = SERVER_LIMITS;
  t.after(() => Object.assign(SERVER_LIMITS, { uploadSilenceSeconds }));
  SERVER_LIMITS.uploadSilenceSeconds = 0.1;
  assert.equal((await once(beginUpload(owner, 1000), 'error'))[0].code, 'ECONNRESET');
});

test('a family’s notices a day are limited with a 503, which a device retries', async (t) => {
  const moveTo = setClock(t, Date.now());
  const { owner, family } = await server.family();
  for (let count = 1; count < RATES.readingsPerFamily.points; count++)
    await spend('readingsPerFamily', family.id, '');
  const { body } = await owner.upload().expect(201);
  await owner.upload().expect(503).expect('Retry-After', '86400');
  await owner.upload(undefined, { id: body.id }).expect(201);
  await owner.noticeOnce(body.id, 'ready');
  moveTo(Date.now() + 86_400_000);
  await owner.upload().expect(201);
});

test('a runaway client is slowed with a 503, and nobody else is', async () => {
  const { owner, members } = await server.family(2);
  for (let count = 0; count < RATES.callsPerUser.points; count++)
    await countCall(owner.user.id).catch(() => {});
  await owner.get('/changes').expect(503).expect('Retry-After', /^\d+$/);
  await members[1].get('/changes').expect(200);
});

test('bodies and texts past their limit, and malformed ones, get a clear error', async () => {
  const { owner } = await server.family();
  const put = (fields) =>
    owner.put(`/entries/${randomUUID()}`, { title: 'A', date: '2027-03-12', updatedAt: stamp(), ...fields });
  const messageOf = async (call, status) => (await call.expect(status)).body.error.message;
  await put({ title: '🎒'.repeat(LIMITS.titleLength) }).expect(200);
  assert.equal(
    await messageOf(put({ title: 'x'.repeat(201) }), 400),
    'Use at most 200 characters for a title.',
  );
  assert.equal(await messageOf(put({ date: '2027-02-30' }), 400), 'Choose a date.');
  assert.match(await messageOf(put({ remindEvening: 'yes' }), 400), /^remindEvening: /);
  assert.match(await messageOf(put({ details: 'x'.repeat(SERVER_LIMITS.bodyBytes) }), 413), /too much/);
  await server
    .stranger()
    .post('/auth/request-code', { email: 'x'.repeat(5000) })
    .expect(413);
  for (const date of ['', 'soon', '0000-00-00']) await put({ date, endDate: '2027-03-13' }).expect(400);
  for (const text of ['{"name":', '[]', 'null', ''])
    await owner.post('/family/join').type('json').send(text).expect(400);
  await owner.post('/notices', { id: randomUUID() }).expect(400);
  await owner.post('/notices').type('multipart/form-data; boundary=x').send('--x\r\nbroken').expect(400);
  await owner.upload(undefined, { scannedOn: 'today' }).expect(400);
  await owner.get('/notices/%E0').expect(400);
  await owner.get('/notices/not-an-id').expect(404);
});

test('children, entries and items are counted, and deleted ones make room', async () => {
  const { owner, family } = await server.family();
  const children = [];
  while (children.length < LIMITS.childrenPerFamily) children.push(await owner.saveChild());
  await assert.rejects(owner.saveChild(), /409.*at most 20 children/);
  await owner.saveChild({ ...children[0], name: 'Renamed' });
  await owner.delete(`/children/${children[1].id}`).expect(204);
  await owner.saveChild();

  const fill = (name, count) =>
    server.db
      .collection(name)
      .insertMany(Array.from({ length: count }, (_, index) => ({ _id: `${index}`, familyId: family.id })));
  await fill('entries', SERVER_LIMITS.entriesPerFamily - 1);
  const { id: entryId } = await owner.saveEntry();
  await assert.rejects(owner.saveEntry(), /409.*at most 20,000 entries/);
  await fill('items', SERVER_LIMITS.itemsPerFamily - 1);
  await owner.saveItem({ entryId });
  await assert.rejects(owner.saveItem({ entryId }), /409.*at most 50,000 items/);
});

test('what a family has deleted is bounded too', async () => {
  const { owner, family } = await server.family();
  const markers = Array.from({ length: LIMITS.childrenPerFamily * SERVER_LIMITS.lifetimeRecordsFactor - 1 });
  await server.db
    .collection('children')
    .insertMany(markers.map(() => ({ _id: randomUUID(), familyId: family.id, deleted: true })));
  const last = await owner.saveChild();
  await assert.rejects(owner.saveChild(), /409.*at most 200 children, deleted ones included/);
  await owner.saveChild({ ...last, name: 'Renamed' });
});

test('the largest confirmation is saved, and one more entry is refused', async () => {
  const { owner } = await server.family();
  const { id } = await owner.scan();
  const largest = confirmationOf(id, LIMITS.entriesPerNotice, { details: 'x'.repeat(LIMITS.detailsLength) });
  largest.items = largest.items.flatMap((item) =>
    Array.from({ length: 5 }, () => ({ ...item, id: randomUUID() })),
  );
  await owner.post(`/notices/${id}/confirm`, largest).expect(200);
  await owner.post(`/notices/${id}/confirm`, confirmationOf(id, LIMITS.entriesPerNotice + 1)).expect(400);
  assert.equal((await owner.changes()).items.length, LIMITS.itemsPerNotice);
});
