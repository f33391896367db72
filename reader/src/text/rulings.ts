import { heightOf, type Box } from '../geometry.ts';
import type { Ruling, Word } from './types.ts';

/** Pixels. */
const SAME_LINE = 4;
const DASH_GAP = 9;
const SHORTEST = 22;

export const boxOfRuling = ({ direction, at, from, to }: Ruling): Box =>
  direction === 'horizontal'
    ? { left: from, top: at, right: to, bottom: at }
    : { left: at, top: from, right: at, bottom: to };

/** Joins the dashes, cell sides and doubled strokes that make up one line. */
export function joinRulings(pieces: Ruling[]): Ruling[] {
  const tracks: Ruling[][] = [];
  const ordered = pieces.toSorted((a, b) => a.direction.localeCompare(b.direction) || a.at - b.at);
  for (const piece of ordered) {
    const first = tracks.at(-1)?.[0];
    if (first?.direction === piece.direction && piece.at - first.at <= SAME_LINE) tracks.at(-1)!.push(piece);
    else tracks.push([piece]);
  }
  return tracks
    .flatMap((track) => {
      const lines: Ruling[] = [];
      for (const piece of track.sort((a, b) => a.from - b.from)) {
        const line = lines.at(-1);
        if (line && piece.from - line.to <= DASH_GAP) line.to = Math.max(line.to, piece.to);
        else lines.push({ ...piece });
      }
      return lines;
    })
    .filter(({ from, to }) => to - from >= SHORTEST);
}

/** An underline or a highlight's edge hugs its words from end to end, where a table's line runs past them. */
function decoratesWords(ruling: Ruling, words: Word[]): boolean {
  const touching = words.filter(({ box }) => {
    const em = heightOf(box);
    const middle = (box.left + box.right) / 2;
    return (
      ruling.at > box.top + 0.3 * em &&
      ruling.at < box.bottom + 0.15 * em &&
      middle > ruling.from &&
      middle < ruling.to
    );
  });
  if (!touching.length) return false;
  const slack = 0.4 * heightOf(touching[0]!.box);
  const covered = touching.reduce((sum, { box }) => sum + box.right - box.left + slack, 0);
  return (
    covered > 0.85 * (ruling.to - ruling.from) &&
    touching.some(({ box }) => box.left < ruling.from + slack) &&
    touching.some(({ box }) => box.right > ruling.to - slack)
  );
}

export const withoutUnderlines = (rulings: Ruling[], words: Word[]): Ruling[] =>
  rulings.filter((ruling) => ruling.direction === 'vertical' || !decoratesWords(ruling, words));
