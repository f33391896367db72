import { type Column, couldName, hasUse, isOpen, isShared } from './column.ts';

/** Like columns under names of their own, such as classes or subjects, are a lane each. */
export function withLanesTold(columns: Column[], isTurned: boolean): Column[] {
  const open = columns.filter(isOpen);
  const haveOnlyDates =
    columns[0]?.use !== 'open' && columns.every(({ use }) => ['open', 'date', 'unused'].includes(use));
  const areAlike = open.every((column) => column.headers.length > 0 && !column.topic && couldName(column));
  const isNamed = hasUse(columns.filter(isShared), 'what');
  const areLanes = open.length > 1 && areAlike && !isNamed && (isTurned || haveOnlyDates);
  return columns.map((column): Column => {
    if (areLanes && isOpen(column)) return { ...column, use: 'what', qualifiers: column.headers };
    return column.use === 'open' && !isShared(column)
      ? { ...column, use: isNamed ? 'note' : 'what' }
      : column;
  });
}

/** A label that comes again after each lane, as "Bring" after each class, belongs to the lane before it. */
export function withRepeatedLabelsInLanes(columns: Column[]): Column[] {
  const labelOf = ({ headers }: Column): string | undefined => headers[0]?.text;
  return columns.map((column, index) => {
    const lane = columns.slice(0, index).findLast((other) => !isShared(other));
    const repeats =
      columns.filter((other) => isShared(other) && labelOf(other) === labelOf(column)).length > 1;
    if (!lane || !repeats || !isShared(column) || !labelOf(column)) return column;
    return { ...column, qualifiers: lane.qualifiers, use: column.use === 'open' ? 'note' : column.use };
  });
}
