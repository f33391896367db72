import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { startTestServer } from './testServer.ts';

const server = await startTestServer({ hasRealReader: true });
after(() => server.stop());

const photo = {
  name: 'note.jpg',
  bytes: readFileSync(new URL('../../../samples/class-note.jpg', import.meta.url)),
};
const { owner } = await server.family();

test('a photo is read into sections, with its straightened page', async () => {
  const notice = await owner.scan([photo]);
  assert.deepEqual([notice.status, notice.pageCount], ['ready', 1]);
  assert.ok(notice.title && notice.sections.some(({ date, items }) => date && items.length > 0));
  for (const kind of ['pages', 'uploads']) {
    const { body } = await owner
      .get(`/notices/${notice.id}/${kind}/1`)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
    assert.equal(body.toString('hex', 0, 2), 'ffd8');
  }
});

test('a file that is not a picture or a PDF is refused by name, and no notice is made', async () => {
  const { until } = await owner.changes();
  const { body } = await owner
    .upload([photo, { name: 'menu.jpg', bytes: Buffer.from('<svg/>') }])
    .expect(422);
  assert.equal(body.error.fileName, 'menu.jpg');
  assert.match(body.error.message, /menu\.jpg/);
  assert.deepEqual((await owner.changes(until)).notices, []);
});
