import { heightOf, type Box } from '../../geometry.ts';
import { coverageOf } from '../../pages/coverage.ts';
import { traceEdges } from '../../pages/edges.ts';
import { areaOf, commonPart, grown, middleOf } from '../../pages/points.ts';
import { scaleToArea, toGrey, type Raster } from '../../pages/raster.ts';
import { clamp, median, quantile } from '../../pages/statistics.ts';
import { straighten, unchanged, type FlatView } from '../../pages/straighten/index.ts';
import { stretchesOf } from '../../pages/textLine.ts';
import { warped } from '../../pages/warp.ts';
import { withoutUnderlines } from '../rulings.ts';
import type { SheetText } from '../sheetText.ts';
import type { Ruling, Word } from '../types.ts';
import { breakAtPrint, splitAtRulings } from './crossings.ts';
import { detectLines } from './detect.ts';
import { edgesToRulings } from './edgesToRulings.ts';
import { problemWith } from './legibility.ts';
import { findBlots } from './looseInk.ts';
import { isMisreadMark, marksAmong } from './marks.ts';
import { readBlots } from './readBlots.ts';
import { readLines } from './readLine.ts';
import { survey } from './survey.ts';
import { styleWords } from './typeStyles.ts';

type Findings = Pick<SheetText, 'words' | 'rulings' | 'problem'>;

/** The detector is shown the page at a scale that makes its smaller print this many pixels high. */
const DETECTED_EM = 14;
const DETECTOR_PIXELS = { least: 250_000, most: 2_500_000 };
/** Ten points on a rendered page. */
const SMALL_PRINT = 24;
/** A line that reads worse than this is a drawing or a smudge. */
const LEAST_SCORE = 0.55;

/** A strip's margins can catch part of a word that another strip holds whole. */
function withoutScraps(words: Word[]): Word[] {
  const kept: Word[] = [];
  for (const word of words.toSorted((a, b) => b.text.length - a.text.length || b.score - a.score))
    if (!kept.some(({ box }) => areaOf(commonPart(box, word.box)) > 0.6 * areaOf(word.box))) kept.push(word);
  return kept;
}

async function readFlat(photo: Raster, view: FlatView, smallEm: number, known: Box[]): Promise<Findings> {
  const source = { photo, toPhoto: view.toPhoto };
  const flat = warped(photo, view, view.toPhoto);
  const { least, most } = DETECTOR_PIXELS;
  const { lines } = await detectLines(
    flat,
    clamp(DETECTED_EM / smallEm, scaleToArea(flat, least), scaleToArea(flat, most)),
  );
  const edges = [...traceEdges(flat, 'horizontal'), ...traceEdges(flat, 'vertical')];
  const rulingsAround = (text: Box[], em: number): Ruling[] =>
    breakAtPrint(edgesToRulings(edges, text, em, view), lines, flat);
  const firstRulings = rulingsAround(lines.flatMap(stretchesOf), smallEm);
  const isKnown = coverageOf(
    known.map((box) => grown(box, heightOf(box) / 3, 0)),
    view,
  );
  const pieces = lines
    .flatMap((line) => splitAtRulings(line, firstRulings))
    .filter((line) => !stretchesOf(line).map(middleOf).every(isKnown));
  const read = await readLines(source, pieces);

  const legible = read.filter(({ score, words }) => score >= LEAST_SCORE && !isMisreadMark(words));
  const boxes = styleWords(legible.map(({ words }) => words)).map(({ box }) => box);
  const em = median(boxes.map(heightOf)) || smallEm;
  const blots = (await findBlots(flat, [...boxes, ...known], firstRulings, em)).filter(
    ({ box }) => view.ground({ x: box.left, y: box.top }) === 'paper',
  );
  const inLines = coverageOf(
    legible.flatMap(({ line }) => stretchesOf(line)),
    view,
  );
  const skipped = await readBlots(
    source,
    blots.filter(({ box }) => !inLines(middleOf(box))),
    em,
  );
  const words = withoutScraps(styleWords([...legible, ...skipped].map((line) => line.words)));
  return {
    words: [...words, ...marksAmong(blots, words, firstRulings, em)].filter(
      ({ box }) => !isKnown(middleOf(box)),
    ),
    rulings: withoutUnderlines(rulingsAround([...words.map(({ box }) => box), ...known], em), words),
    problem: problemWith(read),
  };
}

/** Reads a photo or a scan: a first look to lay it flat, then a close one for its words and rulings. */
export async function readPicture(picture: Raster, inColour: () => Promise<Raster>): Promise<SheetText> {
  const photo = await toGrey(picture);
  const { lines, angle } = await survey(photo);
  const { width, height } = photo;
  if (!lines.length) return { width, height, words: [], rulings: [], problem: 'no-text', draw: inColour };
  const view = await straighten(photo, lines, angle);
  const smallEm =
    quantile(
      lines.map(({ em }) => em),
      0.25,
    ) * view.scale;
  return {
    width: view.width,
    height: view.height,
    ...(await readFlat(photo, view, smallEm, [])),
    draw: async () => warped(await inColour(), view, view.toPhoto),
  };
}

/** Reads what a rendered page shows beyond the words that are already known. */
export async function readRemainder(page: Raster, known: Box[]): Promise<Findings> {
  return readFlat(await toGrey(page), unchanged(page), SMALL_PRINT, known);
}
