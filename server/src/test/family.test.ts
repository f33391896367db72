import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stamp } from './client.ts';
import { dump, setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const WEEK = 7 * 24 * 3600_000;
const familyOf = async (member) => (await member.get('/family').expect(200)).body;

test('creating a family makes its owner and a code without look-alike characters', async () => {
  const user = await server.signIn();
  for (const name of [' ', 'x'.repeat(41)]) await user.post('/family', { name }).expect(400);
  const { body } = await user.post('/family', { name: ' Test ' }).expect(201);
  assert.deepEqual([body.name, body.ownerId, body.memberIds], ['Test', user.user.id, [user.user.id]]);
  assert.equal((await user.get('/me')).body.familyId, body.id);
  for (let count = 0; count < 30; count++) {
    assert.match((await user.post('/family/code')).body.inviteCode, /^[A-HJ-NP-Z2-9]{6}$/);
  }
});

test('a second user joins with the code, however it is typed, and sees the same calendar', async () => {
  const { owner, family } = await server.family();
  const entry = await owner.saveEntry();
  const relative = await server.signIn();
  const code = ` ${family.inviteCode.toLowerCase().replace(/^.../, '$& ')}`;
  await relative.post('/family/join', { code }).expect(200);
  const { body } = await relative.post('/family/join', { code }).expect(200);
  assert.deepEqual(body.memberIds, [owner.user.id, relative.user.id]);
  assert.deepEqual((await relative.changes()).entries, [entry]);
});

test('a code is good for seven days, and an expired or replaced one reads as a wrong one', async (t) => {
  const start = Date.now();
  const moveTo = setClock(t, start);
  const [{ owner, family }, early, late] = await Promise.all([
    server.family(),
    server.signIn(),
    server.signIn(),
  ]);
  const { inviteCode: code } = (await owner.post('/family/code').expect(200)).body;
  const refusal = { error: { code: 'wrong-invitation', message: 'Code not found or expired' } };
  await early.post('/family/join', { code: family.inviteCode }).expect(404, refusal);
  moveTo(start + WEEK - 1);
  await early.post('/family/join', { code }).expect(200);
  moveTo(start + WEEK);
  await late.post('/family/join', { code }).expect(404, refusal);
});

test('ten wrong codes stop a user guessing', async () => {
  const [{ family }, guesser] = await Promise.all([server.family(), server.signIn()]);
  for (let count = 0; count < 10; count++) await guesser.post('/family/join', { code: 'OOOOOO' }).expect(404);
  await guesser.post('/family/join', { code: family.inviteCode }).expect(429);
});

test('six members is the most, even when many join at once', async () => {
  const { owner, family } = await server.family();
  const users = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
  const replies = await Promise.all(
    users.map((user) => user.post('/family/join', { code: family.inviteCode })),
  );
  const refused = users.filter((_, index) => replies[index].body.error?.code === 'family-full');
  assert.equal(refused.length, 3);
  assert.equal((await familyOf(owner)).members.length, 6);
  for (const user of refused) assert.equal((await user.get('/me')).body.familyId, null);
});

test('nobody is ever in two families', async () => {
  const [{ family }, user] = await Promise.all([server.family(), server.signIn()]);
  const replies = await Promise.all([
    user.post('/family', { name: 'One' }),
    user.post('/family', { name: 'Two' }),
    user.post('/family/join', { code: family.inviteCode }),
  ]);
  assert.equal(replies.filter(({ body }) => body.error?.code === 'in-a-family').length, 2);
});

test('only the owner renews the code or removes a member, and removing renews the code', async () => {
  const { owner, members, family } = await server.family(3);
  const [, member, removed] = members;
  await member.post('/family/code').expect(403);
  await member.delete(`/family/members/${removed.user.id}`).expect(403);
  await owner.delete(`/family/members/${owner.user.id}`).expect(400);
  const { body } = await owner.delete(`/family/members/${removed.user.id}`).expect(200);
  assert.deepEqual(body.memberIds, [owner.user.id, member.user.id]);
  await removed.post('/family/join', { code: family.inviteCode }).expect(404);
});

test('the family, its school year and its members’ names reach the others as changes', async () => {
  const { owner, members } = await server.family(2);
  let { until } = await owner.changes();
  assert.equal((await owner.changes(until)).family, null);
  await members[1].patch('/family', { name: 'Lee', schoolYearStartMonth: 9 }).expect(200);
  const page = await owner.changes(until);
  assert.deepEqual([page.family.name, page.family.schoolYearStartMonth], ['Lee', 9]);
  ({ until } = page);
  await members[1].patch('/me', { displayName: 'Grandma' }).expect(200);
  assert.equal((await owner.changes(until)).family.members[1].displayName, 'Grandma');
  await owner.patch('/family', {}).expect(200);
});

test('ownership passes to the longest-standing member, and rejoining starts afresh', async () => {
  const { owner, members, family } = await server.family(3);
  const [, second, third] = members;
  await second.post('/family/leave').expect(204);
  await second.post('/family/join', { code: family.inviteCode }).expect(200);
  await owner.post('/family/leave').expect(204);
  assert.equal((await familyOf(second)).ownerId, third.user.id);
  await third.delete('/me').expect(204);
  assert.equal((await familyOf(second)).ownerId, second.user.id);
});

test('deleting an account removes the user and their push token, and leaves their entries', async () => {
  const { owner, members } = await server.family(2);
  const leaver = members[1];
  await leaver.put('/me/push-token', { token: 'leaver-install' });
  const entry = await leaver.saveEntry({ date: stamp(WEEK).slice(0, 10) });
  await leaver.delete('/me').expect(204);
  await leaver.get('/me').expect(401);
  assert.deepEqual((await owner.changes()).entries, [entry]);
  for (const [collection, text] of Object.entries(await dump(server.db))) {
    assert.ok(!text.includes(leaver.user.email) && !text.includes('leaver-install'), collection);
    assert.equal(text.includes(leaver.user.id), collection === 'entries', collection);
  }
});

for (const [how, depart] of [
  ['leaves', (owner) => owner.post('/family/leave')],
  ['deletes their account', (owner) => owner.delete('/me')],
]) {
  test(`when the last member ${how}, nothing of the family is left`, async () => {
    const { owner, family } = await server.family();
    const child = await owner.saveChild();
    const entry = await owner.saveEntry({ childIds: [child.id], date: stamp(WEEK).slice(0, 10) });
    const item = await owner.saveItem({ entryId: entry.id });
    await owner.patch(`/items/${item.id}`, { checked: true, updatedAt: stamp() }).set('Idempotency-Key', 'k');
    const [notice, deleted] = [await owner.scan(), await owner.scan()];
    await owner.delete(`/notices/${deleted.id}`).expect(204);

    await depart(owner).expect(204);
    const stored = await dump(server.db);
    for (const id of [family.id, child.id, entry.id, item.id, notice.id, deleted.id]) {
      assert.ok(!Object.values(stored).join().includes(id));
    }
    assert.deepEqual([stored['pages.files'], stored['pages.chunks'], stored.loosePages], ['[]', '[]', '[]']);
  });
}
