import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { childSchema } from '../schemas/child.ts';
import { itemSchema } from '../schemas/item.ts';
import { confirmationSchema } from '../schemas/notice.ts';
import { at, entryFields, uuid } from '../test/records.ts';
import { applyChange } from './applyChange.ts';
import { isGone, ledgerOf } from './ledger.ts';

const [ENTRY, ITEM, OTHER_ITEM, SAM, KIM] = [1, 2, 3, 4, 5].map(uuid);

const putChild = (id) => ({
  type: 'put-child',
  id,
  fields: childSchema.parse({ name: 'Sam', birthDate: '2019-05-01', updatedAt: at(0) }),
});
const putEntry = (second, fields = {}) => ({
  type: 'put-entry',
  id: ENTRY,
  fields: entryFields({ ...fields, updatedAt: at(second) }),
});
const putItem = (second, fields = {}, id = ITEM) => ({
  type: 'put-item',
  id,
  fields: itemSchema.parse({ entryId: ENTRY, label: 'hat', ...fields, updatedAt: at(second) }),
});
const tick = (second, checked) => ({ type: 'tick', id: ITEM, fields: { checked, updatedAt: at(second) } });
const remove = (kind, id, second) => ({ type: `delete-${kind}`, id, fields: { updatedAt: at(second) } });
const confirm = (...puts) => {
  const ofType = (type) =>
    puts.filter((put) => put.type === type).map(({ id, fields }) => ({ id, ...fields }));
  const fields = { entries: ofType('put-entry'), items: ofType('put-item'), updatedAt: at(50) };
  return { type: 'confirm', id: uuid(9), fields: confirmationSchema.parse(fields) };
};

function after(...changes) {
  const ledger = ledgerOf();
  for (const { by = 'mum', ...change } of changes) applyChange(ledger, change, { userId: by, familyId: 'f' });
  return { ...ledger, entry: ledger.entries.get(ENTRY), item: ledger.items.get(ITEM) };
}

test('the newest edit wins, whenever it arrives', () => {
  assert.equal(
    after(putEntry(0), putEntry(9, { title: 'New' }), putEntry(5, { title: 'Old' })).entry.title,
    'New',
  );
});

test('a label edit and a tick never undo each other', () => {
  const { item } = after(
    putEntry(0),
    putItem(0),
    tick(3, true),
    putItem(9, { label: 'cap' }),
    tick(2, false),
  );
  assert.deepEqual([item.label, item.checked, item.checkedBy, item.checkedAt], ['cap', true, 'mum', at(3)]);
});

test('a tick never revives a deleted entry, but a newer edit brings it back with its ticks', () => {
  const deleted = [putEntry(0), putItem(0), remove('entry', ENTRY, 5), tick(9, true)];
  assert.deepEqual([after(...deleted).entry, after(...deleted).item].map(isGone), [true, true]);
  assert.equal(isGone(after(...deleted, putEntry(4)).entry), true);
  const { entry, item } = after(...deleted, putEntry(6));
  assert.deepEqual(
    [isGone(entry), entry.title, isGone(item), item.checked],
    [false, 'Sports day', false, true],
  );
});

test('deleting a child unlinks it, and an entry left with no children keeps its items for everyone', () => {
  const { entry, item, children } = after(
    putChild(SAM),
    putEntry(0, { childIds: [SAM] }),
    putItem(0, { childId: SAM }),
    remove('child', SAM, 5),
  );
  assert.deepEqual([isGone(entry), entry.childIds, isGone(item), item.childId], [false, [], false, null]);
  assert.equal(children.get(SAM).name, '');
});

test("deleting one of an entry's two children leaves one item, and a late edit does not link it again", () => {
  const { entry, items } = after(
    putChild(SAM),
    putChild(KIM),
    putEntry(0, { childIds: [SAM, KIM] }),
    putItem(0, { childId: SAM }),
    putItem(0, { childId: KIM }, OTHER_ITEM),
    remove('child', SAM, 5),
    putEntry(3, { title: 'Edited offline', childIds: [SAM, KIM] }),
  );
  assert.deepEqual([entry.title, entry.childIds], ['Edited offline', [KIM]]);
  assert.deepEqual([...items.values()].map(isGone), [true, false]);
});

test('confirming again keeps ticks and edits, and revives nothing', () => {
  const first = confirm(putEntry(0), putItem(0));
  const kept = after(first, tick(1, true), putEntry(2, { title: 'Edited' }), first);
  assert.deepEqual([kept.entry.title, kept.item.checked, kept.items.size], ['Edited', true, 1]);
  const later = confirm(putEntry(9), putItem(9));
  assert.equal(isGone(after(first, remove('entry', ENTRY, 5), later).entry), true);
  assert.equal(isGone(after(first, remove('item', ITEM, 5), later).item), true);
});

test('a deletion made before a notice existed does not swallow that notice’s rows', () => {
  const deleted = [putEntry(0), putItem(0), remove('item', ITEM, 4), remove('entry', ENTRY, 5)];
  const goneAfterScanAt = (second) => {
    const again = confirm(putEntry(9), putItem(9));
    const { entry, item } = after(...deleted, {
      ...again,
      fields: { ...again.fields, noticeCreatedAt: at(second) },
    });
    return [entry, item].map(isGone);
  };
  assert.deepEqual(
    [goneAfterScanAt(6), goneAfterScanAt(5)],
    [
      [false, false],
      [true, true],
    ],
  );
});

test('edits, ticks and deletions give the same records in any order, ties included', () => {
  const second = fc.integer({ min: 1, max: 3 });
  const word = fc.constantFrom('a', 'b', 'c');
  const change = fc.oneof(
    fc.tuple(second, word).map(([s, title]) => putEntry(s, { title })),
    fc.tuple(second, word).map(([s, label]) => putItem(s, { label })),
    fc.tuple(second, fc.boolean(), word).map(([s, checked, by]) => ({ ...tick(s, checked), by })),
    second.map((s) => remove('entry', ENTRY, s)),
    second.map((s) => remove('item', ITEM, s)),
  );
  const twoOrders = fc
    .array(change, { minLength: 2, maxLength: 8 })
    .chain((changes) =>
      fc.tuple(fc.constant(changes), fc.shuffledSubarray(changes, { minLength: changes.length })),
    );
  const seen = (changes) => {
    const { entry, item } = after(putEntry(0), putItem(0), ...changes);
    return [isGone(entry) || entry.title, isGone(item) || [item.label, item.checked, item.checkedBy]];
  };
  fc.assert(
    fc.property(twoOrders, ([one, other]) => assert.deepEqual(seen(one), seen(other))),
    { seed: 1, numRuns: 3000 },
  );
});
