import type { Box } from '../geometry.ts';
import type { Word } from '../text/types.ts';

/** Text that belongs together, in reading order. */
export interface Passage {
  /** The printed lines, top to bottom. */
  lines: Word[][];
  page: number;
  box: Box;
}

export interface Heading {
  kind: 'heading';
  passage: Passage;
  /** 1 is the most prominent; a heading governs what follows it until one of the same or a lower number. */
  level: number;
}

export interface Paragraph {
  kind: 'paragraph';
  passage: Passage;
}

export interface List {
  kind: 'list';
  /** Without their bullets. */
  items: Passage[];
}

export interface Cell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  passage: Passage;
}

export interface Table {
  kind: 'table';
  rowCount: number;
  columnCount: number;
  cells: Cell[];
}

/** A notice is its blocks in reading order, joined across columns and pages. */
export type Block = Heading | Paragraph | List | Table;
