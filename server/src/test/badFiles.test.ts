import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { scriptedPage } from './client.ts';
import { STAND_IN_READER, startTestServer } from './testServer.ts';

// Long enough for a worker to start on a busy machine.
const server = await startTestServer({ reader: { ...STAND_IN_READER, pageMs: 6000, admissionMs: 6000 } });
after(() => server.stop());
mock.method(console, 'error', () => {});

const { owner } = await server.family();

for (const [read, what] of [
  ['crash', 'crashes'],
  ['throw', 'breaks'],
  ['swell', 'exhausts the memory of'],
]) {
  test(`a file that ${what} the reader fails that notice alone`, async () => {
    const { body } = await owner.upload([scriptedPage({ read })]).expect(201);
    assert.equal((await owner.scan()).status, 'ready');
    const { error, failures } = await owner.noticeOnce(body.id, 'failed');
    assert.match(error, /^Something went wrong while reading/);
    assert.equal(failures, 1);
  });
}

test('a file that hangs the reader fails, and one that hangs or crashes the checks is refused by name', async () => {
  const hanging = (await owner.upload([scriptedPage(), scriptedPage({ read: 'hang' })]).expect(201)).body;
  const refusals = ['hang', 'crash'].map((admit) =>
    owner.upload([scriptedPage({ admit }, 'odd.pdf')]).expect(422),
  );
  for (const { body } of await Promise.all(refusals)) {
    assert.deepEqual(body.error, {
      code: 'unreadable',
      message: 'odd.pdf could not be opened.',
      fileName: 'odd.pdf',
    });
  }
  assert.equal((await owner.noticeOnce(hanging.id, 'failed')).error, 'Page 2 took too long to read.');
  assert.equal((await owner.scan()).status, 'ready');
});
