import type { Use } from '../columns/column.ts';
import type { Field } from '../fields.ts';

/** A field in the use that its column, or its place as a header, gives it. */
export interface Value {
  field: Field;
  use: Use;
  label?: Field;
}

/** What a table says of one event: its own cells, and the headers and captions that it inherits. */
export interface Entry {
  values: Value[];
  /** Nearest first. */
  context: Field[];
}

export const valuesFor = ({ values }: Entry, ...uses: Use[]): Value[] =>
  values.filter(({ use }) => uses.includes(use));
