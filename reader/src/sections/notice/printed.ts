import { isContactLine, isSalutation, readLabel, recognise, type Recognised } from '../../language/index.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import type { Block, Passage } from '../../layout/types.ts';

/** A heading, a paragraph, a list item or a cell, and where in the notice it stands. */
export interface Printed extends Recognised {
  passage: Passage;
  block: Block;
  /** A cell, or running text. */
  isBody: boolean;
  /** It comes before all of those: letterhead, title, dateline or greeting. */
  isOpening: boolean;
}

const MOST_OPENING_LINES = 12;
const FEWEST_BODY_WORDS = 13;

const isRunningText = (text: string): boolean =>
  text.split(' ').length >= FEWEST_BODY_WORDS &&
  /[a-z]{2}[.!?:](?: |$)/.test(text) &&
  !isContactLine(text) &&
  !/[|·•]/.test(text);

export function printedLines(blocks: Block[]): Printed[] {
  const lines = blocks.flatMap((block) =>
    passagesOf(block).map((passage) => {
      const read = recognise(textOf(passage));
      return { ...read, passage, block, isBody: block.kind === 'table' || isRunningText(read.text) };
    }),
  );
  const greeting = lines.findIndex(({ text }) => isSalutation(text));
  // After a greeting comes at most a subject line, or the rest of a memo's head.
  const isPastGreeting = (text: string, index: number): boolean =>
    greeting >= 0 &&
    index > greeting + 1 &&
    readLabel(text, false)?.introduces !== 'what' &&
    !/^\p{Lu}{2,}:/u.test(text);
  const bodyStart = lines.findIndex(
    ({ isBody, text }, index) => isBody || index === MOST_OPENING_LINES || isPastGreeting(text, index),
  );
  return lines.map((line, index) => ({ ...line, isOpening: bodyStart < 0 || index < bodyStart }));
}
