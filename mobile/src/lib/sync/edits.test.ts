import { v4 as uuid } from 'uuid';
import { childDraft, entryDraft, fakeServer, lines } from '../../test/fakeServer';
import { answerGradeQuestion, confirmNotice, deleteChild, saveChild, saveEntry, tickItem } from './edits';

const [mia, leo, entryId] = [uuid(), uuid(), uuid()];

async function offlineFamily() {
  const device = await fakeServer().device();
  device.setOnline(false);
  await saveChild(device.engine, mia, childDraft());
  await saveChild(device.engine, leo, childDraft({ name: 'Leo', birthDate: '2022-08-01' }));
  const bag = () =>
    device.view.itemsOf(entryId).map(({ childId, label, checked }) => [childId, label, checked]);
  return { ...device, bag };
}

it('gives each child of an entry an item of their own, and keeps the ticks that still apply', async () => {
  const { engine, view, bag } = await offlineFamily();
  await saveEntry(engine, entryId, entryDraft({ childIds: [mia] }), lines('hat'));
  await tickItem(engine, view.itemsOf(entryId)[0].id, true);
  await saveEntry(engine, entryId, { ...view.entry(entryId), childIds: [mia, leo] });
  expect(bag()).toHaveLength(2);
  expect(bag()).toEqual(
    expect.arrayContaining([
      [mia, 'hat', true],
      [leo, 'hat', false],
    ]),
  );
  await deleteChild(engine, leo);
  expect(bag()).toEqual([[mia, 'hat', true]]);
});

it('orders changes made within one millisecond', async () => {
  const { engine, view } = await offlineFamily();
  await saveEntry(engine, entryId, entryDraft({ title: 'Zoo' }), lines('hat'));
  await saveEntry(engine, entryId, entryDraft({ title: 'Aquarium' }));
  const [{ id }] = view.itemsOf(entryId);
  await tickItem(engine, id, true);
  await tickItem(engine, id, false);
  expect([view.entry(entryId).title, view.item(id).checked]).toEqual(['Aquarium', false]);
});

it('finds a range on each of its days, across months, and a moved entry only on its new day', async () => {
  const { engine, view } = await offlineFamily();
  const count = (day) => view.entriesBetween(day, day).length;
  await saveEntry(engine, entryId, entryDraft({ date: '2026-12-20', endDate: '2027-02-02' }));
  expect(['2026-12-19', '2026-12-20', '2027-01-15', '2027-02-02', '2027-02-03'].map(count)).toEqual([
    0, 1, 1, 1, 0,
  ]);
  await saveEntry(engine, entryId, entryDraft({ date: '2027-05-01' }));
  expect(['2027-01-15', '2027-05-01'].map(count)).toEqual([0, 1]);
});

describe('answering “Is Mia in Grade 2?”', () => {
  const question = { kind: 'grade', reason: 'Is Mia in Grade 2?', childId: mia, band: 'grade-2' } as const;
  const asking = entryDraft({ kind: 'needs_check', childIds: [mia], doubts: [question] });

  it('with yes corrects her grade and clears every entry that asks', async () => {
    const { engine, view } = await offlineFamily();
    for (const id of [entryId, uuid()]) await saveEntry(engine, id, asking);
    await answerGradeQuestion(engine, question, true, '2027-02-12');
    expect(view.child(mia).correction).toEqual({ band: 'grade-2', schoolYear: 2026 });
    expect(view.allEntries().map(({ kind }) => kind)).toEqual(['announcement', 'announcement']);
  });

  it('with no takes the entry and its items from her', async () => {
    const { engine, view, bag } = await offlineFamily();
    await saveEntry(engine, entryId, asking, lines('hat'));
    await answerGradeQuestion(engine, question, false, '2027-02-12');
    expect(view.child(mia).correction).toBeNull();
    expect(view.entry(entryId)).toMatchObject({ childIds: [], doubts: [{ kind: 'unmatched' }] });
    expect(bag()).toEqual([[null, 'hat', false]]);
  });
});

it('shows a confirmed notice’s entries offline, and removes what it cancels', async () => {
  const { engine, view } = await offlineFamily();
  const noticeId = uuid();
  await saveEntry(engine, entryId, entryDraft());
  const entries = [{ ...entryDraft({ title: 'Concert', noticeId }), id: uuid() }];
  await confirmNotice(engine, noticeId, {
    entries,
    items: [],
    removedEntryIds: [entryId],
    removedItemIds: [],
  });
  expect(view.allEntries().map(({ title }) => title)).toEqual(['Concert']);
  expect(view.entriesOfNotice(noticeId)).toHaveLength(1);
});
