import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { readCommand } from './command.ts';

const fixture = (name) => path.join(import.meta.dirname, '../fixtures', name);

async function read(context, ...args) {
  const [out, errors] = ['log', 'error'].map((method) => context.mock.method(console, method, () => {}));
  const code = await readCommand(args);
  const printed = ({ mock }) => mock.calls.map((call) => call.arguments[0]).join('\n');
  return { code, out: printed(out), errors: printed(errors) };
}

test('prints the reading as JSON, progress apart from it, and draws each stage', async (context) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'stages-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const { code, out, errors } = await read(
    context,
    '--today',
    '2027-03-01',
    '--debug',
    folder,
    fixture('class-news.pdf'),
  );
  assert.equal(code, 0);
  assert.equal(JSON.parse(out).sections[0].date, '2027-03-03');
  assert.equal(errors, 'Reading page 1 of 1');
  assert.equal(readdirSync(folder).filter((name) => name.endsWith('.jpg')).length, 4);
});

for (const [args, code, message] of [
  [[], 2, /at least one/],
  [['--today', '2027-02-30', 'a.jpg'], 2, /--today needs a real date/],
  [['--locale', '12 3', 'a.jpg'], 2, /--locale needs/],
  [['--tody', 'a.jpg'], 2, /--tody/],
  [['missing.jpg'], 1, /missing\.jpg.*no such file/],
  [[import.meta.dirname], 1, /src.*directory/],
  [[import.meta.filename], 1, /command\.test\.ts.*not a picture or a PDF/],
]) {
  test(`explains itself with ${message}`, async (context) => {
    const result = await read(context, ...args);
    assert.deepEqual([result.code, result.out], [code, '']);
    assert.match(result.errors, message);
  });
}
