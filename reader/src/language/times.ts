import { CARDINAL_WORD, numberOf } from './numbers.ts';
import { BLANK, findAll, pattern, type Recogniser, type Span } from './spans.ts';

export interface ClockTime {
  /** HH:mm. For a span of time, its start. */
  time: string;
  /** The same hour in the other half of the day, where neither the print nor a school's habits settle it. */
  otherwise?: string;
  /** One of the two is much the likelier at a school. */
  isLikely?: boolean;
}

export type TimeMention = ClockTime & Span;

type Half = 'am' | 'pm';

const HALF = String.raw`(?:[ap]\.?\s?m(?![a-z])\.?|(?<=:\d\d|[-–]\d\d?)[ap]\b|noon|midday|in\sthe\s(?:morning|afternoon|evening)|at\snight)`;
const CLOCK = String.raw`(?:[01]?\d|2[0-3])(?:(?:\s?:\s?|[.h])[0-5]\d|[0-5]\d(?=\s?(?:[ap]\.?m|h(?:ou)?rs)))?(?![\d%]|[.:/]\d|,\d{3})`;
const LINK = String.raw`\s*(?:[-–—~]|to|until|till?|and(?<=between\s.{1,14}))\s*`;
const CALLS_FOR_TIME = /(?:\b(?:at|from|by|until|till|around|between|before|time:?)|@)\s*$/i;
const ENDS_PHRASE = /^(?!\s*[a-z-])|^\s+(?:on|in|at|and|for|to|with|so|sharp|until|if|or|please)\b/i;
/** "From 12 to 16 October", whose second half has been read already. */
const RUNS_INTO_DATE = new RegExp(String.raw`^\s*(?:[-–—~&]|to|and|until|till|through)\s*${BLANK}`, 'i');
const EVENING = /\b(?:evening|night|tonight|dinner|supper|disco|dance|concert|meeting|bingo|movie|agm)\b/i;
const MORNING =
  /\b(?:morning|breakfast|dawn|sunrise|before[-\s]school|drop[-\s]?off|depart\w*|leaves?|donuts|muffins)\b/i;

const halfOf = (text?: string): Half | undefined =>
  text ? (/^a[.\sm]|^a$|morning/i.test(text) ? 'am' : 'pm') : undefined;
const format = (minutes: number): string =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

function minutesOf(clock: string, half?: Half): number {
  const [, hour = '', minute = '0'] =
    /^(\d\d??)\D*(\d\d)?$/.exec(clock.length === 2 ? `${clock}:00` : clock) ?? [];
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

/** With no am or pm, an hour is taken to fall in a school's day, unless the words around it say otherwise. */
function timeOf(clock: string, half: Half | undefined, context: string): ClockTime {
  const hour = Math.floor(minutesOf(clock) / 60);
  if (half ?? (clock.startsWith('0') || hour >= 12)) return { time: format(minutesOf(clock, half)) };
  const [am, pm] = [format(minutesOf(clock, 'am')), format(minutesOf(clock, 'pm'))];
  if (hour < 6 || hour > 8) return { time: hour < 6 ? pm : am };
  if (hour === 8) return { time: /evening|night/i.test(context) && !MORNING.test(context) ? pm : am };
  const isEarly = hour === 7 && minutesOf(clock) % 60 > 0;
  const [time, otherwise] = isEarly ? [am, pm] : [pm, am];
  return settledBy(context, { time, otherwise, isLikely: isEarly || hour === 6 });
}

/** Settles morning or evening, if the words say which. */
export function settledBy(words: string, open: ClockTime): ClockTime {
  const [am, pm] = [open.time, open.otherwise].sort();
  const [isMorning, isEvening] = [MORNING.test(words), EVENING.test(words)];
  return am && pm && isMorning !== isEvening ? { time: isMorning ? am : pm } : open;
}

/** "9:30", "9.30am", "1.30-3pm", "at 8", "PM 2:00", "10 o'clock". */
const digits: Recogniser<ClockTime> = {
  pattern: pattern`
    (?:\b(?<lead>[AP]M)\s(?=\d\d?:))?(?<![\d$£€#/]|\d[.:,]|[$£€]\s|[a-z]-)(?<from>${CLOCK})(?<mark>\s?(?:o'?clock|h(?:ou)?rs(?<=\d{4}\s?\w+)))?\s?(?<half>${HALF})?
    (?:${LINK}(?:(?<to>${CLOCK})\s?(?<toHalf>${HALF}|o'?clock)?|(?<toNoon>noon|midday)))?(?:\s?~)?`,
  read: ({ lead, from = '', mark, half = lead, to, toNoon, toHalf = toNoon }, { before, after }) => {
    const hasMinutes = (clock = ''): boolean => /[:h]|\.\d[05]$/.test(clock);
    const opensDays = /(?:from|between) $/i.test(before) && RUNS_INTO_DATE.test(after);
    const isCalledFor =
      CALLS_FOR_TIME.test(before) && !opensDays && ENDS_PHRASE.test(after) && minutesOf(from) < 13 * 60;
    const isAmount = from.includes('.') && /^\s*(?:each|per|dollars|pounds|euros?|km|kg|m\b)/i.test(after);
    if (!(half ?? mark ?? toHalf) && (isAmount || !(hasMinutes(from) || hasMinutes(to) || isCalledFor)))
      return null;
    const endHalf = /clock/i.test(toHalf ?? '') ? undefined : halfOf(toHalf);
    if (half ?? !endHalf) return timeOf(from, halfOf(half), `${before} ${after}`);
    const crossesNoon = minutesOf(from, endHalf) > minutesOf(to ?? '12', endHalf);
    return timeOf(from, crossesNoon ? 'am' : endHalf, '');
  },
};

/** "@ 930". */
const runTogether: Recogniser<ClockTime> = {
  pattern: pattern`(?<=(?:@|\bat)\s?)(?<clock>(?:[01]?\d)[0-5][05])\b(?!\s?[ap]\.?m)`,
  read: ({ clock = '' }, { before, after }) =>
    ENDS_PHRASE.test(after) ? timeOf(clock, undefined, `${before} ${after}`) : null,
};

/** "noon", "half past nine", "ten o'clock". */
const words: Recogniser<ClockTime> = {
  pattern: pattern`
    \b(?:(?<part>half(?:\spast)?|(?:a\s)?quarter\s(?:past|to))\s(?<hour>${CARDINAL_WORD}|(?<=(?:past|to)\s)\d\d?)|(?<whole>${CARDINAL_WORD})(?=\s(?:o'?clock|${HALF})))
    \b(?:\so'?clock)?(?:\s?(?<half>${HALF}))?`,
  read: ({ part = '', whole = '', hour = whole, half }, { before, after }) => {
    const minutes = numberOf(hour) * 60 + (/half/i.test(part) ? 30 : /to$/i.test(part) ? -15 : part ? 15 : 0);
    return timeOf(format(minutes).replace(/^0/, ''), halfOf(half), `${before} ${after}`);
  },
};

const noon: Recogniser<ClockTime> = {
  pattern: pattern`\b(?:noon|midday)\b(?!\s(?:meal|supervis|assistant))(?:${LINK}${CLOCK}\s?${HALF}?)?`,
  read: () => ({ time: '12:00' }),
};

/** What closes at midnight is due on the day named, and not on the next. */
const midnight: Recogniser<ClockTime> = {
  pattern: pattern`\b(?:12\s)?midnight\b(?!\s(?:feast|mass))`,
  read: () => ({ time: '23:59' }),
};

const noonAlone = { ...noon, pattern: pattern`(?<!\d\s?|[-–~]\s?|to\s)${noon.pattern.source}` };

export const findTimes = (text: string): TimeMention[] =>
  findAll(text, [words, runTogether, noonAlone, digits, noon, midnight]);
