import { textBefore } from '../spans.ts';
import { attachWeekdays, type PlacedPoint } from './points.ts';
import type { DateMention, DatePoint } from './types.ts';

const RANGE_LINK =
  /^[\s.,]*(?:[-–—~]+|to|through(?:\sto)?|thru|until|till?|up\sto(?:\sand\sincluding)?)\s*$/i;
const LIST_LINK = /^\s*(?:,|,?\s*(?:and|&|\+|or)(?:\s(?:again\s)?on)?|\/)\s*$/i;

/** "Starts on 29 March and ends on 2 April", and a trip's "leave on the 22nd and return on the 26th". */
const RUNS_ON =
  /^,? and (?:will )?(?:(?:\w+ ){1,3}(?:through(?: to)?|until|till)|(?:runs?|continues?|lasts?|goes) to|(?:ends?|finish(?:es)?)(?: on)?) $/i;
const COMES_BACK =
  /^,? (?:and (?:will )?(?:returns?|(?:comes?|gets?|arrives?|are|be) (?:back|home))|returning)(?: on)? $/i;

/** A `lost` link is a range with nothing between its ends, as when OCR misses the dash. */
type Link = 'range' | 'list' | 'lost';

const isMonthAlone = (point: DatePoint): boolean =>
  point.day === undefined && point.month !== undefined && !point.relative;

/** "12 16 October" and "October 12 16", but not "12 October 16 children" or "October 12 3:30". */
function couldBeRange(a: PlacedPoint, b: PlacedPoint, text: string): boolean {
  if (a.day === undefined || b.day === undefined || (a.reversible ?? b.reversible)) return false;
  if (a.month === undefined)
    return (
      b.month !== undefined &&
      a.day < b.day &&
      !/^\p{L}+\.? \d/u.test(text.slice(b.start, b.end).replace(/^\w+day /, ''))
    );
  const endsInDay = /\d\w{0,2}$/.test(text.slice(a.start, a.end)) && a.year === undefined;
  return b.month === undefined
    ? endsInDay && a.day < b.day
    : (b.month - a.month + 12) % 12 <= Number(b.day < a.day) && a.day !== b.day;
}

function linkBetween(a: PlacedPoint, b: PlacedPoint, text: string): Link | null {
  const gap = text.slice(a.end, b.start);
  if ((a.day === undefined) !== (b.day === undefined) || isMonthAlone(a) !== isMonthAlone(b)) {
    return (a.relative ?? b.relative) && RANGE_LINK.test(gap) && !a.tentative && !b.tentative
      ? 'range'
      : null;
  }
  // "March 5 - 3 Little Pigs" goes backwards, so the 3 is no day.
  const goesBack = b.month === undefined && b.tentative && (b.day ?? 0) <= (a.day ?? 0);
  if (goesBack && /\s/.test(gap)) return null;
  if (RANGE_LINK.test(gap) || RUNS_ON.test(gap)) return 'range';
  if (gap === ' ' && couldBeRange(a, b, text)) return 'lost';
  if (COMES_BACK.test(gap) && /\b(?:leav|depart|sets? o|head|travel|go\b|are off)/i.test(textBefore(text, a)))
    return 'range';
  if (!LIST_LINK.test(gap)) return null;
  return /\bbetween\s$/i.test(textBefore(text, a)) ? 'range' : 'list';
}

/** "13 and 14 October" and "October 13, 20": a day takes its month from the date that it runs into or follows. */
function shareMonths(points: PlacedPoint[], text: string): DatePoint[] {
  return points.map(({ weekday, day, month, year, reversible, relative }, index) => {
    const hasMonth = (other: PlacedPoint): boolean => other.month !== undefined;
    const earlier = points.slice(0, index).findLast(hasMonth);
    const later = points.slice(index + 1).find(hasMonth);
    const laterEndsInMonth = later && /\d\D*\s[a-z]{3}/i.test(text.slice(later.start, later.end));
    const donor = laterEndsInMonth ? later : (earlier ?? later);
    if (month !== undefined || day === undefined || donor?.month === undefined || donor.day === undefined) {
      return { weekday, day, month, year, reversible, relative };
    }
    if (donor.reversible) {
      return donor === later ? { ...donor, weekday, month: day } : { ...donor, weekday, day };
    }
    const shift = donor === later ? -Number(day > donor.day) : Number(day < donor.day);
    return {
      weekday,
      day,
      month: ((donor.month + shift + 11) % 12) + 1,
      year: year ?? (shift === 0 ? donor.year : undefined),
    };
  });
}

/** Joins points into ranges and lists. A list of ranges gives one mention for each range. */
export function chainPoints(found: PlacedPoint[], text: string, trustAll: boolean): DateMention[] {
  const chains: { points: PlacedPoint[]; links: Link[] }[] = [];
  for (const point of attachWeekdays(found, text)) {
    const chain = chains.at(-1);
    const last = chain?.points.at(-1);
    const link = last && linkBetween(last, point, text);
    if (chain && link) {
      chain.points.push(point);
      chain.links.push(link);
    } else chains.push({ points: [point], links: [] });
  }
  return chains
    .filter(({ points }) => trustAll || points.some((point) => !point.tentative))
    .flatMap(({ points, links }) => {
      const filled = shareMonths(points, text);
      const mentions: DateMention[] = [];
      points.forEach(({ start, end }, index) => {
        const point = filled[index] ?? {};
        const open = mentions.at(-1);
        const closesRange = open?.form === 'range' && open.points.length === 1;
        const opensRange = !closesRange && (links[index] === 'range' || links[index] === 'lost');
        if (open && (closesRange || (open.form === 'days' && !opensRange))) {
          open.points.push(point);
          open.end = end;
        } else
          mentions.push({
            form: opensRange ? 'range' : 'days',
            points: [point],
            start,
            end,
            ...(links[index] === 'lost' && { lacksDash: true }),
          });
      });
      return mentions;
    });
}
