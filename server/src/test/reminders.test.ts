import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { confirmationOf } from './client.ts';
import { eventually } from './eventually.ts';
import { setClock, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

const reminders = server.db.collection('reminders');
const subjectsFor = ({ user }) => server.mailbox.to(user.email).map(({ subject }) => subject);

/** A family whose members all have a push token, on the morning before Sports Day (12 March 2027). */
async function setUp(t, size = 1, start = '2027-03-11T09:00Z') {
  await reminders.deleteMany({});
  const moveTo = setClock(t, start);
  const { owner, members, family } = await server.family(size);
  for (const member of members) await member.put('/me/push-token', { token: member.address }).expect(204);

  /** Nothing is due, and nothing is claimed: all that is left waits for an app's word or for a later time. */
  const isIdle = async () => {
    const rows = await reminders.find().toArray();
    return rows.every(({ actAt, dueAt }) => !actAt || dueAt > new Date() || actAt - Date.now() === 4000);
  };
  /** Moves the clock, and lets the scheduler deal with all that is due, by app or else by mail. */
  async function at(instant, { beforeMail } = {}) {
    moveTo(instant);
    await eventually(isIdle);
    await beforeMail?.();
    if ((await reminders.find().toArray()).every(({ offer }) => !offer)) return;
    moveTo(Date.now() + 5000);
    await eventually(async () => (await reminders.find().toArray()).every(({ offer }) => !offer));
  }
  return { owner, members, family, at, moveTo };
}

const settled = ({ user }) =>
  eventually(async () =>
    (await reminders.find().toArray()).every((row) => row.userId !== user.id || !row.offer),
  );

test('reminders come the evening before and the morning of, naming what is still to pack', async (t) => {
  const { owner, at } = await setUp(t);
  const mia = await owner.saveChild();
  const { id: entryId } = await owner.saveEntry({ time: '09:00', childIds: [mia.id] });
  const shoes = await owner.saveItem({ entryId });
  await owner.saveItem({ entryId, label: 'hat', position: 1 });
  await at('2027-03-11T19:59:59Z');
  assert.deepEqual(subjectsFor(owner), []);
  await at('2027-03-11T20:00Z');
  await owner.tick(shoes.id);
  await at('2027-03-12T07:00Z');
  assert.deepEqual(subjectsFor(owner), ['Tomorrow: Sports Day', 'Today: Sports Day']);
  assert.deepEqual(
    server.mailbox.to(owner.user.email).map(({ text }) => text.split('\n')[0]),
    ['09:00 Sports Day (Mia). To pack: gym shoes, hat', '09:00 Sports Day (Mia). To pack: hat'],
  );
});

test('each member with a push token gets one: in an open app that shows it, or else by mail', async (t) => {
  const { owner, members, at } = await setUp(t, 5);
  const [, silent, closed, optedOut, tokenless] = members;
  await optedOut.put('/me/preferences', { emailReminders: false }).expect(200);
  await tokenless.put('/me/push-token', { token: null }).expect(204);
  const apps = await Promise.all([
    owner.openApp(),
    silent.openApp({ showsReminders: false }),
    tokenless.openApp(),
  ]);
  await owner.saveEntry();
  await owner.saveEntry({ title: 'Trip' });
  await at('2027-03-11T20:00Z', { beforeMail: () => settled(owner) });

  await eventually(() => apps[1].reminders.length > 0);
  const title = 'Tomorrow: Sports Day and 1 more';
  assert.deepEqual(
    apps.map((app) => app.reminders.map((reminder) => reminder.title)),
    [[title], [title], []],
  );
  assert.deepEqual([owner, silent, closed, optedOut, tokenless].map(subjectsFor), [
    [],
    [title],
    [title],
    [],
    [],
  ]);
});

test('a phone’s armed reminder covers the entries that it lists, even once it has fired', async (t) => {
  const { owner, members, at, moveTo } = await setUp(t, 2);
  const [known, added] = [await owner.saveEntry(), await owner.saveEntry({ title: 'Trip' })];
  const arm = (member, ...entries) =>
    member.put('/me/armed-reminders', {
      reminders: [{ day: '2027-03-12', slot: 'evening', entryIds: entries.map(({ id }) => id) }],
    });
  await arm(owner, known).expect(204);
  await arm(members[1], known, added).expect(204);
  const browser = await server.signIn(owner.user.email);
  await browser.put('/me/armed-reminders', { reminders: [] }).expect(204);

  moveTo('2027-03-11T20:00Z');
  await members[1].put('/me/armed-reminders', { reminders: [] }).expect(204);
  await at('2027-03-11T20:00Z');
  assert.deepEqual(members.map(subjectsFor), [['Tomorrow: Trip'], []]);
});

test('each member is reminded at their own time in their own zone, across a DST change', async (t) => {
  const { owner, members, at } = await setUp(t, 2);
  await owner.put('/me/preferences', { timeZone: 'America/New_York' }).expect(200);
  await owner.saveEntry({ date: '2027-03-14' });
  await members[1].put('/me/preferences', { timeZone: 'Asia/Seoul', eveningTime: '18:30' }).expect(200);
  for (const [instant, counts] of [
    ['2027-03-13T09:29Z', [0, 0]],
    ['2027-03-13T09:30Z', [0, 1]],
    ['2027-03-13T22:00Z', [0, 2]],
    ['2027-03-14T00:59Z', [0, 2]],
    ['2027-03-14T01:00Z', [1, 2]],
    ['2027-03-14T10:59Z', [1, 2]],
    ['2027-03-14T11:00Z', [2, 2]],
  ]) {
    await at(instant);
    assert.deepEqual(
      members.map((member) => subjectsFor(member).length),
      counts,
      instant,
    );
  }
});

test('a reminder whose time has passed is skipped', async (t) => {
  const { owner, at } = await setUp(t, 1, '2027-03-11T20:30Z');
  await owner.saveEntry();
  await at('2027-03-11T23:00Z');
  await at('2027-03-12T07:00Z');
  assert.deepEqual(subjectsFor(owner), ['Today: Sports Day']);
});

test('editing an entry moves its reminders, and deleting it cancels them for everyone', async (t) => {
  const { owner, members, at } = await setUp(t, 2);
  const [moved, deleted, muted] = [await owner.saveEntry(), await owner.saveEntry(), await owner.saveEntry()];
  await members[1].saveEntry({ ...moved, title: 'Moved', date: '2027-03-15' });
  await members[1].delete(`/entries/${deleted.id}`).expect(204);
  await members[1].saveEntry({ ...muted, title: 'Muted', remindEvening: false });
  for (const instant of ['2027-03-11T20:00Z', '2027-03-12T07:00Z', '2027-03-14T20:00Z']) await at(instant);
  for (const member of members) assert.deepEqual(subjectsFor(member), ['Today: Muted', 'Tomorrow: Moved']);
});

test('a later evening time does not repeat a reminder that was sent', async (t) => {
  const { owner, at } = await setUp(t);
  await owner.saveEntry();
  await at('2027-03-11T20:00Z');
  await owner.put('/me/preferences', { eveningTime: '21:00' }).expect(200);
  await owner.saveEntry({ title: 'Trip' });
  await at('2027-03-11T21:00Z');
  assert.deepEqual(subjectsFor(owner), ['Tomorrow: Sports Day', 'Tomorrow: Trip']);
});

test('confirming schedules reminders, but not for an undated or unmatched entry until it is checked', async (t) => {
  const { owner, at } = await setUp(t);
  const { id } = await owner.scan();
  const confirmation = confirmationOf(id, 3);
  const [, undated, unmatched] = confirmation.entries;
  Object.assign(undated, { kind: 'needs_check', doubts: [{ kind: 'no-date', reason: '', fixes: [] }] });
  Object.assign(unmatched, { kind: 'needs_check', doubts: [{ kind: 'unmatched', reason: '' }] });
  await owner.post(`/notices/${id}/confirm`, confirmation).expect(200);
  await at('2027-03-11T20:00Z');
  await owner.saveEntry({ ...unmatched, kind: 'announcement', doubts: [] });
  await at('2027-03-12T07:00Z');
  assert.deepEqual(subjectsFor(owner), ['Tomorrow: Event 1', 'Today: Event 1 and 1 more']);
});

test('joining brings the family’s reminders, and being removed ends them', async (t) => {
  const { owner, members, family, at } = await setUp(t, 2);
  await owner.saveEntry();
  const joiner = await server.signIn();
  await joiner.post('/family/join', { code: family.inviteCode }).expect(200);
  await joiner.put('/me/push-token', { token: 'joiner' }).expect(204);
  await owner.delete(`/family/members/${members[1].user.id}`).expect(200);
  await at('2027-03-11T20:00Z');
  assert.deepEqual([joiner, members[1]].map(subjectsFor), [['Tomorrow: Sports Day'], []]);
});

test('after an outage, a reminder is sent late only while its wording is true', async (t) => {
  const { owner, at } = await setUp(t);
  await owner.saveEntry();
  await at('2027-03-12T08:15Z');
  assert.deepEqual(subjectsFor(owner), ['Today: Sports Day']);
});

test('a mail that the mail server puts off is sent later, once', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { owner, moveTo } = await setUp(t);
  await owner.saveEntry({ remindMorning: false });
  server.mailbox.refuseWith = 451;
  moveTo('2027-03-11T20:00Z');
  await eventually(async () => (await reminders.findOne()).offer);
  moveTo('2027-03-11T20:00:05Z');
  await eventually(() => server.mailbox.refusals === 1);
  server.mailbox.refuseWith = null;
  moveTo('2027-03-11T20:02Z');
  await settled(owner);
  assert.deepEqual(subjectsFor(owner), ['Tomorrow: Sports Day']);
});

test('markup and line breaks in an entry stay text in the mail', async (t) => {
  const { owner, at } = await setUp(t);
  await owner.saveEntry({ title: '<b>Fête</b>\r\nBcc: spy@example.org\r\n\r\n.\r\nEnd' });
  await at('2027-03-11T20:00Z');
  const [mail] = server.mailbox.to(owner.user.email);
  assert.deepEqual([mail.recipients, mail.html, mail.headers.has('bcc')], [[owner.user.email], false, false]);
  assert.match(mail.subject, /^Tomorrow: <b>Fête<\/b>\s+Bcc: spy@example.org\s+\.\s+End$/);
  assert.match(mail.text, /^<b>Fête<\/b>\nBcc: spy@example.org\n\n\.\nEnd/);
});
