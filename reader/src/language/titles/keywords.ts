import { words } from '../grammar/vocabulary.ts';
import { recognise } from '../recognise.ts';
import { remembered } from '../remembered.ts';

const COMMONPLACE =
  words(`the a an and of to for in on at our your their with from by is are be will we you it this that all each no not
  school day week class year annual due please what bring wear need child children student pupil parent family event occasion big`);

/** The words that tell one event from another, reduced so that "photos" meets "photographs" and "swim" meets "swimming". */
export const keywordsOf = remembered((text: string): ReadonlySet<string> => {
  const found =
    recognise(text)
      .rest.toLowerCase()
      .replace(/'s?\b|\bthis term\b/g, '')
      .match(/\p{L}{2,}|\d+/gu) ?? [];
  const singular = found.map((word) => word.replace(/ies$/, 'y').replace(/(?<=[a-z]{2}[^s])s$/, ''));
  return new Set(
    singular
      .filter((word) => !COMMONPLACE.has(word))
      .map((word) => word.replace(/(?<=\w{3})(?:(\w)\1?(?:ing|ed)|e)$/, '$1').slice(0, 5)),
  );
});
