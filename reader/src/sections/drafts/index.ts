import {
  classesIn,
  isDaily,
  isPaperwork,
  itemsAskedIn,
  itemsIfBareList,
  itemsListedIn,
  itemsReferredTo,
  labelOf,
  namesDeadline,
  parse,
  REASONS,
  splitSentences,
  standingOf,
  startTimesIn,
  tellsOfStart,
  textAt,
  UNTITLED_ENTRY,
  withoutSum,
  type TimeMention,
} from '../../language/index.ts';
import { doubtBetween, doubtsAboutPrint, doubtsAboutTime, isFaint, printScore } from '../doubts.ts';
import type { Notice } from '../notice.ts';
import type { Part, Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';
import { targetsOf } from './audience.ts';
import { datingOf } from './dates.ts';
import type { Draft, Said } from './draft.ts';
import { titleFor } from './title.ts';

function sentencesOf(part: Part): Said[] {
  const isBareHour =
    part.role === 'when' && /^\d\d?(?:[.:]?\d\d)?$/.test(part.text) && /time|start/i.test(part.label ?? '');
  const texts =
    part.role === 'when' || part.role === 'who'
      ? [isBareHour ? `at ${part.text}` : part.text]
      : splitSentences(part.text);
  return texts.map((text) => ({ part, read: parse(text) }));
}

function itemsIn({ part, read }: Said, statement: Statement, notice: Notice): string[] {
  if (part.role === 'bring') return itemsListedIn(read.text);
  if (part.role === 'who' || (part.label && labelOf(part.label) === 'leave')) return [];
  const [, label = '', list = ''] = /(?:^|[(.] ?)([\w ']{3,25}): (.+)/.exec(read.text) ?? [];
  if (labelOf(label) === 'bring') return itemsListedIn(list);
  const [, bracketed] = (!statement.prose && /\(([^)]+)/.exec(read.text)) || [];
  if (bracketed && notice.hasItemsInBrackets) return itemsListedIn(bracketed);
  const asked = itemsAskedIn(read);
  const isRemark =
    !statement.prose &&
    (part.role === 'note'
      ? /^(?:notes?|remarks?|comments?|reminders?|details?|other|info\w*)?$/i.test(part.label ?? '')
      : part.role === 'what' && !part.text.startsWith(read.text.slice(0, 8)));
  if (asked.length > 0) return asked;
  return bracketed ? itemsIfBareList(parse(bracketed)) : isRemark ? itemsIfBareList(read) : [];
}

/** When to be there: a time given as such, then one beside the event's name, then the first start time in its other sentences. */
function timeOf(said: Said[], isDeadline: boolean): Pick<Draft, 'time' | 'doubts'> {
  const timesOf = ({ part, read }: Said): TimeMention[] => {
    const starts = startTimesIn(read);
    if (part.role === 'when')
      return /\b(?:end|finish|return|back|pick|collect|until)/i.test(part.label ?? '') ? [] : read.times;
    return part.role === 'what' ? (starts.length > 0 ? starts : read.times) : isDeadline ? [] : starts;
  };
  const ranked = ['when', 'what', 'note', 'bring', 'who'].flatMap((role) =>
    said.filter(({ part }) => part.role === role),
  );
  const timed = ranked.filter((each) => timesOf(each).length > 0);
  const source = timed.find(({ part, read }) => part.role !== 'note' || tellsOfStart(read.text)) ?? timed[0];
  const [found] = source ? timesOf(source) : [];
  if (!source || !found) return { time: null, doubts: [] };
  const printed = textAt(source.read.text, found);
  return {
    time: found.time,
    doubts: [
      ...doubtsAboutTime(found),
      ...doubtsAboutPrint(printed, printScore(printed, source.part.passage)),
    ],
  };
}

/** "Infants 5pm, Juniors 7pm" and "Year 1 need gloves. Year 2 need boots." are one entry for each group. */
function groupsIn(
  said: Said[],
  notice: Notice,
): (Pick<Draft, 'targets' | 'time' | 'items'> & { from: Said })[] {
  const groups = said.flatMap((from) => {
    const { read, part } = from;
    const classes = part.role === 'who' ? [] : classesIn(read, notice.letterhead);
    const isPaired = classes.length === read.times.length;
    if (classes.length > 1 && isPaired)
      return classes.map(({ bands }, index) => ({
        from,
        targets: bands,
        time: read.times[index]?.time ?? null,
        items: [],
      }));
    if (classes.length > 1) {
      return read.clauses.flatMap((clause) => {
        const own = classes.find(({ start }) => clause.subject.some((token) => token.start === start));
        const items = itemsAskedIn({ ...read, clauses: [clause] });
        return own && items.length > 0 ? [{ from, targets: own.bands, time: null, items }] : [];
      });
    }
    const [only] = classes;
    const [time = null] = startTimesIn(read).map((found) => found.time);
    const items = itemsAskedIn(read);
    return only && (time ?? items.length > 0) ? [{ from, targets: only.bands, time, items }] : [];
  });
  return new Set(groups.map(({ targets }) => String(targets))).size > 1 ? groups : [];
}

/** What is worth reading beyond the fields: every sentence that is more than a title, a date or a list of things. */
function detailsOf(said: Said[], title: string): string[] {
  const known = new Set(title.toLowerCase().match(/[\p{L}\d]+/gu));
  return said.flatMap(({ part, read }) => {
    const addsWords = (read.rest.toLowerCase().match(/[\p{L}\d]{3,}/gu) ?? []).some(
      (word) => !known.has(word),
    );
    const hasEndTime =
      read.times.length > 1 ||
      read.times.some((time) => /\d.*(?:[-–~]|to).*\w/.test(textAt(read.text, time)));
    const isPlainList = part.role === 'bring' && !/[(.]|\b(?:for|if|no|with)\b/i.test(read.text);
    if (isPlainList || !(addsWords || hasEndTime)) return [];
    const isTelling =
      part.label &&
      part.role !== 'what' &&
      !/^(?:notes?|remarks?|details?|comments?|when|date|info\w*)$/i.test(part.label);
    return [
      isTelling && part.text.startsWith(read.text.slice(0, 4)) ? `${part.label}: ${read.text}` : read.text,
    ];
  });
}

/** The entries that one statement makes: one for each of its days, and for each group that it treats differently. */
export function draftsOf(statement: Statement, notice: Notice, previous: Day | undefined): Draft[] {
  const said = statement.parts.flatMap(sentencesOf);
  const core = said.filter(({ part }) => part.role === 'what' || part.role === 'when');
  const standings = (statement.prose ? core : said).map(({ read }) => standingOf(read));
  const main = said.find(({ part }) => part.role === 'what');
  const isHistory = statement.prose !== undefined && standings.some(({ isPast }) => isPast);
  const isDeadline = core.some(
    ({ part, read }) =>
      standingOf(read).isDeadline ||
      (part.role === 'when' && read.times.length === 0 && namesDeadline(part.label ?? '')),
  );
  const { occurrences, movedFrom } = datingOf(said, statement, {
    ...notice.setting,
    previous,
    looksBack: isHistory,
  });
  const isUnconfirmed =
    standings.some((standing) => standing.isUnconfirmed) ||
    said.some(
      ({ read }) =>
        read.dates.length === 0 && /\b(?:date|day)\b/i.test(read.text) && standingOf(read).isUnconfirmed,
    );

  const groups = groupsIn(said, notice);
  const common = said.filter((each) => !groups.some(({ from }) => from === each));
  const asked = (some: Said[]): string[] =>
    some.flatMap((each) =>
      itemsIn(each, statement, notice).map((item) =>
        isFaint(item, each.part.passage) ? withoutSum(item) : item,
      ),
    );
  const earlier = said.slice(0, main ? said.indexOf(main) : 0).map(({ read }) => read);
  const isOwing =
    statement.prose ??
    (asked(said).length === 0 &&
      (standingOf(main?.read ?? parse('')).isDeadline || isPaperwork(main?.read.text ?? '')));
  const owed =
    isDeadline && main && isOwing ? [...itemsReferredTo(main.read, earlier), ...asked([main])] : [];
  const items = [
    ...owed,
    ...asked(common).filter(
      (item) => !owed.includes(item) && (!statement.prose || owed.length === 0 || isPaperwork(item)),
    ),
  ];
  const title = titleFor(said, statement, isDeadline ? items : [], notice);
  const time = timeOf(groups.some((group) => group.time) ? common : said, isDeadline);
  const isUndated = occurrences.length === 0;
  const isAddition =
    isUndated &&
    !isUnconfirmed &&
    movedFrom === null &&
    (statement.prose !== undefined ||
      !main ||
      !said.some(({ part }) => part.role === 'when' && !/time/i.test(part.label ?? '')));
  const targets = targetsOf(said, statement, notice);

  const days = isUndated
    ? [{ day: null, lastDay: null, evidence: 0, doubts: [doubtBetween('no-date', REASONS.noDate)] }]
    : occurrences;
  return days.flatMap(({ day, lastDay, evidence, doubts }) =>
    (groups.length > 0 ? groups : [{ targets, time: null, items: [] }]).map((group): Draft => ({
      kind: isAddition ? 'addition' : isDeadline ? 'deadline' : 'event',
      day,
      lastDay,
      time: group.time ?? time.time,
      title,
      details: detailsOf(said, title.text),
      items: [...group.items, ...items],
      targets: group.targets,
      doubts: [
        ...(isUnconfirmed ? [doubtBetween('unconfirmed', REASONS.unconfirmed)] : []),
        ...doubts,
        ...time.doubts,
        ...(main?.part.guessed ? [doubtBetween('unclear-meaning', REASONS.split)] : []),
        ...(title.text === UNTITLED_ENTRY ? [doubtBetween('unclear-meaning', REASONS.noTitle)] : []),
      ],
      evidence: evidence * (title.kind === 'name' ? 1 : 0.8),
      daily: lastDay !== null && said.some(({ part, read }) => isDaily(`${part.label ?? ''} ${read.text}`)),
      movedFrom,
      cancelled: standings.some(({ isCancelled }) => isCancelled),
      isHistory,
      statements: [statement],
    })),
  );
}
