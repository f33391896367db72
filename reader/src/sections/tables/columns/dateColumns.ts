import {
  headsLeaving,
  namesAnOccasion,
  namesDeadline,
  namesFallback,
} from '../../../language/tables/index.ts';
import { shareOf } from '../../../layout/collections.ts';
import { grainOf } from '../dates.ts';
import { isBareNumber, isDate, namesADay } from '../fields.ts';
import { type Column, hasUse, holdsDays, isHeaded, isShared, mostly } from './column.ts';

const holdsNumbers = ({ use, body }: Column): boolean => use === 'date' && shareOf(body, isBareNumber) > 0.7;

const holdsFullDays = (column: Column): boolean =>
  holdsDays(column) && mostly(column, ({ point }) => point?.month !== undefined);

/** Bare numbers are days only if nothing else is, and nothing shows them to be sizes, scores or row numbers. */
export function withoutCounters(columns: Column[]): Column[] {
  const longest = Math.max(...columns.map(({ body }) => body.length));
  const hasOtherDays = columns.some(
    (column) => holdsDays(column) && !holdsNumbers(column) && column.body.length > longest / 3,
  );
  const hasOtherDateParts = columns.filter(({ use }) => use === 'date').length > 1;
  const isCounter = ({ topic, headers, body }: Column, index: number): boolean => {
    if (hasOtherDays || topic === 'date' || hasOtherDateParts) return hasOtherDays;
    const countsUp = body.length < 20 && body.every(({ text }, row) => Number(text) === row + 1);
    return countsUp || !headers.every(isDate) || hasUse(columns.slice(0, index), 'what');
  };
  return columns.map((column, index) =>
    holdsNumbers(column) && isCounter(column, index) ? { ...column, use: 'unused' } : column,
  );
}

/** A second column of days ends the first, if it says so or stands unlabelled beside it. */
export function withEndDates(columns: Column[]): Column[] {
  const isPair = columns.filter(holdsFullDays).length === 2 && hasUse(columns, 'what');
  return columns.map((column, index) => {
    const earlier = columns.slice(column.topic === 'end' ? 0 : index - 1, index);
    const isEnd =
      (column.topic === 'end' || (column.headers.length === 0 && isPair)) &&
      holdsDays(column) &&
      earlier.some(holdsDays);
    return isEnd ? { ...column, use: 'end-date' } : column;
  });
}

/** A column of days is about what its header names, unless one is plainly the row's date. */
export function withOtherDatesTold(columns: Column[]): Column[] {
  const days = columns.filter((column) => holdsDays(column) && isShared(column));
  const main = days.find(
    (column) =>
      column.headers.length === 0 ||
      column.topic === 'start' ||
      (column.topic === 'date' && !isHeaded(column, namesAnOccasion)),
  );
  return columns.map((column) => {
    const isRowsDate = days.length === 1 && (column.topic !== undefined || hasUse(columns, 'what', 'bring'));
    if (isRowsDate || !days.includes(column) || column === main || column.headers.length === 0) return column;
    if (!main) return { ...column, qualifiers: column.headers };
    const isEvent = isHeaded(column, namesAnOccasion) && !isHeaded(column, namesFallback);
    return { ...column, use: isEvent ? 'other-event' : 'note' };
  });
}

/** Beside the row's date, "PE days" are no part of it, home time is not its time, and "Aquarium (6/17)" is another event. */
export function withAsidesTold(columns: Column[]): Column[] {
  if (!columns.some(holdsFullDays)) return columns;
  return columns.map((column): Column => {
    const isWeekly = column.use === 'date' && mostly(column, (field) => grainOf(field) === 'weekday');
    const isEnd = column.use === 'time' && isHeaded(column, headsLeaving) && hasUse(columns, 'what');
    if (isShared(column) && (isEnd || (isWeekly && isHeaded(column, namesAnOccasion))))
      return { ...column, use: 'note' };
    const isDated =
      column.use === 'note' && !column.topic && mostly(column, (field) => namesADay(field) && !isDate(field));
    return isDated && column.headers.length > 0 && hasUse(columns, 'what')
      ? { ...column, use: 'other-event' }
      : column;
  });
}

/** A price beside a deadline is the thing to hand in. */
export function withSumsOwed(columns: Column[]): Column[] {
  const isDue = columns.some((column) => column.use === 'date' && isHeaded(column, namesDeadline));
  return columns.map((column) => (isDue && column.topic === 'cost' ? { ...column, use: 'bring' } : column));
}
