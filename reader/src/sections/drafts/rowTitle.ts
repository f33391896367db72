import {
  columnNamesEvent,
  eventInLabel,
  isName,
  isWholeName,
  joinTitles,
  keywordsOf,
  labelOf,
  namesOnlyClosure,
  titleOfCell,
  titleOfDeadline,
  type Title,
} from '../../language/index.ts';
import type { Said } from './said.ts';

const SHORT_CELL_WORDS = 3;

const isShort = ({ text }: Title): boolean => text.split(' ').length <= SHORT_CELL_WORDS;

/** "Soccer: Lincoln", unless the two say the same or are too long together. */
function under(caption: Title | undefined, cell: Title): Title {
  const words = keywordsOf(cell.text);
  const repeats = !caption || [...keywordsOf(caption.text)].some((word) => words.has(word));
  return (!repeats && joinTitles(caption, { ...cell, isProper: true })) || cell;
}

/** A row is named by its event cell. Where that says little, or there is none, the caption and the other cells help. */
export function titleOfRow(said: Said[], above: Title | undefined, owed: string[]): Title | undefined {
  const whats = said.filter(({ part }) => part.role === 'what');
  const titles = whats.map(({ read }) => titleOfCell(read)).filter((title) => title !== null);
  const labelled = said
    .map(({ part }) => (part.role === 'when' ? eventInLabel(part.label ?? '') : undefined))
    .find(Boolean);
  const caption = labelled ?? above;
  const notes = said.filter(
    ({ part, read }) => part.role === 'note' && isName(read) && read.times.length === 0,
  );
  // A column whose header means nothing to us, such as "Recipe", is likelier to name the event than "Place" is.
  const unknown = notes.filter(({ part }) => labelOf(part.label ?? '') === undefined);
  const [own, second] = titles;
  if (own) {
    const label = whats[0]?.part.label;
    if (namesOnlyClosure(own.text)) return (second && joinTitles(own, second)) ?? own;
    if (!isShort(own) || !label || columnNamesEvent(label)) return own;
    return under(caption, own);
  }
  if (owed.length > 0 && unknown.every(({ part }) => !columnNamesEvent(part.label ?? '')) && !labelled)
    return under(above && isWholeName(above) ? above : undefined, titleOfDeadline(owed));
  const [cell] = [...unknown, ...notes].flatMap(({ read }) => titleOfCell(read) ?? []);
  if (cell)
    return unknown.length > 0 || !caption ? under(caption, cell) : (joinTitles(caption, cell) ?? caption);
  return caption;
}
