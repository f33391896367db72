import assert from 'node:assert/strict';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { mongo } from 'mongoose';
import { startMongod } from '../database/mongod.ts';
import { settingsFrom } from '../settings.ts';
import { eventually } from './eventually.ts';
import { COMMAND, run, startServerProcess } from './serverProcess.ts';
import { temporaryFolder } from './testServer.ts';

const root = await temporaryFolder();
const dir = path.join(root, 'data');
const printedCodes = {
  takeCode: (email) =>
    eventually(() => new RegExp(`^Sign-in code for ${email}: (\\d{6})$`, 'm').exec(server.output())[1]),
};
const server = await startServerProcess({ DATA_DIR: dir }, { mailbox: printedCodes, script: COMMAND });
after(async () => {
  await server.stop();
  rmSync(root, { recursive: true, force: true });
});

async function assertRefusesToStart(env, sentence) {
  const command = run(COMMAND, [], { DATA_DIR: path.join(root, 'other'), ...env });
  assert.equal(await command.closed, 1);
  assert.match(command.output, sentence);
  assert.equal(command.output.trim().split('\n').length, 1, command.output);
}

test('the command prints its address, and without a mail server prints sign-in codes', async () => {
  assert.match(server.output(), /ready at http:\/\/127\.0\.0\.1:[1-9]\d+$/m);
  await server.stranger().get('/health').expect(200);
  assert.ok((await server.signIn()).token);
});

test('the command explains itself', async () => {
  const [help, version, unknown] = [['--help'], ['--version'], ['serve']].map((args) => run(COMMAND, args));
  assert.deepEqual(await Promise.all([help.closed, version.closed, unknown.closed]), [0, 0, 2]);
  for (const name of Object.keys(settingsFrom({ MONGODB_URI: 'mongodb://a', SMTP_URL: 'smtp://a' }))) {
    assert.ok(help.output.includes(name), name);
  }
  assert.match(version.output, /^\d+\.\d+\.\d+\n$/);
});

test('a taken port, a folder in use and an unwritable folder each give one sentence', async () => {
  writeFileSync(path.join(root, 'file'), '');
  await Promise.all([
    assertRefusesToStart({ PORT: new URL(server.url).port }, /^Port \d+ is already in use/),
    assertRefusesToStart({ DATA_DIR: dir }, /^Another server is using the data folder/),
    assertRefusesToStart(
      { DATA_DIR: path.join(root, 'file', 'data') },
      /^The data folder .* cannot be written/,
    ),
  ]);
  await server.stranger().get('/health').expect(200);
});

test('a wrong setting is named, without its value', async () => {
  const wrong = {
    PORT: 'eighty',
    MONGODB_URI: 'secret',
    SMTP_URL: 'http://u:secret@h',
    MAIL_FROM: 'me',
    READERS: '0',
    TRUST_PROXY: '1',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(
      () => settingsFrom({ [name]: value }),
      new RegExp(`: The setting ${name} must (?!.*secret).*\\.$`),
    );
  }
  assert.equal(settingsFrom({ PORT: '' }).PORT, 3000);
  await assertRefusesToStart({ PORT: '99999' }, /^The setting PORT must be a whole number/);
});

test('the private database needs its password, and data of another format is left alone', async (t) => {
  const mongod = await startMongod(path.join(root, 'other'));
  const [client, anonymous] = [mongod.uri, mongod.uri.replace(/\/\/.*@/, '//')].map(
    (uri) => new mongo.MongoClient(uri),
  );
  t.after(() => Promise.all([client.close(), anonymous.close()]).then(mongod.stop));
  await assert.rejects(anonymous.db().collection('users').findOne(), /requires authentication/);
  await client
    .db()
    .collection('meta')
    .updateOne({ _id: 'format', version: 1 }, { $set: { version: 2 } });
  await Promise.all([
    assertRefusesToStart({ MONGODB_URI: mongod.uri }, /^The stored data has format 2/),
    assertRefusesToStart({ MONGODB_URI: mongod.uri.replace('@', 'wrong@') }, /^MongoDB could not be reached/),
  ]);
});

test('a copy of the stopped data folder is a whole backup, and runs beside the original', async (t) => {
  const { owner } = await server.family();
  const item = await owner.saveItem({ entryId: (await owner.saveEntry()).id });
  const ticked = await owner.tick(item.id);
  assert.equal(await server.stop(), 0);
  cpSync(dir, path.join(root, 'restored'), { recursive: true });
  await server.start();
  await owner.post('/family/leave').expect(204);

  const restored = await startServerProcess({ DATA_DIR: path.join(root, 'restored') }, { script: COMMAND });
  t.after(restored.stop);
  assert.deepEqual((await owner.at(restored).changes()).items, [ticked]);
  await owner.at(restored).saveEntry();
});
