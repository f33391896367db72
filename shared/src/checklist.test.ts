import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linesOf, planChecklist } from './checklist.ts';

const item = (id, label, childId, position = 0) => ({ id, label, childId, position });
function plan(childIds, held, lines = linesOf(held)) {
  const { put, removedIds } = planChecklist({ id: 'e', childIds }, lines, held, () => 'new');
  return { put: put.map(({ id, label, childId }) => `${id} ${label} ${childId}`), removedIds };
}

test('an entry for two children has one item for each, without blanks or repeats', () => {
  const lines = ['hat', ' Hat ', ''].map((label) => ({ label, was: null }));
  assert.deepEqual(plan(['a', 'b'], [], lines).put, ['new hat a', 'new hat b']);
});

test('an unchanged list writes nothing', () => {
  const held = [
    item('1', 'hat', 'a'),
    item('2', 'hat', 'b'),
    item('3', 'coat', 'a', 1),
    item('4', 'coat', 'b', 1),
  ];
  assert.deepEqual(plan(['a', 'b'], held), { put: [], removedIds: [] });
});

test('rewording a line keeps its item, and so its tick', () => {
  const lines = [{ label: 'sun hat', was: 'hat' }];
  assert.deepEqual(plan(['a'], [item('1', 'hat', 'a')], lines), { put: ['1 sun hat a'], removedIds: [] });
});

test('reassigning keeps the items of the children who stay, and hands no tick to another child', () => {
  const held = [item('1', 'hat', 'a'), item('2', 'hat', 'b')];
  assert.deepEqual(plan(['a', 'c'], held), { put: ['new hat c'], removedIds: ['2'] });
});

test('a tick for everyone carries to a single child and back, but not to two bags', () => {
  assert.deepEqual(plan(['a'], [item('1', 'hat', null)]).put, ['1 hat a']);
  assert.deepEqual(plan([], [item('1', 'hat', 'a')]).put, ['1 hat null']);
  assert.deepEqual(plan(['a', 'b'], [item('1', 'hat', null)]).removedIds, ['1']);
});
