import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { draw, LETTER, pageOf, pagesOf, runTexts, writeLetter } from '../../test/pictures.ts';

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

test('puts back pound and euro signs, with a low score', async () => {
  const lines = ['The coach costs £14 for each child.', 'Please send €25 to room E12 today.'];
  const page = await pageOf(
    draw((pen) => lines.forEach((line, row) => pen.fillText(line, 80, 120 + 44 * row))),
  );
  assert.deepEqual(runTexts(page), lines);
  const euros = page.runs[1].words[2];
  assert.deepEqual([euros.text, euros.score], ['€25', 0.5]);
});

test('finds ditto marks and ticks in cells, even beside a dark edge', async () => {
  const page = await pageOf(
    draw((pen) => {
      pen.fillRect(40, 0, 4, 600);
      for (let row = 0; row <= 3; row++) pen.fillRect(150, 150 + 70 * row, 600, 2);
      for (const x of [150, 400, 600, 750]) pen.fillRect(x, 150, 2, 212);
      ['Swimming lesson', 'Library visit', 'Class photographs'].forEach((text, row) =>
        pen.fillText(text, 165, 195 + 70 * row),
      );
      pen.fillText('Monday', 420, 195);
      pen.fillText('"', 460, 265);
      pen.lineWidth = 3;
      pen.stroke(new Path2D('M665 326 l6 9 l12 -19'));
    }),
  );
  assert.deepEqual(
    runTexts(page).filter((text) => text.length === 1),
    ['"', '✓'],
  );
});

test('reads light numbers on dark badges', async () => {
  const page = await pageOf(
    draw((pen) => {
      ['7', '9', '23'].forEach((day, row) => {
        pen.fillStyle = '#245';
        pen.fill(new Path2D(`M80 ${120 + 130 * row} a45 45 0 1 0 0 -1`));
        pen.fillText(LETTER[1], 200, 130 + 130 * row);
        pen.fillStyle = 'white';
        pen.fillText(day, 125 - 7 * day.length, 130 + 130 * row);
      });
    }),
  );
  assert.deepEqual(
    runTexts(page).filter((text) => /\d/.test(text)),
    ['7', '9', '23'],
  );
});

test('a column line is not carried through the print of a merged row', async () => {
  const title = 'Week beginning 18th January';
  const page = await pageOf(
    draw((pen) => {
      const stem = 170 + pen.measureText('Week beginning 18t').width + 2;
      for (let row = 0; row <= 5; row++) pen.fillRect(150, 150 + 44 * row, 600, 2);
      for (const x of [150, 750]) pen.fillRect(x, 150, 2, 222);
      for (const y of [150, 282]) pen.fillRect(stem, y, 2, 90);
      pen.fillText(title, 170, 270);
      for (const y of [182, 226, 314, 358])
        ['Monday', 'Sports Day'].forEach((text, column) => pen.fillText(text, 170 + 300 * column, y));
    }),
  );
  assert.ok(runTexts(page).includes(title), runTexts(page).join('|'));
});
