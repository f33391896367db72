/** Whole notices, read on Monday 5 October 2026. Each is text to typeset, or a page. */
import { interpretPages } from '../interpretPages.ts';
import { typeset } from './typeset.ts';

export const read = (notice, locale = 'en-GB') =>
  interpretPages([typeof notice === 'string' ? typeset(notice) : notice], { today: '2026-10-05', locale });

export const datesOf = (notice, locale) =>
  read(notice, locale).sections.map(({ date, endDate }) => (endDate ? `${date}..${endDate}` : date));

export const summaryOf = (notice, locale) =>
  read(notice, locale).sections.map(({ date, time, title, items, targets }) =>
    [date, time, title, ...items, ...targets].filter(Boolean).join(' | '),
  );
