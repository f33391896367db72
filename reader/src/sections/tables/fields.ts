import { type Box, enclose, heightOf, widthOf } from '../../geometry.ts';
import { type DatePoint, recognise, type Recognised, recogniseWhen } from '../../language/index.ts';
import {
  givesAnOrder,
  isBlank,
  isCross,
  isDitto,
  isTick,
  saysNothingMore,
  standsForADate,
  type TableDoubt,
  type Topic,
  topicOf,
} from '../../language/tables/index.ts';
import { groupBy, range, splitBefore, unique } from '../../layout/collections.ts';
import {
  boxAround,
  endsEarly,
  isBold,
  linesOf,
  lineText,
  runOf,
  startsInLowerCase,
} from '../../layout/lines.ts';
import { passageOf, runsOf, textOf, wordsOf } from '../../layout/passage.ts';
import type { Cell, Passage, Table } from '../../layout/types.ts';
import type { TextRun } from '../../text/types.ts';

/** What a cell holds, judged by its own text. */
export type Content = 'nothing' | 'ditto' | 'tick' | 'cross' | 'date' | 'time' | 'who' | 'text';

/** A cell, read. */
export interface Field {
  /** With a line break wherever the writer made one. */
  text: string;
  passage: Passage;
  frame: Box;
  /** The dates, times and audiences in it. */
  said: Recognised;
  content: Content;
  /** What it would say of other cells, if it is a header. */
  topic?: Topic;
  /** Its first date, or part of one. */
  point?: DatePoint;
  isMergedDown?: boolean;
  /** Why it may not belong where it stands. */
  doubt?: TableDoubt;
}

/** Rows of fields; a merged cell is the same field in each place that it covers. */
export type Matrix = Field[][];

const FAINT = 0.3;

export const wordCount = (text: string): number => text.split(/\s+/).filter(Boolean).length;
export const isFilled = ({ content }: Field): boolean => content !== 'nothing';
/** Nothing at all was read there, not even a dash. */
export const isEmpty = ({ passage }: Field): boolean => passage.lines.length === 0;
/** It came from a picture, and not from a text layer. */
export const isScanned = ({ passage }: Field): boolean => wordsOf(passage).some(({ score }) => score < 1);
export const isDate = ({ content }: Field): boolean => content === 'date';
export const isLabel = (field: Field): boolean => field.topic !== undefined && !isDate(field);
export const isBareNumber = ({ text }: Field): boolean => /^\d{1,2}(?:\s?[-–,&]\s?\d{1,2})*$/.test(text);
export const filledIn = (fields: readonly Field[]): Field[] => unique(fields).filter(isFilled);
/** Leaves out blanks and ditto marks, which say nothing of their own. */
export const valuesIn = (fields: readonly Field[]): Field[] =>
  filledIn(fields).filter(({ content }) => content !== 'ditto');

/** A row's only text. */
export function loneFieldIn(row: readonly Field[]): Field | undefined {
  const fields = filledIn(row);
  return fields.length === 1 ? fields[0] : undefined;
}

export const transpose = (matrix: Matrix): Matrix =>
  (matrix[0] ?? []).map((_, column) => matrix.map((row) => row[column]!));

const hasDay = ({ dates }: Recognised): boolean =>
  dates.some(({ form, points }) => form !== 'week' && points[0]?.day !== undefined);

/** Holds a day as well as other words, or nothing but a day. */
export const namesADay = ({ said }: Field): boolean => hasDay(said);

function contentOf(text: string, said: Recognised): Pick<Field, 'content' | 'point'> {
  if (isDitto(text)) return { content: 'ditto' };
  if (isTick(text)) return { content: 'tick' };
  if (isCross(text)) return { content: 'cross' };
  if (isBlank(text)) return { content: 'nothing' };
  const outsideBrackets = text.includes('(') ? recognise(text.replace(/\(.*\)/s, ' ')) : said;
  if (said.audiences.length === 0 && (text.length <= 2 || saysNothingMore(outsideBrackets.rest))) {
    const {
      dates: [date],
      times,
    } = recogniseWhen(text);
    if (date) return { content: 'date', point: date.points[0] };
    if (times.length > 0) return { content: 'time' };
  }
  if (standsForADate(text)) return { content: 'date' };
  const isWho =
    said.audiences.length > 0 && said.times.length === 0 && !hasDay(said) && wordCount(said.rest) <= 2;
  return { content: isWho ? 'who' : 'text' };
}

/** Whether the writer broke the line here; otherwise it ran out of room. */
export function breaksBetween(line: TextRun, next: TextRun, frame: Box): boolean {
  const changesWeight =
    isBold(line.words) && !next.words[0]!.bold && !(startsInLowerCase(next) && line.words.length === 1);
  const padding = (startsInLowerCase(next) ? 2 : 0.5) * heightOf(line.box);
  const isCapitalised = (run: TextRun): boolean => !startsInLowerCase(run);
  const startsSentence =
    (isCapitalised(next) || isCapitalised(runOf(line.words.slice(-1)))) && givesAnOrder(lineText(next.words));
  return changesWeight || startsSentence || endsEarly(line, next, widthOf(frame) - padding);
}

export function fieldOf(passage: Passage, frame: Box, text = writtenText(passage, frame)): Field {
  const said = recognise(text);
  const { content, point } = contentOf(text, said);
  const isFaintMonth = point?.month !== undefined && wordsOf(passage).every(({ score }) => score < FAINT);
  return {
    text,
    passage,
    frame,
    said,
    content,
    point,
    topic: topicOf(text),
    ...(isFaintMonth && { doubt: 'month' }),
  };
}

function writtenText(passage: Passage, frame: Box): string {
  return splitBefore(runsOf(passage), (next, line) => breaksBetween(line, next, frame))
    .map((lines) => textOf(passageOf(lines, passage.page)))
    .join('\n');
}

/** A field made of some of another's lines. */
export const partOf = ({ passage, frame, doubt }: Field, lines: TextRun[]): Field => ({
  ...fieldOf(lines.length > 0 ? passageOf(lines, passage.page) : { ...passage, lines: [] }, frame),
  ...(doubt && { doubt }),
});

export const blankAt = (field: Field): Field => partOf(field, []);

export const linesIn = (field: Field): Field[] => runsOf(field.passage).map((line) => partOf(field, [line]));

export function mergeFields(fields: Field[]): Field {
  const printed = unique(fields).filter((field) => !isEmpty(field));
  if (printed.length < 2) return printed[0] ?? fields[0]!;
  const pages = groupBy(printed, ({ passage }) => passage.page);
  const lines = pages.flatMap((onPage) => linesOf(onPage.flatMap(({ passage }) => runsOf(passage))));
  const { page } = pages[0]![0]!.passage;
  const box = boxAround(pages[0]!.map(({ passage }) => passage));
  return fieldOf({ ...passageOf(lines, page), box }, enclose(printed.map(({ frame }) => frame)));
}

/** A table is read twice: to see whether it is one, and then under its headings. */
const matrices = new WeakMap<Cell[], Matrix>();

export function tableToMatrix({ rowCount, cells }: Table): Matrix {
  const known = matrices.get(cells);
  if (known) return known;
  const matrix: Matrix = range(0, rowCount).map(() => []);
  for (const { row, column, rowSpan, columnSpan, passage, frame } of cells) {
    const field = { ...fieldOf(passage, frame), isMergedDown: rowSpan > 1 };
    for (const y of range(row, row + rowSpan)) {
      for (const x of range(column, column + columnSpan)) matrix[y]![x] = field;
    }
  }
  matrices.set(cells, matrix);
  return matrix;
}
