import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomNotice } from '../test/randomPage.ts';
import { range } from './collections.ts';
import { layOut } from './index.ts';
import { passagesOf, wordsOf } from './passage.ts';

const SEEDS = range(0, 100);

test('every word but a bullet is in exactly one block', () => {
  for (const seed of SEEDS) {
    const pages = randomNotice(seed);
    const placed = layOut(pages).flatMap(passagesOf).flatMap(wordsOf);
    const distinct = new Set(placed);
    const lost = pages
      .flatMap(({ runs }) => runs.flatMap(({ words }) => words))
      .filter((word) => !distinct.has(word));
    assert.equal(distinct.size, placed.length, `seed ${seed}`);
    assert.deepEqual(
      lost.filter(({ text }) => text !== '•' && text !== '–'),
      [],
      `seed ${seed}`,
    );
  }
});

test('every place in a table is in exactly one cell', () => {
  const tables = SEEDS.flatMap((seed) => layOut(randomNotice(seed))).filter(
    (block) => block.kind === 'table',
  );
  assert.ok(tables.length > 0);
  for (const { rowCount, columnCount, cells } of tables) {
    const places = cells.flatMap(({ row, column, rowSpan, columnSpan }) =>
      range(row, row + rowSpan).flatMap((y) =>
        range(column, column + columnSpan).map((x) => y * columnCount + x),
      ),
    );
    assert.deepEqual(
      places.sort((a, b) => a - b),
      range(0, rowCount * columnCount),
    );
  }
});
