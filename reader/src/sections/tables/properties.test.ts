import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { range } from '../../layout/collections.ts';
import { layOut } from '../../layout/index.ts';
import { randomNotice, randomPage, seeded } from '../../test/randomPage.ts';
import type { PageText, Ruling, TextRun } from '../../text/types.ts';
import { tableStatements, untangleTables } from './index.ts';

/** Many times what any of these takes on a slow machine, so that only runaway work reaches it. */
const timeout = 180_000;

async function statementsIn(pages: PageText[]) {
  const tables = untangleTables(layOut(pages)).filter((block) => block.kind === 'table');
  const statements = tables.flatMap((table) => tableStatements(table, []));
  // The runner can only notice its timeout between tasks.
  await setImmediate();
  return statements;
}

function runAt(text: string, left: number, top: number): TextRun {
  const box = { left, top, right: left + 9 * text.length, bottom: top + 20 };
  return { words: [{ text, box, score: 1, bold: false }], box };
}

/** A page of equal cells, 100 by 30 pixels. */
function gridPage(
  rows: number,
  columns: number,
  textAt: (row: number, column: number) => string,
  isRuled: boolean,
): PageText {
  const runs = range(0, rows).flatMap((row) =>
    range(0, columns).flatMap((column) =>
      textAt(row, column) ? runAt(textAt(row, column), 100 * column + 8, 30 * row + 5) : [],
    ),
  );
  const rulings = [
    ...range(0, rows + 1).map((row): Ruling => ({
      direction: 'horizontal',
      at: 30 * row,
      from: 0,
      to: 100 * columns,
    })),
    ...range(0, columns + 1).map((column): Ruling => ({
      direction: 'vertical',
      at: 100 * column,
      from: 0,
      to: 30 * rows,
    })),
  ];
  return {
    number: 1,
    file: 1,
    width: 1e6,
    height: 1e6,
    runs,
    rulings: isRuled ? rulings : [],
    problem: null,
  };
}

const diary = (entry: number, part: number) => (part === 0 ? `${1 + (entry % 28)} May` : 'Fair');

test(
  'any table gives statements whose parts all say something, from a place on the page',
  { timeout },
  async () => {
    let count = 0;
    for (const seed of range(0, 100)) {
      for (const { parts } of await statementsIn(randomNotice(seed))) {
        assert.ok(parts.length > 0, `seed ${seed}`);
        for (const { text, passage } of parts) assert.ok(text && passage.lines.length > 0, `seed ${seed}`);
        count++;
      }
    }
    assert.ok(count > 0);
  },
);

test('a table far longer or wider than any notice loses no entry', { timeout }, async () => {
  for (const isRuled of [true, false]) {
    assert.equal((await statementsIn([gridPage(1000, 2, diary, isRuled)])).length, 1000);
    assert.equal(
      (await statementsIn([gridPage(2, 500, (row, column) => diary(column, row), isRuled)])).length,
      500,
    );
  }
});

test('graph paper, and sheets of marks or figures, give nothing', { timeout }, async () => {
  for (const text of ['', '"', '✓', '95%']) {
    const page = gridPage(40, 40, (row, column) => (row + column < 2 ? '-' : text), true);
    const statements = await statementsIn([page]);
    assert.deepEqual(
      statements.filter(({ parts }) => parts.some(({ role }) => role === 'when')),
      [],
    );
  }
});

test('random pages far denser than any notice are read to the end', { timeout }, async () => {
  const pages = range(0, 4).map((seed) => randomPage(seeded(seed), seed + 1, 200));
  for (const { parts } of await statementsIn(pages)) assert.ok(parts.length > 0);
});
