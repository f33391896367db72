import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sweep } from '../jobs/sweep.ts';
import { newEmail, stamp } from './client.ts';
import { dump, setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email = newEmail()) {
  const client = server.stranger();
  const reply = await client.post('/auth/request-code', { email }).expect(204);
  const code = await server.mailbox.takeCode(email);
  return {
    email,
    code,
    reply,
    verify: (guess = code) => client.post('/auth/verify', { email, code: guess }),
  };
}

test('a mailed code gives a token and the user, whatever the case and spacing', async () => {
  const client = server.stranger();
  await client.post('/auth/request-code', { email: '  Anna.Lee@Example.ORG ' }).expect(204);
  const code = await server.mailbox.takeCode('anna.lee@example.org');
  const typed = { email: 'ANNA.LEE@example.org', code: ` ${code.slice(0, 3)} ${code.slice(3)}` };
  const { body } = await client.post('/auth/verify', typed).expect(200);
  assert.deepEqual([body.user.email, body.user.displayName], ['anna.lee@example.org', 'Anna Lee']);
  assert.deepEqual([body.user.familyId, body.user.pushToken], [null, null]);
  assert.deepEqual(
    [body.user.preferences.eveningTime, body.user.preferences.morningTime],
    ['20:00', '07:00'],
  );
  await Object.assign(client, body).get('/me').expect(200, body.user);
  assert.equal((await server.signIn('anna.lee@example.org')).user.id, body.user.id);
});

test('a code works once, even when it is sent several times at once', async () => {
  const { verify } = await askForCode();
  const replies = await Promise.all([verify(), verify(), verify()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
  await verify().expect(401);
});

test('a code allows five guesses', async () => {
  for (const [wrongGuesses, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const { code, verify } = await askForCode();
    await Promise.all(Array.from({ length: wrongGuesses }, () => verify(otherThan(code)).expect(401)));
    await verify().expect(status);
  }
});

test('a code expires after 15 minutes, and a newer one replaces it', async (t) => {
  const start = Date.now();
  const moveTo = setClock(t, start);
  const [early, late, replaced] = await Promise.all([askForCode(), askForCode(), askForCode()]);
  const { code } = await askForCode(replaced.email);
  await replaced.verify(code === replaced.code ? otherThan(code) : replaced.code).expect(401);
  moveTo(start + 14 * MINUTE);
  await early.verify().expect(200);
  moveTo(start + 15 * MINUTE);
  assert.match((await late.verify().expect(401)).body.error.message, /wrong or has expired/);
});

test('neither codes nor tokens are stored', async () => {
  const { code, email } = await askForCode();
  const { token } = await server.signIn();
  const stored = Object.values(await dump(server.db)).join();
  for (const secret of [`"${code}"`, email, token]) assert.ok(!stored.includes(secret));
});

test('an address gets five codes in a quarter of an hour', async (t) => {
  const start = Date.now();
  const moveTo = setClock(t, start);
  const email = newEmail();
  const ask = () => server.stranger().post('/auth/request-code', { email });
  for (let count = 0; count < 5; count++) await ask().expect(204);
  const { body } = await ask().expect(429).expect('Retry-After', '900');
  assert.equal(body.error.message, 'Too many codes have been asked for. Try again in 15 minutes.');
  moveTo(start + 15 * MINUTE);
  await ask().expect(204);
});

test('one network is limited however many addresses it tries, and a /64 is one network', async () => {
  const guess = (address) =>
    Object.assign(server.stranger(), { address }).post('/auth/verify', { email: newEmail(), code: '123456' });
  for (let batch = 0; batch < 30; batch++) {
    await Promise.all(
      Array.from({ length: 10 }, (_, host) => guess(`2001:db8::${batch}:${host}`).expect(401)),
    );
  }
  await guess('2001:db8::ffff').expect(429);
  await guess('2001:db8:0:1::1').expect(401);
});

test('a mail server that is down, or refuses the address, is reported as such', async (t) => {
  t.mock.method(console, 'error', () => {});
  t.after(() => (server.mailbox.refuseWith = null));
  for (const [refuseWith, status, code] of [
    [451, 503, 'mail-failed'],
    [550, 400, 'mail-rejected'],
  ]) {
    server.mailbox.refuseWith = refuseWith;
    const { body } = await server.stranger().post('/auth/request-code', { email: newEmail() }).expect(status);
    assert.equal(body.error.code, code);
  }
});

test('signing out ends that device alone, with its push token', async () => {
  const phone = await server.signIn();
  const browser = await server.signIn(phone.user.email);
  await phone.put('/me/push-token', { token: 'phone' }).expect(204);
  await browser.put('/me/push-token', { token: 'browser' }).expect(204);
  assert.equal((await browser.get('/me')).body.pushToken, 'browser');
  await browser.post('/auth/sign-out').expect(204);
  await browser.get('/me').expect(401);
  assert.equal((await phone.get('/me').expect(200)).body.pushToken, 'phone');
});

test('preferences merge, the newest wins, and a fast clock does not lock them', async () => {
  const user = await server.signIn();
  const save = async (body) => (await user.put('/me/preferences', body).expect(200)).body;
  await save({ theme: 'chalkboard-green', updatedAt: stamp(DAY) });
  assert.equal((await save({ theme: 'light', updatedAt: stamp(-MINUTE) })).theme, 'chalkboard-green');
  const saved = await save({ font: 'handwriting-a', updatedAt: stamp() });
  assert.deepEqual([saved.theme, saved.font], ['chalkboard-green', 'handwriting-a']);
  assert.deepEqual((await user.get('/me')).body.preferences, saved);
  await user.put('/me/preferences', { timeZone: 'Mars/Olympus' }).expect(400);
});

test('a session lasts while it is used, and is swept after a year unused', async (t) => {
  const start = Date.now();
  const moveTo = setClock(t, start);
  const [used, unused] = await Promise.all([server.signIn(), server.signIn()]);
  moveTo(start + 300 * DAY);
  await used.get('/me').expect(200);
  moveTo(start + 400 * DAY);
  await used.get('/me').expect(200);
  await unused.get('/me').expect(401);
  await sweep();
  const { sessions, signInCodes, rateCounts } = await dump(server.db);
  assert.deepEqual(
    JSON.parse(sessions).map(({ userId }) => userId),
    [used.user.id],
  );
  assert.deepEqual([signInCodes, rateCounts], ['[]', '[]']);
});
