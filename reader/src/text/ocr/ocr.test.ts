import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { draw, LETTER, pageOf, pagesOf, runTexts, writeLetter } from '../../test/pictures.ts';
import { spell } from './spell.ts';

const ROWS = [
  ['Day', 'What is happening'],
  ['4', 'Visit to the library'],
  ['9', 'Swimming lesson'],
  ['17', 'Class photographs'],
];

function writeTable(pen) {
  for (let row = 0; row <= ROWS.length; row++) pen.fillRect(150, 150 + 70 * row, 600, 2);
  for (const x of [150, 300, 750]) pen.fillRect(x, 150, 2, 282);
  ROWS.forEach((cells, row) =>
    cells.forEach((cell, column) => pen.fillText(cell, 175 + 150 * column, 195 + 70 * row)),
  );
}

for (const degrees of [90, 180, 263]) {
  test(`reads a page turned by ${degrees} degrees`, async () => {
    const turned = await sharp(draw(writeLetter)).rotate(degrees, { background: '#654' }).jpeg().toBuffer();
    assert.deepEqual(runTexts(await pageOf(turned)), LETTER);
  });
}

test('reads light print on a dark ground, and either on a transparent one', async () => {
  for (const [ground, ink] of [
    ['#123', 'white'],
    ['transparent', 'white'],
    ['transparent', 'black'],
  ])
    assert.deepEqual(runTexts(await pageOf(draw(writeLetter, { ground, ink }))), LETTER);
});

test('a tilted and sheared table comes out level and plumb, with its lone digits', async () => {
  const photo = draw((pen) => {
    pen.setTransform(1, 0.08, 0.05, 1, -10, -40);
    writeTable(pen);
  });
  const [{ text: page, picture }] = await pagesOf(photo, { withPictures: true });
  assert.deepEqual(runTexts(page).sort(), ROWS.flat().sort());
  const count = (wanted) => page.rulings.filter(({ direction }) => direction === wanted).length;
  assert.deepEqual([count('horizontal'), count('vertical')], [5, 3]);
  const boxOf = (text) => page.runs[runTexts(page).indexOf(text)].box;
  assert.ok(Math.abs(boxOf('9').bottom - boxOf('Swimming lesson').bottom) < 8);
  assert.ok(Math.abs(boxOf('What is happening').left - boxOf('Class photographs').left) < 8);
  const { width, height } = await sharp(picture).metadata();
  assert.deepEqual([width, height], [page.width, page.height]);
});

test('names a page that is blank, blurred or in another script', async () => {
  const russian = draw((pen) => {
    for (let row = 0; row < 4; row++)
      pen.fillText('Ждём ваших детей для подвижных игр в будущий четверг', 60, 120 + 44 * row);
  });
  assert.equal((await pageOf(draw(() => {}))).problem, 'no-text');
  assert.equal((await pageOf(await sharp(draw(writeLetter)).blur(4).toBuffer())).problem, 'blurred');
  assert.equal((await pageOf(russian)).problem, 'not-english');
});

const spelled = (text, { sign = 0, unreadInk = false } = {}) =>
  spell(
    [...text].map((letter) => ({
      text: letter,
      score: 0.99,
      x: 0,
      space: 0,
      sign: { text: '$', score: sign },
    })),
    unreadInk,
  );

test('tells lookalike characters apart by their neighbours', () => {
  const read = ['8:OOam', '2o27', '0ctober', 'AlI', 'sCHooL', 'S1', '10am', 'lost', 'PJs', 'lf'];
  const meant = ['8:00am', '2027', 'October', 'All', 'SCHOOL', 'S1', '10am', 'lost', 'PJs', 'If'];
  assert.deepEqual(
    read.map((text) => spelled(text).text),
    meant,
  );
});

test('an amount whose sign is a guess never scores well', () => {
  assert.deepEqual(spelled('S45', { sign: 0.1 }), { text: '$45', score: 0.5 });
  assert.deepEqual(spelled('2.50', { unreadInk: true }), { text: '£2.50', score: 0.5 });
  assert.deepEqual(spelled('585', { sign: 0.2 }), { text: '585', score: 0.5 });
  assert.deepEqual(spelled('2.50'), { text: '2.50', score: 0.99 });
});
