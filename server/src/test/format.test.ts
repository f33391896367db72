import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newEmail, stamp } from './client.ts';
import { dump, startTestServer } from './testServer.ts';

const server = await startTestServer();
after(() => server.stop());

/** Families' stored data has this shape. To rename or drop any of it, raise FORMAT_VERSION and convert their data. */
const FORMAT_1 = {
  meta: 'version',
  users: 'createdAt displayName email familyId preferences signIns',
  sessions: 'armed expiresAt familyId pushToken userId',
  signInCodes: 'digest expiresAt guessesLeft',
  rateCounts: 'expire key points',
  families: 'clock inviteCode inviteExpiresAt members name ownerId revisions schoolYearStartMonth',
  children: 'birthDate className color correction familyId name revision updatedAt',
  entries:
    'childIds createdBy date deleted details doubts endDate familyId kind noticeId remindEvening remindMorning ' +
    'revision source time title updatedAt',
  items:
    'checked checkedAt checkedBy childId entryDeleted entryId familyId label position revision tickUpdatedAt updatedAt',
  notices:
    'confirmedAt createdAt error failures familyId locale pageCount pageKeys pictureKeys reading readingPage ' +
    'revision scannedOn status title titledAt uploaderId',
  reminders: 'actAt day dueAt entryIds slot userId',
  receipts: 'expiresAt',
  loosePages: '',
  'pages.files': 'chunkSize filename length metadata uploadDate',
  'pages.chunks': 'data files_id n',
};

test('the stored collections and fields are those of format 1', async () => {
  const { owner } = await server.family();
  await server.stranger().post('/auth/request-code', { email: newEmail() }).expect(204);
  await Promise.all([owner.saveChild(), owner.scan()]);
  const entry = await owner.saveEntry({ date: stamp(7 * 86_400_000).slice(0, 10) });
  await owner.saveItem({ entryId: entry.id });
  await owner.delete(`/entries/${entry.id}`).set('Idempotency-Key', 'key').expect(204);

  const fieldsOf = (text) =>
    [...new Set(JSON.parse(text).flatMap(Object.keys))].filter((name) => name !== '_id');
  const stored = Object.entries(await dump(server.db));
  assert.deepEqual(
    Object.fromEntries(stored.map(([name, text]) => [name, fieldsOf(text).sort().join(' ')])),
    FORMAT_1,
  );
});
