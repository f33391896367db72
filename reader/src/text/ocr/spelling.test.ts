import assert from 'node:assert/strict';
import { test } from 'node:test';
import { textOf } from './recognise.ts';
import { reconcile } from './reconcile.ts';
import { spell } from './spell.ts';

const EM = 40;

/** Set from the right, so that readings which differ at the start still line up. */
const charactersOf = (text, score = 0.95) =>
  [...text].map((letter, index) => ({ text: letter, score, x: 0.55 * EM * (index - text.length), space: 0 }));

function reconciled([quick, quickScore], [fine, fineScore]) {
  const wordsOf = (text, score) => [{ characters: charactersOf(text, score) }];
  const characters = reconcile(wordsOf(quick, quickScore), wordsOf(fine, fineScore), EM);
  return [textOf(characters), spell(characters).score];
}

test('tells lookalike characters apart by their neighbours', () => {
  const read = [
    '8:OOam',
    '2o27',
    '0ctober',
    'AII',
    'sCHooL',
    'S1',
    '10am',
    'lost',
    'PJs',
    'lf',
    'Ist',
    'VII',
  ];
  const meant = [
    '8:00am',
    '2027',
    'October',
    'All',
    'SCHOOL',
    'S1',
    '10am',
    'lost',
    'PJs',
    'If',
    '1st',
    'VII',
  ];
  assert.deepEqual(
    read.map((text) => spell(charactersOf(text)).text),
    meant,
  );
});

test('a number is sure only when both readings agree on it', () => {
  assert.deepEqual(reconciled(['18', 0.9], ['18', 0.99]), ['18', 0.99]);
  assert.deepEqual(reconciled(['18', 0.9], ['13', 0.99]), ['13', 0.5]);
  assert.deepEqual(reconciled(['23', 0.6], ['3', 0.99]), ['3', 0.5]);
  assert.deepEqual(reconciled(['1O', 0.8], ['10', 0.99]), ['10', 0.99]);
});

test('the reading that keeps a colon, or spells a word, wins over a higher score', () => {
  assert.equal(reconciled(['1:15', 0.75], ['115', 0.99])[0], '1:15');
  assert.equal(reconciled(['apples', 0.88], ['opples', 0.92])[0], 'apples');
});
