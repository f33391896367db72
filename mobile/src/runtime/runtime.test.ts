/** The phone's whole data layer, from launch, with the system's parts and the server's answers stood in for. */
import { DEFAULT_PREFERENCES, NO_FAMILY } from '@newsletter/shared';
import { v4 as uuid } from 'uuid';
import { entryDraft, FAMILY_ID, httpError, lines, networkError } from '../test/fakeServer';

const mockPhone = { keychain: new Map(), locked: false, tasks: new Map() };

jest.mock('expo-notifications', () => jest.requireActual('../test/fakeNotifications'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => mockPhone.tasks.set(name, run) }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: async (key, value, options) => void mockPhone.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
  async getItemAsync(key) {
    if (mockPhone.locked) throw new Error('User interaction is not allowed.');
    return mockPhone.keychain.get(key)?.value ?? null;
  },
}));
jest.mock('./notices', () => ({ startNotices() {} }));
jest.mock('../navigation/navigationRef', () => ({ openTab: jest.fn() }));

let server, disk;
const entryId = uuid();
const settle = () => jest.advanceTimersByTimeAsync(10);

function answer({ method, url, data }) {
  const call = `${method.toUpperCase()} ${url}`;
  const fault = server.fault?.(call);
  if (fault) throw fault;
  server.calls.push({ call, body: data && JSON.parse(data) });
  if (url === '/auth/verify') return { token: `token-${uuid()}`, user: server.user };
  if (url === '/me') return server.user;
  if (url === '/me/preferences') return Object.assign(server.user.preferences, JSON.parse(data));
  if (url !== '/changes') return { id: url.split('/').pop() };
  const now = new Date().toISOString();
  return {
    familyId: server.user.familyId,
    children: [],
    entries: server.entries,
    items: [],
    notices: [],
    deleted: [],
    until: now,
    now,
  };
}

/** A fresh process on the same phone. */
function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = disk;
  require('../api/client').http.defaults.adapter = async (config) => {
    try {
      return { status: 200, headers: {}, data: JSON.parse(JSON.stringify(answer(config))), config };
    } catch (error) {
      throw Object.assign(error, { config });
    }
  };
  require('./background');
  return {
    ...require('./start'),
    ...require('../store/session'),
    ...require('../store/records'),
    ...require('../store/preferences'),
    ...require('../navigation/navigationRef'),
    phone: require('expo-notifications').phone,
  };
}

async function signIn(app = launch()) {
  await app.startRuntime();
  await app.verifyCode('ana@example.org', '123456');
  await settle();
  return app;
}

async function withUnsentEntry() {
  const app = await signIn();
  server.fault = networkError;
  await app.saveEntry(entryId, entryDraft(), lines('hat'));
  await settle();
  return app;
}

const sent = (call) => server.calls.filter((made) => made.call === call).map(({ body }) => body);
const storedKeys = () =>
  Object.keys(require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__);
const familyKeys = () => storedKeys().filter((key) => key.includes('families/'));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00') });
  global.WebSocket = jest.fn(() => ({ close() {} }));
  disk = {};
  mockPhone.keychain.clear();
  mockPhone.locked = false;
  const user = {
    id: uuid(),
    familyId: FAMILY_ID,
    preferences: { ...DEFAULT_PREFERENCES, timeZone: 'Pacific/Niue' },
  };
  server = { user, calls: [], entries: [], fault: null };
});
afterEach(() => jest.useRealTimers());

it('keeps the token in the keychain alone, readable while locked, and versions what it stores', async () => {
  await signIn();
  const [{ value, keychainAccessible }] = mockPhone.keychain.values();
  expect(keychainAccessible).toBe('after first unlock');
  expect(JSON.stringify(disk)).not.toContain(value);
  expect(storedKeys()).toContain('v1/session/user');
  expect(storedKeys().filter((key) => !key.startsWith('v1/'))).toEqual([]);
});

it('opens what format 1 stored, and sends its queue', async () => {
  const [at, itemId] = ['2027-03-09T08:00:00.000Z', '0b0e3f0a-7c1d-4a55-9a57-5d1f0c6e11cd'];
  const id = '6f1c9f64-2f0b-4b8e-8d0e-7a3b5c9d10ab';
  const scope = `v1/families/${server.user.id}/${FAMILY_ID}`;
  const entry = {
    id,
    kind: 'announcement',
    title: 'Sports Day',
    date: '2027-03-12',
    endDate: null,
    time: null,
    childIds: [],
    doubts: [],
  };
  const item = { id: itemId, entryId: id, label: 'hat', childId: null, checked: false, tickUpdatedAt: null };
  const tick = { type: 'tick', id: itemId, fields: { checked: true, updatedAt: at } };
  const stored = {
    'v1/session/user': server.user,
    'v1/preferences': {
      userId: server.user.id,
      values: { ...DEFAULT_PREFERENCES, theme: 'light' },
      unsent: {},
    },
    [`${scope}/copy/head`]: { cursor: at, family: null, complete: true },
    [`${scope}/copy/ab`]: { [`entry:${id}`]: entry },
    [`${scope}/copy/cd`]: { [`item:${itemId}`]: item },
    [`${scope}/queue/001804579200000-${id}`]: { id, summary: 'Ticking “hat”', changes: [tick] },
  };
  for (const [key, value] of Object.entries(stored)) disk[key] = JSON.stringify(value);
  mockPhone.keychain.set('session-token', { value: 'token' });

  const app = launch();
  await app.startRuntime();
  expect(app.usePreferences.getState().theme).toBe('light');
  expect(app.currentRecords().entriesFrom('2027-03-10')).toEqual([entry]);
  expect(app.currentRecords().itemsOf(id)).toMatchObject([{ label: 'hat', checked: true }]);
  await settle();
  expect(sent(`PATCH /items/${itemId}`)).toEqual([tick.fields]);
});

it('tells the server its push token, its time zone and what it has armed', async () => {
  const app = await signIn();
  await app.saveEntry(entryId, entryDraft());
  server.entries = [app.currentRecords().entry(entryId)];
  await settle();
  expect(sent('PUT /me/push-token')).toEqual([{ token: expect.any(String) }]);
  expect(server.user.preferences.timeZone).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
  expect(sent('PUT /me/armed-reminders').at(-1).reminders).toEqual(
    ['evening', 'morning'].map((slot) => ({ day: '2027-03-12', slot, entryIds: [entryId] })),
  );
});

it('opens signed in with no network, and mirrors a preference when it returns', async () => {
  await (await withUnsentEntry()).setPreferences({ theme: 'chalkboard-green' });
  const app = launch();
  await app.startRuntime();
  expect(app.useSession.getState().status).toBe('signed-in');
  expect(app.usePreferences.getState().theme).toBe('chalkboard-green');
  expect(app.currentRecords().itemsOf(entryId)).toHaveLength(1);
  await settle();
  server.fault = null;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(server.user.preferences.theme).toBe('chalkboard-green');
});

it('erases and withdraws nothing when the keychain is locked', async () => {
  const { phone } = await withUnsentEntry();
  const before = { ...disk };
  mockPhone.locked = true;
  const app = launch();
  app.phone.scheduled = phone.scheduled;
  await mockPhone.tasks.get('catch-up')();
  expect([disk, mockPhone.keychain.size, app.phone.scheduled.size]).toEqual([before, 1, 2]);
});

it('syncs and arms in the background, with no screen', async () => {
  await signIn();
  server.entries = [{ ...entryDraft({ title: 'Concert' }), id: entryId }];
  const { phone } = launch();
  jest.setSystemTime(Date.now() + 1000);
  expect(await mockPhone.tasks.get('catch-up')()).toBe(1);
  expect(phone.scheduled.get('2027-03-12/evening').content.title).toBe('Tomorrow: Concert');
  expect(sent('PUT /me/armed-reminders').at(-1).reminders).toHaveLength(2);
});

it('opens Home when a reminder is tapped, and lets one show over the open app', async () => {
  const { phone, openTab } = await signIn();
  phone.tapListeners.forEach((tap) => tap());
  expect(openTab).toHaveBeenCalledWith('Home');
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('parks the queue on a 401, for that user alone', async () => {
  const app = await withUnsentEntry();
  server.fault = () => httpError(401);
  await app.refresh();
  await settle();
  expect([app.useSession.getState().status, mockPhone.keychain.size, app.phone.scheduled.size]).toEqual([
    'signed-out',
    0,
    0,
  ]);

  const ana = server.user;
  Object.assign(server, { fault: null, user: { ...ana, id: uuid() } });
  await (await signIn(app)).signOut();
  expect(sent(`PUT /entries/${entryId}`)).toEqual([]);
  server.user = ana;
  await signIn(app);
  expect(sent(`PUT /entries/${entryId}`)).toHaveLength(1);
});

it('wipes a parked queue whose family the user has since left', async () => {
  const app = await withUnsentEntry();
  await app.expireSession();
  Object.assign(server, { fault: null, user: { ...server.user, familyId: uuid() } });
  await signIn(app);
  expect([sent(`PUT /entries/${entryId}`), familyKeys().filter((key) => key.includes(FAMILY_ID))]).toEqual([
    [],
    [],
  ]);
});

it('wipes the copy, queue and reminders of a member who was removed', async () => {
  const app = await withUnsentEntry();
  server.user = { ...server.user, familyId: null };
  server.fault = (call) =>
    !call.includes('/me') && httpError(404, { error: { code: NO_FAMILY, message: '' } });
  await app.refresh();
  await settle();
  expect(app.useSession.getState()).toMatchObject({
    user: { familyId: null },
    explanation: expect.any(String),
  });
  expect([familyKeys(), app.phone.scheduled.size, app.currentRecords().allEntries()]).toEqual([[], 0, []]);
});

it('signs out offline, and leaves nothing of the family', async () => {
  const app = await withUnsentEntry();
  expect(app.phone.scheduled.size).toBe(2);
  await app.signOut();
  await settle();
  expect([familyKeys(), mockPhone.keychain.size, app.phone.scheduled.size]).toEqual([[], 0, 0]);
});
