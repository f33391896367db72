import { headsDiary } from '../../language/index.ts';
import { headsAMemo, isAmount, isPrice } from '../../language/tables/index.ts';
import { shareOf } from '../../layout/collections.ts';
import { type Column, hasUse } from './columns/column.ts';
import { grainOf } from './dates.ts';
import { type Field, filledIn, isDate, type Matrix, namesADay, transpose, wordCount } from './fields.ts';
import type { Panel } from './panels/upright.ts';

const LONGEST_EVENT = 20;
const LONGEST_CELL = 30;
const HEADS_ANY_LIST: Field['topic'][] = [undefined, 'what', 'remark'];

/** Notes and announcements that are set in a row of the table, but are not part of it. */
export function isProseRow(row: Field[]): boolean {
  const isProse = (field: Field): boolean => {
    const { text } = field;
    const spansTable = row.filter((other) => other === field).length > Math.max(1, 0.6 * row.length);
    const isSentence = wordCount(text) > 12 && (text.endsWith('.') || field.said.dates.length > 0);
    return spansTable && (isSentence || wordCount(text) > LONGEST_CELL);
  };
  return !row.some(isDate) && filledIn(row).some(isProse);
}

/** A diary under its own heading has nothing to do with the list beside it, however well their lines agree. */
export function isDiaryBesideList(matrix: Matrix): boolean {
  const isEntry = (field: Field): boolean => namesADay(field) && /\p{L}{3}/u.test(field.said.rest);
  const columns = transpose(matrix).map(filledIn);
  return matrix.some((row) => {
    const index = row.findIndex(({ text }) => headsDiary(text));
    const column = columns[index];
    if (!column) return false;
    const entries = column.slice(column.indexOf(row[index]!) + 1).slice(0, 2);
    const others = columns.filter((other) => other !== column);
    return (
      entries.filter(isEntry).length === 2 &&
      filledIn(row).length > 1 &&
      row.every((field, at) => at === index || HEADS_ANY_LIST.includes(field.topic)) &&
      others.every((other) => shareOf(other, ({ content }) => content === 'text') > 0.7)
    );
  });
}

/** Unlabelled columns are cards only when a day heads each. Under months, or above their dates, they are prose. */
function areColumnsOfProse({ head, body, isTurned }: Panel): boolean {
  const isDay = (field: Field): boolean => isDate(field) && grainOf(field) !== 'month';
  return isTurned && head.length === 0 && shareOf(body, (column) => column.slice(0, 2).some(isDay)) < 0.5;
}

/** Attendance, scores or prices: beside its first column, the table holds amounts. One column of prices may be sums owed. */
export const isOfFigures = ({ body }: Panel): boolean =>
  shareOf(
    filledIn(body.flatMap((row) => row.slice(1))),
    ({ text }) => isAmount(text) || (body[0]!.length > 2 && isPrice(text)),
  ) > 0.8;

/** A form tells of one event; where several of its values have dated sentences, its labels are only headings. */
const isNewsUnderLabels = ({ body, isTurned }: Panel): boolean =>
  isTurned &&
  body.length === 1 &&
  filledIn(body.flat()).filter((field) => namesADay(field) && wordCount(field.said.rest) > 3).length > 1;

/** One date beside some text may be a letterhead's, unless it comes first and gives no year. */
function listsDates({ body }: Panel, columns: Column[]): boolean {
  const qualifiers = columns.flatMap((column) => column.qualifiers);
  const dates = filledIn([...qualifiers, ...body.flat()]).filter(isDate);
  const isOneLine = body.length === 1 && dates[0] === body[0]![0] && !/\d{4}/.test(dates[0]!.text);
  const saysMore = qualifiers.length > 0 || columns.some(({ use }) => use !== 'date' && use !== 'unused');
  return columns.filter(({ topic }) => topic).length > 1 || (saysMore && (dates.length > 1 || isOneLine));
}

/** Several dated lines, or a paragraph: the contents of a box on the page, and not one value of a record. */
const isPassage = ({ said, text }: Field): boolean => said.dates.length > 2 || wordCount(text) > LONGEST_CELL;

/** With no column of dates: classes and what each needs, or events whose own words give their days. */
function listsUndated({ head, body }: Panel, columns: Column[]): boolean {
  if (hasUse(columns, 'who') && hasUse(columns, 'time', 'bring')) return true;
  if (!hasUse(columns, 'what') || body.flat().some(isPassage)) return false;
  const isDatedEvent = (field: Field): boolean => namesADay(field) && wordCount(field.text) < LONGEST_EVENT;
  const isDated = (row: Field[]): boolean =>
    head.length > 0 ? row.some(isDatedEvent) : row[0]!.said.dates[0]?.start === 0;
  return (
    hasUse(columns, 'time') || (head.length > 0 && hasUse(columns, 'bring')) || shareOf(body, isDated) > 0.6
  );
}

/** Whether a panel tells of events, and does not merely arrange the page. */
export function isSchedule(panel: Panel, columns: Column[]): boolean {
  const isMemo = panel.head.flat().some(({ text }) => headsAMemo(text));
  if (isMemo || areColumnsOfProse(panel) || isNewsUnderLabels(panel)) return false;
  const hasDates = hasUse(columns, 'date') || columns.some(({ qualifiers }) => qualifiers.some(isDate));
  if (hasDates) return listsDates(panel, columns);
  return (panel.body.length > 1 || hasUse(columns, 'time')) && listsUndated(panel, columns);
}
