/** Chooses between two readings of the same print. */
import { sum } from '../../pages/statistics.ts';
import { GUESSED, guessed, meanScore, textOf, type Character } from './recognise.ts';
import { isWord, wordPartsOf, type Spelling } from './spellings.ts';

/** In ems. */
const DIGIT_WIDTH = 0.55;
/** The quick reading needs to be better by this ratio, unless it spells more. */
const CLEAR_LEAD = 1.08;
const FOR_SPELLING = 1.25;

export const isDigit = ({ text }: Character): boolean => /\d/.test(text);

/** A reading that leaves out its hard letters must not win by that. */
export const merit = (characters: Character[]): number =>
  meanScore(characters) ** 2 * characters.length ** 0.7;

function weigh(words: Spelling[]) {
  const characters = words.flatMap((word) => word.characters);
  return {
    characters,
    merit: merit(characters),
    partings: textOf(characters).match(/\d[:.](?=\d)/g)?.length ?? 0,
    spelt: sum(words.flatMap(wordPartsOf).map((part) => (isWord(part) ? part.length : 0))),
  };
}

/** Digits that the readings disagree on are never sure. */
export function reconcile(quickWords: Spelling[], fineWords: Spelling[], emWidth: number): Character[] {
  const [quick, fine] = [weigh(quickWords), weigh(fineWords)];
  // The colon of a time is often dropped with a high score, and hardly ever made up.
  const lead =
    quick.partings - fine.partings ||
    quick.merit * FOR_SPELLING ** Math.sign(quick.spelt - fine.spelt) - CLEAR_LEAD * fine.merit;
  const [{ characters: chosen }, { characters: other }] = lead > 0 ? [quick, fine] : [fine, quick];
  const near = (a: Character, b: Character, digits: number): boolean =>
    Math.abs(a.x - b.x) < digits * DIGIT_WIDTH * emWidth;
  const disputed = other.filter(
    (rival) =>
      isDigit(rival) &&
      rival.score > GUESSED &&
      !chosen.some(
        (own) => near(own, rival, 0.9) && own.text.replace(/[Il]/, '1').replace(/o/i, '0') === rival.text,
      ),
  );
  return chosen.map((own) =>
    isDigit(own) && disputed.some((rival) => near(own, rival, 1.5)) ? guessed(own) : own,
  );
}
