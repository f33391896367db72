import type { Box } from '../geometry.ts';
import type { Word } from '../text/types.ts';

/** Text that belongs together, in reading order. */
export interface Passage {
  /** The printed lines, top to bottom. */
  lines: Word[][];
  page: number;
  box: Box;
  /** The printed box that it is the first line of. */
  frame?: Box;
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

interface List {
  kind: 'list';
  /** Without their bullets. */
  items: Passage[];
  /** Each item's bullet, where it has one. */
  bullets: (string | undefined)[];
}

/** A page number, or a running header or footer that is also printed elsewhere. */
interface Margin {
  kind: 'margin';
  passage: Passage;
}

export interface Cell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  /** The room that the cell has; its passage's box is the room that its text takes. */
  frame: Box;
  /** Without lines when the cell is empty. */
  passage: Passage;
}

/** A line below a table, for the cells that carry its mark. */
export interface Footnote {
  mark: string;
  passage: Passage;
}

export interface Table {
  kind: 'table';
  rowCount: number;
  columnCount: number;
  /** Row by row; each place in the grid lies in exactly one cell. */
  cells: Cell[];
  footnotes?: Footnote[];
}

/** A notice is its blocks in reading order, joined across columns and pages. */
export type Block = Heading | Paragraph | List | Table | Margin;

/** A part of the page whose structure is settled: a ruled table, or a row of boxes. */
export interface LaidOut {
  blocks: Block[];
  box: Box;
}
