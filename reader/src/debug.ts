import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SURE_CONFIDENCE } from '@newsletter/shared';
import { heightOf, widthOf, type Box } from './geometry.ts';
import { layOut } from './layout/index.ts';
import { passagesOf } from './layout/passage.ts';
import type { Block } from './layout/types.ts';
import type { ReadResult } from './readNotice.ts';
import { boxOfRuling } from './text/rulings.ts';
import type { PageText } from './text/types.ts';

const BLOCK_COLOURS = { heading: 'purple', paragraph: 'green', list: 'teal', table: 'blue', margin: 'grey' };

const escaped = (text: string): string =>
  text.replace(/[<&\p{Cc}]/gu, (character) => (character < ' ' ? '' : `&#${character.charCodeAt(0)};`));

const outline = (box: Box, colour: string): string =>
  `<path d="M${box.left} ${box.top}H${box.right}V${box.bottom}H${box.left}z" fill="none" stroke="${colour}" stroke-width="2"/>`;

function label(text: string, box: Box, colour: string, bold = false): string {
  const size = Math.min(heightOf(box), (1.6 * widthOf(box)) / text.length);
  const style = `font-family="sans-serif" font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${colour}"`;
  return `<text x="${box.left}" y="${box.bottom - 0.2 * heightOf(box)}" ${style}>${escaped(text)}</text>`;
}

const drawWords = ({ runs, rulings }: PageText): string[] => [
  ...rulings.map((ruling) => outline(boxOfRuling(ruling), 'red')),
  ...runs.map(({ box }) => outline(box, 'limegreen')),
  ...runs.flatMap(({ words }) =>
    words.map(({ text, box, score, bold }) => label(text, box, score < 0.8 ? 'darkorange' : 'navy', bold)),
  ),
];

function drawBlock(block: Block, page: number): string[] {
  const colour = BLOCK_COLOURS[block.kind];
  const boxes =
    block.kind === 'table'
      ? block.cells.flatMap(({ passage, frame }) => (passage.page === page ? [frame] : []))
      : passagesOf(block).flatMap((passage) => (passage.page === page ? [passage.box] : []));
  return boxes.map((box) => outline(box, colour));
}

const drawSections = ({ reading }: ReadResult, { number, width, height }: PageText): string[] =>
  reading.sections
    .filter(({ source }) => source.page === number)
    .flatMap(({ source: { region }, date, title, confidence }) => {
      const box = {
        left: region.left * width,
        top: region.top * height,
        right: region.right * width,
        bottom: region.bottom * height,
      };
      const colour = confidence < SURE_CONFIDENCE ? 'darkorange' : 'blue';
      return [
        outline(box, colour),
        label(`${date ?? 'no date'} ${title}`, { ...box, right: width, bottom: box.top + 20 }, colour, true),
      ];
    });

/** Writes each page as it was flattened, and with its words, its cells and its sections drawn over it. */
export async function drawStages(result: ReadResult, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const blocks = layOut(result.pages);
  for (const [index, page] of result.pages.entries()) {
    const picture = result.pictures[index]!;
    const fileFor = (stage: string): string => path.join(folder, `page-${page.number}-${stage}`);
    const drawOver = async (stage: string, veil: number, shapes: string[]): Promise<void> => {
      const svg = `<svg width="${page.width}" height="${page.height}">
        <rect width="100%" height="100%" fill="white" opacity="${veil}"/>${shapes.join('')}</svg>`;
      await sharp(picture)
        .composite([{ input: Buffer.from(svg) }])
        .toFile(fileFor(stage));
    };
    await writeFile(fileFor('1-flat.jpg'), picture);
    await writeFile(fileFor('2-words.json'), JSON.stringify(page));
    await drawOver('2-words.jpg', 0.8, drawWords(page));
    await drawOver(
      '3-cells.jpg',
      0.3,
      blocks.flatMap((block) => drawBlock(block, page.number)),
    );
    await drawOver('4-sections.jpg', 0.6, drawSections(result, page));
  }
}
