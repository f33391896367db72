import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isBlank, isDitto, isRoutine, readsAsEvent, readsAsThings, topicOf } from './index.ts';

test('tells what a header says of its cells', () => {
  const topics = {
    'Date / time': 'date',
    'W/C': 'date',
    'Needed by': 'date',
    'Original date': 'former-date',
    'Coach leaves': 'time',
    'Year group': 'who',
    "What's on": 'what',
    'What to bring': 'bring',
    "Don't forget": 'bring',
    'Do not bring': 'note',
    Venue: 'place',
    'Bring and buy sale': undefined,
    'Dress rehearsal': undefined,
  };
  assert.deepEqual(Object.fromEntries(Object.keys(topics).map((label) => [label, topicOf(label)])), topics);
});

test('knows the marks for "the same" and for "nothing"', () => {
  assert.deepEqual(['"', "''", 'ditto', 'As above', 'Same day'].map(isDitto), [
    true,
    true,
    true,
    true,
    false,
  ]);
  assert.deepEqual(['', '–', 'n/a', 'None', '✓', 'No school'].map(isBlank), [
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
  assert.deepEqual(['Normal lessons', 'Classes as usual', 'No school this week'].map(isRoutine), [
    true,
    true,
    false,
  ]);
});

test('tells a list of things from the name of an event', () => {
  const cells = ['Hat, coat', 'An old shirt', 'Pond dipping', 'Science Fair'];
  assert.deepEqual(cells.map(readsAsThings), [true, true, false, false]);
  assert.deepEqual(cells.map(readsAsEvent), [false, false, true, true]);
});
