import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import * as edits from '../../mobile/src/lib/sync/edits.ts';
import { startTestServer } from '../../server/src/test/testServer.ts';
import { shiftClock } from '../support/shiftClock.mjs';
import { Device, LINES, sortedById } from '../support/device.ts';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const LABELS = ['gym shoes', 'hat', 'lunch'];

let server;
let offset = Date.parse('2027-03-01T09:00:00Z') - Date.now();

/** Steps are ten minutes apart on the true clock, so "newest" is the script's order, whatever a device believes. */
const letTimePass = () => shiftClock((offset += 10 * MINUTE));

before(async () => {
  letTimePass();
  server = await startTestServer();
});
after(() => server.stop());

/** Three members' devices, and a second tab on the first. */
async function startFamily(skews: number[]) {
  const { family, members } = await server.family(3);
  const log = [];
  const place = {
    url: server.url,
    familyId: family.id,
    written: (change, userId) => log.push({ ...change, userId }),
  };
  const devices = members.map((member) => new Device(place, member));
  devices.forEach((device, at) => (device.hardware.skew = skews[at]));
  devices.push(new Device(place, members[0], devices[0].hardware));
  for (const device of devices) await (await device.restart()).engine.sync();

  const ids = { children: [randomUUID(), randomUUID()], entries: [randomUUID(), randomUUID(), randomUUID()] };
  for (const id of ids.children)
    await edits.saveChild(devices[0].engine, id, { name: 'Mia', birthDate: '2019-05-01' });
  const lines = LABELS.slice(0, 2).map((label) => ({ label, was: null }));
  await edits.saveEntry(devices[0].engine, ids.entries[0], { title: 'First', date: '2027-03-12' }, lines);
  const notice = await members[0].scan();
  const updatedAt = notice.createdAt;
  const confirmation = {
    noticeCreatedAt: updatedAt,
    entries: [
      { id: ids.entries[2], noticeId: notice.id, title: 'From the notice', date: '2027-03-19', updatedAt },
    ],
    items: LABELS.map((label, position) => ({
      id: randomUUID(),
      entryId: ids.entries[2],
      label,
      position,
      updatedAt,
    })),
    removedEntryIds: [],
    removedItemIds: [],
  };
  await catchUp(devices);
  return {
    devices,
    log,
    ids,
    notice,
    confirmation,
    onServer: async () => sortedById(await members[0].changes()),
  };
}

async function catchUp(devices: Device[]) {
  for (const device of devices) device.line = 'good';
  for (let round = 0; round < 2; round++) {
    assert.ok((await Promise.all(devices.map(({ engine }) => engine.sync()))).every(Boolean));
  }
}

const pick = (list, n) => list[n % list.length];

const STEPS = {
  tick({ engine }, { n }, { devices }, at) {
    const item = pick(devices[at].copy().items, n);
    return item && edits.tickItem(engine, item.id, !item.checked);
  },
  saveEntry({ engine }, { n, labels, children }, { ids, log }) {
    const id = pick(ids.entries, n);
    // The notice's entry can be edited only where a Confirm has made it.
    if (id === ids.entries[2] && !engine.view.entry(id)) return;
    const fields = {
      title: `Title ${log.length}`,
      date: `2027-0${3 + (n % 3)}-12`,
      childIds: children.map((at) => ids.children[at]),
    };
    return edits.saveEntry(
      engine,
      id,
      fields,
      labels.map((label) => ({ label, was: null })),
    );
  },
  reword({ engine }, { n }, { ids, log }) {
    const entry = engine.view.entry(pick(ids.entries, n));
    const lines = engine.view
      .itemsOf(entry?.id)
      .map(({ label }) => ({ label: `${label} ${log.length}`, was: label }));
    return entry && edits.saveEntry(engine, entry.id, entry, lines);
  },
  deleteEntry: ({ engine }, { n }, { ids }) => edits.deleteEntry(engine, pick(ids.entries, n)),
  saveChild: ({ engine }, { n }, { ids, log }) =>
    edits.saveChild(engine, pick(ids.children, n), { name: `Name ${log.length}`, birthDate: '2019-05-01' }),
  deleteChild: ({ engine }, { n }, { ids }) => edits.deleteChild(engine, pick(ids.children, n)),
  /** Any device may confirm the one notice, any number of times, untouched. */
  confirm: ({ engine }, _, { notice, confirmation }) => edits.confirmNotice(engine, notice.id, confirmation),
  changeLine: (device, { n }) => void (device.line = pick(LINES, n)),
  restart: (device) => device.restart(),
  startSync: ({ engine }) => void engine.sync(),
  awaitSync: ({ engine }) => engine.sync(),
};

const WEIGHTS = { tick: 8, saveEntry: 3, confirm: 2, changeLine: 4, restart: 2, startSync: 2, awaitSync: 4 };

const step = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 })),
  ),
  device: fc.nat(3),
  n: fc.nat(59),
  labels: fc.subarray(LABELS),
  children: fc.subarray([0, 1]),
});

/** An untouched Confirm is as old as its notice, so it counts as the first change, whenever it was made. */
function withConfirmFirst(log) {
  const { entries = [], items = [] } = log.find(({ type }) => type === 'confirm')?.fields ?? {};
  const asPuts = (type, records) => records.map(({ id, ...fields }) => ({ type, id, fields }));
  return [...asPuts('put-entry', entries), ...asPuts('put-item', items), ...log];
}

function assertNewestStand({ children, entries, items }, log) {
  const newest = (...types) =>
    new Map(log.filter(({ type }) => types.includes(type)).map((change) => [change.id, change]));
  const standing = (kind, field) =>
    new Map(
      [...newest(`put-${kind}`, `delete-${kind}`).values()]
        .filter(({ type }) => type.startsWith('put'))
        .map(({ id, fields }) => [id, fields[field]]),
    );
  const held = (records, field) => new Map(records.map((record) => [record.id, record[field]]));
  assert.deepEqual(held(children, 'name'), standing('child', 'name'));
  assert.deepEqual(held(entries, 'title'), standing('entry', 'title'));

  // An item also goes with its entry, and may go with a deleted child.
  const [expected, deletedChildren] = [standing('item', 'label'), newest('delete-child')];
  for (const { id, type, fields } of log) {
    const isExcused = !held(entries, 'id').has(fields.entryId) || deletedChildren.has(fields.childId);
    if (type === 'put-item' && isExcused && !held(items, 'id').has(id)) expected.delete(id);
  }
  assert.deepEqual(held(items, 'label'), expected);

  for (const { id, checked, checkedBy } of items) {
    const tick = newest('tick').get(id);
    assert.deepEqual([checked, checkedBy], tick?.fields.checked ? [true, tick.userId] : [false, null]);
  }
}

test('every copy ends equal, with the newest change to each record and each tick in place', async (t) => {
  const skew = fc.constantFrom(0, -3 * DAY, -25 * MINUTE, 25 * MINUTE, 400 * DAY);
  const script = fc.array(step, { minLength: 30, maxLength: 60, size: 'max' });
  let changes = 0;
  await fc.assert(
    fc.asyncProperty(fc.tuple(skew, skew, skew), script, async (skews, steps) => {
      const family = await startFamily(skews);
      const { devices, log } = family;
      for (const { name, device, ...choices } of steps) {
        letTimePass();
        await STEPS[name](devices[device], choices, family, device);
      }
      await catchUp(devices);

      const onServer = await family.onServer();
      assertNewestStand(onServer, withConfirmFirst(log));
      for (const device of devices) {
        assert.deepEqual(device.copy(), onServer);
        assert.deepEqual((await device.restart()).copy(), onServer);
        assert.deepEqual([device.engine.status.unsent, device.engine.status.refusals], [0, []]);
        device.engine.close();
      }
      changes += log.length;
    }),
    {
      seed: Number(process.env.SEED ?? 20270312),
      numRuns: Number(process.env.RUNS ?? 20),
      endOnFailure: true,
    },
  );
  t.diagnostic(`${changes} changes`);
});

test('a clock put forward while offline does not outrank a later tick, even when its own is replayed', async () => {
  const { devices, onServer } = await startFamily([0, 0, 0]);
  const [, fast, other] = devices;
  const [{ id }] = fast.copy().items;
  Object.assign(fast, { line: 'loses replies' }).hardware.skew = DAY;
  await edits.tickItem(fast.engine, id, true);
  await fast.engine.sync();
  letTimePass();
  await other.engine.sync();
  await edits.tickItem(other.engine, id, false);
  await other.engine.sync();
  letTimePass();
  await catchUp(devices);
  assert.equal(fast.engine.view.item(id).checked, false);
  assert.deepEqual(fast.copy(), await onServer());
});
