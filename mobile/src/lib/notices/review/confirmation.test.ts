import { editEntry } from '@newsletter/shared';
import fc from 'fast-check';
import { household, idOf, LEO, MIA, SAM } from '../../../test/household';
import { firstDayOf } from './confirmation';
import { EMPTY_DRAFT, withAudience, withChange, withGradeAnswer, withRemoved, movedToNotice } from './draft';
import { addedProposal } from './proposals';
import { placesOf, rowsOf } from './rows';

const edit = (card, fields, draft = EMPTY_DRAFT) => withChange(draft, card, editEntry(card.value, fields));
const labels = ({ items }) => items.map(({ label }) => label);

test('an untouched entry is as old as its notice, and has one item for each child', () => {
  const family = household();
  const scan = family.scan([{ items: ['hat'] }]);
  scan.confirm();
  const updatedAt = scan.notice.createdAt;
  expect(family.entries()).toMatchObject([{ updatedAt, items: [{ updatedAt }, { updatedAt }] }]);
});

test('an undated entry stays orange on the scan date until it is given one', () => {
  const family = household();
  const scan = family.scan([{ date: null }, { date: null, title: 'Picnic' }]);
  scan.confirm(edit(scan.cards()[1], { date: '2027-04-01' }));
  expect(family.entries()).toMatchObject([
    { date: '2027-03-02', kind: 'needs_check' },
    { date: '2027-04-01', kind: 'announcement' },
  ]);
});

test('a child added after an edit is still matched, and the edit stays', () => {
  const family = household([MIA]);
  const scan = family.scan([{ targets: ['grade-2'] }]);
  const draft = edit(scan.cards()[0], { title: 'Field Day' });
  family.putChild(LEO);
  scan.confirm(draft);
  expect(family.entries()).toMatchObject([{ title: 'Field Day', childIds: [LEO.id], kind: 'announcement' }]);
});

test('a child deleted after being chosen leaves no item behind', () => {
  const family = household();
  const scan = family.scan([{ items: ['hat'], targets: ['grade-5'] }]);
  const draft = withAudience(EMPTY_DRAFT, [MIA.id, LEO.id]);
  family.apply('delete-child', LEO.id, {});
  scan.confirm(draft);
  expect(family.entries()).toMatchObject([{ kind: 'announcement', items: [{ childId: MIA.id }] }]);
});

test('Yes to a grade holds for a notice that runs into the next school year, and No unassigns', () => {
  const family = household([{ ...SAM, birthDate: '2018-12-01' }]);
  const scan = family.scan([{ targets: ['grade-2'], date: '2028-03-10' }]);
  const [question] = scan.cards()[0].value.doubts;
  const answer = (yes) => withGradeAnswer(EMPTY_DRAFT, scan.cards(), question, yes);
  expect(scan.cards(answer(false))[0].value).toMatchObject({ childIds: [], doubts: [{ kind: 'unmatched' }] });
  const draft = answer(true);
  family.putChild({ ...SAM, correction: { band: 'grade-2', schoolYear: 2027 } });
  expect(scan.cards(draft)[0].value).toMatchObject({ childIds: [SAM.id], kind: 'announcement' });
});

test('a daily range saves one entry for each weekday', () => {
  const family = household([MIA]);
  family.scan([{ endDate: '2027-03-16', daily: true, items: ['towel'] }]).confirm();
  expect(family.entries().map((entry) => [entry.date, entry.endDate, ...labels(entry)])).toEqual([
    ['2027-03-12', null, 'towel'],
    ['2027-03-15', null, 'towel'],
    ['2027-03-16', null, 'towel'],
  ]);
});

test.each(['before', 'after'])('edits win over a spouse’s untouched Confirm that arrives %s them', (when) => {
  const family = household([MIA]);
  const scan = family.scan([{ items: ['hat', 'coat', 'map'] }]);
  const lines = [
    { label: 'cap', was: 'hat' },
    { label: 'map', was: 'map' },
    { label: 'hat', was: null },
  ];
  const both = [scan.prepare(), scan.prepare(edit(scan.cards()[0], { title: 'Field Day', lines }))];
  (when === 'before' ? both : both.reverse()).forEach(scan.send);
  expect(family.entries().map((entry) => [entry.title, ...labels(entry)])).toEqual([
    ['Field Day', 'cap', 'map', 'hat'],
  ]);
});

test('a draft outlives a spouse’s Confirm, and keeps the ticks made since', () => {
  const family = household([MIA]);
  const scan = family.scan([{ items: ['hat'] }, { title: 'Picnic' }]);
  const [sports, picnic] = scan.cards();
  const draft = withRemoved(edit(sports, { time: '10:00' }), [picnic.id]);
  scan.confirm();
  family.tickAll();
  scan.confirm(draft);
  expect(family.entries()).toMatchObject([{ time: '10:00', items: [{ checked: true }] }]);
});

test('edits, removals and additions follow a notice to its retake', () => {
  const family = household([MIA]);
  const rows = [{}, { title: 'Picnic' }];
  const first = family.scan(rows);
  const [sports, picnic] = first.cards();
  const added = addedProposal(idOf('added'), first.notice, []);
  const draft = withRemoved(edit(added, { title: 'Bake sale' }, edit(sports, { time: '10:00' })), [
    picnic.id,
  ]);
  const retake = family.scan([...rows, { title: 'Zoo trip' }]);
  retake.confirm(
    movedToNotice({ ...draft, added: [added] }, first.sections, first.noticeId, retake.noticeId),
  );
  expect(family.entries().map(({ title, time, noticeId }) => [title, time, noticeId])).toEqual([
    ['Bake sale', null, retake.noticeId],
    ['Sports Day', '10:00', retake.noticeId],
    ['Zoo trip', null, retake.noticeId],
  ]);
});

test('an added entry that was left blank is not saved', () => {
  const family = household();
  const scan = family.scan([]);
  scan.confirm({ ...EMPTY_DRAFT, added: [addedProposal(idOf('added'), scan.notice, [])] });
  expect(family.entries()).toEqual([]);
});

test('doubtful cards come first, and one that is settled keeps its place', () => {
  const scan = household().scan([{ title: 'Fair', date: '2027-03-04' }, { date: null }]);
  const titles = ({ outcomes }, places) =>
    rowsOf(outcomes, places, [], false).flatMap((row) => row.outcome?.card.value.title ?? []);
  const places = placesOf(scan.review().outcomes, {}, []);
  const settled = scan.review(edit(scan.cards()[1], { date: '2027-05-01' }));
  expect(titles(settled, placesOf(settled.outcomes, places, []))).toEqual(['Sports Day', 'Fair']);
});

test('Calendar opens on the first day still to come, or else the first', () => {
  const entries = ['2027-05-01', '2027-02-01', '2027-04-01'].map((date) => ({
    date,
    kind: 'announcement',
    doubts: [],
  }));
  expect([firstDayOf(entries, '2027-03-02'), firstDayOf(entries, '2027-06-01')]).toEqual([
    '2027-04-01',
    '2027-02-01',
  ]);
});

const sections = fc.array(
  fc.record({
    title: fc.constantFrom('Swimming', 'Sports Day', 'Book Fair', 'Book Fair helpers'),
    date: fc.constantFrom('2027-03-05', '2027-03-12', null),
    time: fc.constantFrom(null, '09:00', '14:00'),
    targets: fc.constantFrom([], ['kindergarten'], ['grade-2'], ['grade-7']),
    items: fc.subarray(['hat', 'towel']),
  }),
  { maxLength: 8 },
);

test('whatever is on the calendar, every dated row ends up there, for its children, with its items and no tick lost', () => {
  const property = fc.property(sections, sections, (earlier, later) => {
    const family = household();
    family.scan(earlier).confirm();
    family.tickAll();
    const ticks = () =>
      family.entries().flatMap(({ items }) => items.filter(({ checked }) => checked)).length;
    const ticked = ticks();
    const scan = family.scan(later);
    const wanted = scan.cards().filter((_, at) => later[at].date !== null);
    scan.confirm();
    expect(ticks()).toBe(ticked);
    for (const { value } of wanted) {
      const holds = (entry) =>
        entry.title === value.title &&
        entry.date === value.date &&
        (value.time === null || entry.time === value.time) &&
        value.childIds.every((id) => entry.childIds.includes(id)) &&
        value.lines.every(({ label }) => labels(entry).includes(label));
      expect(family.entries().some(holds)).toBe(true);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('scanning the same sheet again, or confirming it again, changes nothing', () => {
  const property = fc.property(sections, (rows) => {
    const family = household();
    const first = family.scan(rows);
    const confirmation = first.prepare();
    first.send(confirmation);
    family.tickAll();
    const before = family.entries();
    first.send(confirmation);
    first.confirm();
    family.scan(rows, { scannedOn: '2027-03-03' }).confirm();
    expect(family.entries()).toEqual(before);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
