import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { SERVER_LIMITS } from '../limits.ts';
import { scriptedPage } from './client.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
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

/** Shortens a limit for one piece of work, so that no worker has to start within it. */
async function within(limit, seconds, work) {
  const usual = SERVER_LIMITS[limit];
  SERVER_LIMITS[limit] = seconds;
  return work().finally(() => (SERVER_LIMITS[limit] = usual));
}

test('a file that hangs the reader fails, naming the page', async () => {
  await owner.scan();
  const pages = [scriptedPage(), scriptedPage({ read: 'hang' })];
  const { error } = await within('pageReadingSeconds', 3, () => owner.scan(pages));
  assert.equal(error, 'Page 2 took too long to read.');
  assert.equal((await owner.scan()).status, 'ready');
});

test('a file that hangs or crashes the checks is refused by name', async () => {
  const refusal = { code: 'unreadable', message: 'odd.pdf could not be opened.', fileName: 'odd.pdf' };
  const send = async (admit) =>
    owner.upload([scriptedPage({ admit }, 'odd.pdf')]).expect(422, { error: refusal });
  await within('admissionSeconds', 0.5, () => send('hang'));
  await send('crash');
  assert.equal((await owner.scan()).status, 'ready');
});
