import { enclose, heightOf, type Box } from '../../geometry.ts';
import { coverageOf } from '../../pages/coverage.ts';
import { STRIP, type Edge, type EdgePoint } from '../../pages/edges.ts';
import { grown, transposed, type Point } from '../../pages/points.ts';
import { mean, median, quantile } from '../../pages/statistics.ts';
import type { FlatView } from '../../pages/straighten/index.ts';
import type { Ruling } from '../types.ts';

interface Stroke extends Ruling {
  contrast: number;
}

/** Pixels. */
const SAME_LINE = 7;
const WIDEST_BREAK = 3 * STRIP;
const RIM = 22;
const MARGIN = 50;
const MOST_CREASES = 4;
/** The most that a crease darkens the paper by. */
const FOLD_CONTRAST = 0.15;

const lengthOf = ({ from, to }: Ruling): number => to - from;

const pointOn = ({ direction }: Ruling, along: number, across: number): Point =>
  direction === 'horizontal' ? { x: along, y: across } : { x: across, y: along };

/** Keeps an edge that is straight and, unlike the flank of a letter or the foot of a word, mostly clear of text. */
function toStroke({ direction, points }: Edge, inText: (point: Point) => boolean): Stroke[] {
  const clear = points.filter((point) => !inText(point));
  const strength = (part: EdgePoint[]): number => median(part.map(({ contrast }) => Math.abs(contrast)));
  if (clear.length < Math.max(4, (direction === 'horizontal' ? 0.6 : 0.35) * points.length)) return [];
  // Letters that happen to line up are linked only by the noise between them.
  if (strength(clear) < 0.5 * strength(points.filter(inText))) return [];
  // A ruling that ends above a letter's stem is followed on into it.
  const isFirm = (_: Point, index: number): boolean =>
    !inText(points[index]!) && [points[index - 1], points[index + 1]].some((next) => next && !inText(next));
  const firm = points.slice(points.findIndex(isFirm), points.findLastIndex(isFirm) + 1);
  if (!firm.length) return [];
  const level = direction === 'horizontal' ? firm : firm.map(transposed);
  const [from, to] = [level[0]!.x - STRIP / 2, level.at(-1)!.x + STRIP / 2];
  const across = level.map(({ y }) => y);
  if (quantile(across, 0.9) - quantile(across, 0.1) > 2.5 + 0.02 * (to - from)) return [];
  return [{ direction, at: mean(across), from, to, contrast: strength(clear) }];
}

/** Joins a line's two sides, and the pieces that crossings and glare break it into. */
function joinStrokes(strokes: Stroke[]): Stroke[] {
  const lines: Stroke[] = [];
  for (const stroke of strokes.toSorted((a, b) => a.from - b.from)) {
    const line = lines.find(
      ({ direction, at, to }) =>
        direction === stroke.direction &&
        Math.abs(at - stroke.at) <= SAME_LINE &&
        stroke.from - to <= WIDEST_BREAK,
    );
    if (!line) {
      lines.push({ ...stroke });
      continue;
    }
    const share = lengthOf(stroke) / (lengthOf(stroke) + lengthOf(line));
    line.at += (stroke.at - line.at) * share;
    line.contrast += (stroke.contrast - line.contrast) * share;
    line.to = Math.max(line.to, stroke.to);
  }
  return lines;
}

function isSheetEdge(stroke: Stroke, view: FlatView): boolean {
  const outside = [0.2, 0.5, 0.8].filter((share) =>
    [-RIM, RIM].some(
      (offset) =>
        view.ground(pointOn(stroke, stroke.from + share * lengthOf(stroke), stroke.at + offset)) !== 'paper',
    ),
  );
  return outside.length > 1;
}

const inLine = (a: Stroke, b: Stroke): boolean =>
  a.direction === b.direction && Math.abs(a.at - b.at) <= 1.5 * SAME_LINE;

/** Print keeps inside the margins, but a crease runs off the sheet. Every faint piece in line with it is more of it. */
function withoutFolds(strokes: Stroke[], text: Box, view: FlatView): Stroke[] {
  const faint = strokes.filter(({ contrast }) => contrast < FOLD_CONTRAST);
  const runsOffSheet = (stroke: Stroke): boolean =>
    [stroke.from - RIM, stroke.to + RIM].some(
      (along) => view.ground(pointOn(stroke, along, stroke.at)) === 'surroundings',
    );
  // Where the sheet's edge does not show: a few faint lines that reach far past the text on both sides.
  const overlong = faint.filter((stroke) => {
    const [from, to] = stroke.direction === 'horizontal' ? [text.left, text.right] : [text.top, text.bottom];
    const pieces = faint.filter((piece) => inLine(piece, stroke));
    return stroke.from < from - MARGIN && stroke.to > from && pieces.some((piece) => piece.to > to + MARGIN);
  });
  const creases = [...faint.filter(runsOffSheet), ...(overlong.length <= MOST_CREASES ? overlong : [])];
  return strokes.filter(
    (stroke) => !faint.includes(stroke) || !creases.some((crease) => inLine(crease, stroke)),
  );
}

/** The printed lines and edges of shading among a flat page's edges. */
export function edgesToRulings(edges: Edge[], text: Box[], em: number, view: FlatView): Ruling[] {
  const inText = {
    horizontal: coverageOf(
      // In a tight row, the ruling runs through the room that a word's box keeps for descenders.
      text.map((box) => ({ ...grown(box, STRIP, 0), bottom: box.bottom - 0.1 * heightOf(box) })),
      view,
    ),
    vertical: coverageOf(
      text.map((box) => grown(box, 2, STRIP / 2)),
      view,
    ),
  };
  const strokes = joinStrokes(edges.flatMap((edge) => toStroke(edge, inText[edge.direction])));
  const onSheet = strokes.filter((stroke) => !isSheetEdge(stroke, view));
  return withoutFolds(onSheet, enclose(text), view)
    .filter((stroke) => lengthOf(stroke) > (stroke.contrast < 0.04 ? 4 : 2) * em)
    .map(({ direction, at, from, to }) => ({ direction, at, from, to }));
}
