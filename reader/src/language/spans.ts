/** A stretch of text, by character offsets, the end excluded. */
export interface Span {
  start: number;
  end: number;
}

export type Groups = Partial<Record<string, string>>;

/** A pattern and the meaning of a match, or null where the match turns out to mean nothing. */
export interface Recogniser<Meaning> {
  pattern: RegExp;
  read: (groups: Groups, around: { before: string; after: string }) => Meaning | null;
}

const CONTEXT_LENGTH = 40;
/**
 * Stands in for text that is already understood. It is neither a word nor a space, so no pattern crosses it,
 * and it is Latin-1, which patterns search fastest.
 */
export const BLANK = '¤';

/** A case-blind pattern, written over several lines; white space in it means nothing. */
export const pattern = (source: TemplateStringsArray, ...parts: string[]): RegExp =>
  new RegExp(String.raw(source, ...parts).replace(/\s+/g, ''), 'gi');

/** One case-blind pattern that matches where any of them does. */
export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

export const textAt = (text: string, span: Span): string => text.slice(span.start, span.end);
export const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
export const textAfter = (text: string, { end }: Span): string => text.slice(end, end + CONTEXT_LENGTH);
export const byPosition = (a: Span, b: Span): number => a.start - b.start;

export function blankOut(text: string, spans: readonly Span[], blank = BLANK): string {
  let [blanked, done] = ['', 0];
  for (const { start, end } of spans.toSorted(byPosition)) {
    if (end <= done) continue;
    blanked += text.slice(done, start) + blank.repeat(end - Math.max(start, done));
    done = end;
  }
  return blanked + text.slice(done);
}

/** Runs the recognisers in order, each on the text that the earlier ones left. */
export function findAll<Meaning>(
  text: string,
  recognisers: readonly Recogniser<Meaning>[],
): (Meaning & Span)[] {
  const found: (Meaning & Span)[] = [];
  let left = text;
  for (const recogniser of recognisers) {
    // Unlike `search`, `matchAll` copies its pattern, which for a long one costs more than the search does.
    if (left.search(recogniser.pattern) < 0) continue;
    const matches = [...left.matchAll(recogniser.pattern)].flatMap((match) => {
      const span = { start: match.index, end: match.index + match[0].trimEnd().length };
      const around = { before: textBefore(text, span), after: textAfter(text, span) };
      const meaning = recogniser.read(match.groups ?? {}, around);
      return meaning ? [{ ...meaning, ...span }] : [];
    });
    if (matches.length > 0) left = blankOut(left, matches);
    found.push(...matches);
  }
  return found.sort(byPosition);
}
