import { capitalise, labelsRemark, qualifiesThings, spansTime, textAt } from '../../language/index.ts';
import type { Said } from './said.ts';

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\d]{3,}/gu) ?? [];

function saysMore({ part, read }: Said, title: string): boolean {
  if (part.role === 'bring') return qualifiesThings(read.text);
  const known = new Set(wordsIn(title));
  const hasMoreTimes = read.times.length > 1 || read.times.some((time) => spansTime(textAt(read.text, time)));
  return (
    hasMoreTimes ||
    (part.role === 'note' && /\d/.test(read.rest)) ||
    wordsIn(read.rest).some((word) => !known.has(word))
  );
}

/** What is worth reading beyond the fields: every sentence that is more than a title, a date or a list of things. */
export const detailsOf = (said: Said[], title: string): string[] =>
  said
    .filter((each) => saysMore(each, title))
    .map(({ part, read, isFirst }) =>
      isFirst && part.role !== 'what' && !labelsRemark(part.label)
        ? `${part.label?.replace(/:$/, '')}: ${read.text}`
        : capitalise(read.text),
    );
