import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from '../../layout/collections.ts';
import { layOut } from '../../layout/index.ts';
import { randomNotice } from '../../test/randomPage.ts';
import { tableStatements, untangleTables } from './index.ts';

test(
  'any table gives statements whose parts all say something, from a place on the page',
  { timeout: 120_000 },
  () => {
    let count = 0;
    for (const seed of range(0, 100)) {
      const tables = untangleTables(layOut(randomNotice(seed))).filter((block) => block.kind === 'table');
      for (const { parts } of tables.flatMap((table) => tableStatements(table, []))) {
        assert.ok(parts.length > 0, `seed ${seed}`);
        for (const { text, passage } of parts) assert.ok(text && passage.lines.length > 0, `seed ${seed}`);
        count++;
      }
    }
    assert.ok(count > 0);
  },
);
