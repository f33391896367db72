import type { Passage } from '../layout/types.ts';

/**
 * What a piece of text is for. `when` may hold any part of a date or time (a weekday, a bare day number,
 * a month, a week); `what` may also hold dates, times, audiences and things to bring, as prose does.
 */
export type Role = 'when' | 'what' | 'who' | 'bring' | 'note';

export interface Part {
  role: Role;
  text: string;
  /** Where the text was printed; its words carry the OCR scores. */
  passage: Passage;
  /** The header or label that gave it its role, such as "Please wear" or "Due by". */
  label?: string;
  /** It was not printed there, but supplied from the row above on thin evidence. */
  guessed?: boolean;
}

/** All that a table row, a cell or a stretch of prose says about one thing. */
export interface Statement {
  parts: Part[];
  /** The headers, captions and headings above it, nearest first, which fill in what its own parts leave open. */
  inherited: Passage[];
  /** Reasons, for a parent, why its table may have been read wrongly. */
  doubts?: string[];
  /** Set for prose, where the `what` is a sentence to find a title in, and not a title already. */
  prose?: {
    /** The heading, or the opening words of its paragraph, that it is the main news of. */
    topic?: string;
    /** The sentences that lead up to its date, nearest first. */
    before?: string[];
    /** The statement that it goes on from, and whose children it is about. */
    follows?: Statement;
    /** The week that its paragraph is about, as printed. */
    week?: string;
  };
}
