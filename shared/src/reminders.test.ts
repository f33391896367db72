import assert from 'node:assert/strict';
import { test } from 'node:test';
import { composeReminder, reminderClockTime, slotsOf } from './reminders.ts';
import { anEntry, uuid } from './test/records.ts';

test('the evening reminder is on the day before, and the morning one on the day itself', () => {
  const times = { eveningTime: '20:00', morningTime: '07:00' };
  assert.equal(reminderClockTime('2028-03-01', 'evening', times), '2028-02-29T20:00');
  assert.equal(reminderClockTime('2028-03-01', 'morning', times), '2028-03-01T07:00');
});

test('an entry has the reminders that are switched on, and none while undated or unmatched', () => {
  const doubtful = (kind) => anEntry({ kind: 'needs_check', doubts: [{ kind, reason: '', fixes: [] }] });
  assert.deepEqual(slotsOf(anEntry({ remindEvening: false })), ['morning']);
  assert.deepEqual(slotsOf(doubtful('weekday-mismatch')), ['evening', 'morning']);
  assert.deepEqual([slotsOf(doubtful('no-date')), slotsOf(doubtful('unmatched'))], [[], []]);
});

test('a reminder names the entries of its day and the items still unticked', () => {
  const sports = anEntry({ time: '09:00', childIds: [uuid(5)] });
  const closing = { ...anEntry({ title: 'Early closing', time: '13:00' }), id: uuid(2) };
  const items = [
    { id: 'a', entryId: sports.id, label: 'gym shoes', position: 0, checked: false },
    { id: 'b', entryId: sports.id, label: 'hat', position: 1, checked: true },
  ];
  const children = [{ id: uuid(5), name: 'Sam' }];
  const { title, body } = composeReminder('2027-03-12', 'evening', {
    entries: [closing, sports],
    items,
    children,
  });
  assert.equal(title, 'Tomorrow: Sports day and 1 more');
  assert.equal(body, '09:00 Sports day (Sam). To pack: gym shoes\n13:00 Early closing');
});
