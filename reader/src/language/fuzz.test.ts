import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runInNewContext } from 'node:vm';
import { LIMITS } from '@newsletter/shared';
import fc from 'fast-check';
import { interpretPages } from '../interpretPages.ts';
import { typeset } from '../test/typeset.ts';
import {
  itemsAskedIn,
  parse,
  recognise,
  recogniseWhen,
  recogniseWho,
  splitByDate,
  titleOfSentence,
} from './index.ts';

const PIECES =
  `0 1 3 12 29 31 99 2027 1st 22nd Feb March May Sept. Mon Friday Tuesdays every next last week w/c tomorrow - – ~ / . , : ( ) & and to
  from until by the of am pm noon @ o'clock Year Grades K P1 KS2 ages months Reception bring wear please no moved due TBC $5 é 日`.split(
    /\s+/,
  );
const piece = fc
  .tuple(fc.constantFrom(...PIECES), fc.constantFrom('', ' ', ' '))
  .map((pair) => pair.join(''));
const wording = fc.array(piece, { maxLength: 25, size: 'max' }).map((pieces) => pieces.join(''));
const anyText = fc.oneof(wording, wording, fc.string({ unit: 'grapheme' }));
const SETTINGS = { seed: 20261005, numRuns: 500 };
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

it('finds only well-formed mentions, inside the text', () => {
  fc.assert(
    fc.property(anyText, (printed) => {
      for (const { text, dates, times, audiences } of [recognise(printed), recogniseWhen(printed)]) {
        for (const { start, end } of [...dates, ...times, ...audiences])
          assert.ok(start >= 0 && start < end && end <= text.length);
        for (const { time } of times) assert.match(time, TIME);
      }
      for (const band of recogniseWho(printed) ?? [])
        assert.match(band, /^(infant|kindergarten|grade-([1-9]|1[0-2]))$/);
    }),
    SETTINGS,
  );
});

it('parses any sentence into labels and titles that are not blank', () => {
  fc.assert(
    fc.property(anyText, (printed) => {
      const sentence = parse(printed);
      assert.ok(splitByDate(sentence).length > 0);
      assert.notEqual(titleOfSentence(sentence)?.text, '');
      assert.ok(itemsAskedIn(sentence).every((item) => item.trim() !== ''));
    }),
    SETTINGS,
  );
});

it('makes only real dates of any notice, with a doubt behind every low confidence', () => {
  const line = fc.tuple(fc.constantFrom('', '', '## ', '- '), wording).map((pair) => pair.join(''));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 6 }), (lines) => {
      const { sections } = interpretPages([typeset(lines.join('\n'))], {
        today: '2026-10-05',
        locale: 'en-GB',
      });
      assert.equal(new Set(sections.map(({ id }) => id)).size, sections.length);
      for (const { date, endDate, confidence, doubts } of sections) {
        if (date) assert.equal(new Date(date).toISOString().slice(0, 10), date);
        if (endDate) assert.ok(endDate > date);
        assert.equal(confidence < 0.7, doubts.length > 0);
        assert.ok(date !== null || confidence < 0.7);
      }
    }),
    { ...SETTINGS, numRuns: 200 },
  );
});

// Work that grows out of bounds would never finish these. A timer cannot stop a busy thread, so they run under vm's.
const RUNAWAY_MS = 120_000;

for (const repeated of [
  ...['1-', '1, ', '1st ', '3 May, ', '9:30-', 'Year 1 & ', '3s ', 'Mondays and ', '. ', '(', 'a', 'Aa '],
  ...[
    'is ',
    'very ',
    'which ',
    'and bring ',
    'Oak School ',
    'sixth,twenty ',
    'The fair is on 3 May. Bring a hat. ',
  ],
  ...['## Fair\nOn 3 May.\n', '3 May\nFair\n', '- Every Monday from 6 October to 20 July\n'],
]) {
  it(`gets through a page of nothing but ${JSON.stringify(repeated)}`, () => {
    const text = repeated.repeat(6000 / repeated.length);
    const readAll = () => {
      recogniseWho(text);
      recogniseWhen(text);
      return interpretPages([typeset(text)], { today: '2026-10-05', locale: 'en-GB' });
    };
    const { pages, sections } = runInNewContext('readAll()', { readAll }, { timeout: RUNAWAY_MS });
    assert.equal(pages.length, 1);
    assert.ok(sections.length <= LIMITS.entriesPerNotice);
  });
}
