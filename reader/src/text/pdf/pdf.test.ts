import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdf, text } from '../../test/pdfs.ts';
import { draw, LETTER, pageOf, runTexts, writeLetter } from '../../test/pictures.ts';

const read = async (content, options = {}) => pageOf(await pdf([content], options));
const PROSE = Array.from({ length: 4 }, (_, row) =>
  text('We look forward to seeing you all', 50, 750 - 16 * row),
).join('');

test('runs end at column gaps and at rulings, and words know their weight', async () => {
  const page = await read(
    text('Date', 50, 700, 'Bold') +
      text('Book fair', 200, 700) +
      text('9', 50, 650) +
      text('May', 64, 650) +
      '60 640 m 60 670 l S',
  );
  assert.deepEqual(runTexts(page), ['Date', 'Book fair', '9', 'May']);
  assert.deepEqual(
    page.runs.map(({ words }) => words[0].bold),
    [true, false, false, false],
  );
});

test('shading gives rulings only where the colour changes, and an underline gives none', async () => {
  const page = await read(
    '0.8 g 50 500 100 40 re f 150 500 100 40 re f 0 g 50 698 27 0.6 re f ' + text('Hello', 50, 700),
  );
  assert.deepEqual(
    page.rulings.map(({ direction }) => direction),
    ['horizontal', 'horizontal', 'vertical', 'vertical'],
  );
});

test('a drawn bullet becomes a character, and shadowed lettering is read once', async () => {
  const page = await read('50 702 4 4 re f ' + text('Sun hat', 60, 700) + text('Sun hat', 60.4, 699.6));
  assert.deepEqual(runTexts(page), ['• Sun hat']);
});

test('a page saved sideways is turned upright', async () => {
  const page = await read(text(LETTER[0], 50, 700) + text(LETTER[1], 50, 680), { page: '/Rotate 90' });
  assert.deepEqual(runTexts(page), LETTER);
  assert.ok(page.height > page.width);
});

test('an empty page is named as having no text', async () => {
  assert.equal((await read('')).problem, 'no-text');
});

test('a scan is read from its picture, not from the invisible text over it', async () => {
  const content = 'q 600 0 0 400 0 400 cm /Picture Do Q 3 Tr ' + text('Sp0rts Dav is on Fridav 72', 50, 700);
  assert.deepEqual(runTexts(await read(content, { picture: draw(writeLetter) })), LETTER);
});

test('a pasted picture is read beside the typed text', async () => {
  const page = await read(PROSE + 'q 450 0 0 300 50 300 cm /Picture Do Q', { picture: draw(writeLetter) });
  assert.deepEqual(runTexts(page), [...Array(4).fill('We look forward to seeing you all'), ...LETTER]);
});

test('text in a font with a scrambled map is read from how it looks', async () => {
  const page = await read(PROSE + text(LETTER[0], 50, 600, 'Scrambled'));
  assert.equal(runTexts(page).at(-1), LETTER[0]);
});
