/** What the reader says to a parent when it is unsure of a table's structure. */
export const TABLE_DOUBTS = {
  neighbour: 'Part of this was taken from the row above, so it may not apply.',
  split: 'This may be part of the entry before it.',
  range: 'These may be two days, or the first and last of several.',
  ticks: 'A tick in this row may have been missed, so check who this is for.',
  header: 'The class or day that this comes under could not be read.',
  ruling: 'Some lines of the table did not show, so this may belong to another row.',
  month: 'The heading of this month could not be read.',
};

export type TableDoubt = keyof typeof TABLE_DOUBTS;
