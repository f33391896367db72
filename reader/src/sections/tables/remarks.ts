import {
  givesEnd,
  givesNewDate,
  isExact,
  parse,
  splitSentences,
  standingOf,
  titleOfSentence,
} from '../../language/index.ts';
import { dayMovedTo } from '../../language/tables/index.ts';
import type { Part, Role, Statement } from '../statement.ts';

function isOtherNews(text: string, role: Role): boolean {
  if (!/\d/.test(text)) return false;
  const read = parse(text);
  const { dates, isDeadline, former } = standingOf(read);
  if (!dates.some(isExact)) return false;
  const redatesRow =
    former !== undefined || givesNewDate(text) || givesEnd(text) || dayMovedTo(text) !== undefined;
  const namesEvent =
    role === 'note' && !redatesRow && dates[0]?.start !== 0 && titleOfSentence(read)?.kind === 'name';
  return isDeadline || namesEvent;
}

/** A dated row's remark such as "Slips due 26 February" or "Rehearsal on 3 March" is an entry of its own. */
export function withDatedRemarksApart(row: Statement): Statement[] {
  if (!row.parts.some(({ role }) => role === 'when')) return [row];
  const newsIn = ({ role, text }: Part): string[] =>
    role === 'when' || role === 'who'
      ? []
      : splitSentences(text)
          .slice(Number(role === 'what'))
          .filter((sentence) => isOtherNews(sentence, role));
  const who = row.parts.filter(({ role }) => role === 'who');
  const prose = { topic: row.parts.find(({ role }) => role === 'what')?.text };
  const told = row.parts.map((part) => ({ part, news: newsIn(part) }));
  const others = told.flatMap(({ part, news }) =>
    news.map((text): Statement => ({
      ...row,
      parts: [{ ...part, role: 'what', text }, ...who],
      prose,
    })),
  );
  const parts = told.map(({ part, news }) => ({
    ...part,
    text: news.reduce((left, sentence) => left.replace(sentence, ''), part.text),
  }));
  return [{ ...row, parts }, ...others];
}
