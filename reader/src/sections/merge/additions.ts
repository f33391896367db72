import { isGenericHeading, speaksOfEachDay, tellsReaderToBring } from '../../language/index.ts';
import { unique } from '../../layout/collections.ts';
import { textOf } from '../../layout/passage.ts';
import { isProse, type Draft } from '../drafts/draft.ts';
import type { Notice } from '../notice/index.ts';
import { reachSameChild, shareNamed, SOME } from './likeness.ts';

const A_LITTLE = 0.3;

const isOpenTo = (event: Draft, addition: Draft): boolean =>
  event.kind === 'event' && !event.cancelled && reachSameChild(event, addition);

/** The events that an undated request is about: those it names, or else the ones that its heading or the whole notice is about. */
function eventsFor(addition: Draft, events: Draft[], notice: Notice): Draft[] {
  const [{ parts, prose, inherited }] = addition.statements;
  const open = events.filter((event) => isOpenTo(event, addition));
  const namedIn = (text: string, least: number): Draft[] => {
    const shares = open.map(({ title }) => shareNamed(title.text, text));
    const top = Math.max(least, ...shares);
    return open.filter((_, index) => shares[index] === top);
  };
  const words = parts
    .map(({ label = '', role, text }) => `${label} ${role === 'bring' ? '' : text}`)
    .join(' ');
  const heading = prose ? (prose.topic ?? '') : inherited.slice(0, 1).map(textOf).join();
  const isList = parts.some(({ role }) => role === 'bring' || role === 'when');
  // Under "Field trips", a request below the table is for every row.
  const isPlural = /[^s]s$/.test(heading) && !isGenericHeading(heading);
  const namesRows = addition.time === null && (isPlural || speaksOfEachDay(words));
  const guesses = [
    namedIn(words, SOME),
    namedIn(heading, SOME),
    isList ? namedIn(notice.title, A_LITTLE) : [],
    unique(open.map(({ title }) => title.text)).length === 1 ? open : [],
    open.filter((event) => namesRows && !isProse(event) && event.statements[0].inherited[0] === inherited[0]),
  ];
  return guesses.find((found) => found.length > 0) ?? [];
}

const withAddition = (event: Draft, addition: Draft): Draft => ({
  ...event,
  time: event.time ?? addition.time,
  timeDoubts: (event.time ? event : addition).timeDoubts,
  details: [...event.details, ...addition.details],
  items: [...event.items, ...addition.items],
  daily: event.daily || addition.daily,
  statements: [...event.statements, ...addition.statements],
});

/** An undated row is kept if it names or asks for anything. So is a request in a notice that has no date at all. */
const standsAlone = (addition: Draft, events: Draft[]): boolean =>
  (!isProse(addition) &&
    addition.statements[0].parts.some(({ role }) => role !== 'who' && role !== 'when')) ||
  (events.length === 0 &&
    addition.items.length > 0 &&
    addition.title.kind === 'name' &&
    addition.statements[0].parts.some(({ role, text }) => role === 'bring' || tellsReaderToBring(text)));

/** Adds each undated request to its events. A row for one class makes that class an entry of its own. */
export function withAdditions(dated: Draft[], additions: Draft[], notice: Notice): Draft[] {
  let events = dated;
  const extra: Draft[] = [];
  for (const addition of additions) {
    const hosts = eventsFor(addition, events, notice);
    const { targets, time, timeDoubts } = addition;
    const forOthers = hosts.filter(
      (host) => targets?.length && !isProse(addition) && String(host.targets) !== String(targets),
    );
    if (hosts.length === 0 && standsAlone(addition, events)) extra.push(addition);
    if (forOthers[0])
      extra.push({ ...withAddition(forOthers[0], addition), targets, ...(time && { time, timeDoubts }) });
    events = events.map((event) =>
      hosts.includes(event) && !forOthers.includes(event) ? withAddition(event, addition) : event,
    );
  }
  return [...events, ...extra];
}
