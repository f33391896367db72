import { keywordsOf } from '../language/index.ts';
import { best, unique } from '../layout/collections.ts';
import { textOf } from '../layout/passage.ts';
import type { Draft } from './drafts/draft.ts';
import type { Notice } from './notice.ts';

const isProse = ({ statements }: Draft): boolean => statements.every(({ prose }) => prose);
const RANK = { name: 2, activity: 1, vague: 0 };

/** The share of the name's words that the text has. */
function shareNamed(name: string, text: string): number {
  const [wanted, found] = [[...keywordsOf(name)], keywordsOf(text)];
  return wanted.filter((word) => found.has(word)).length / (wanted.length || 1);
}

const likeness = (a: Draft, b: Draft): number =>
  a.title.text === b.title.text
    ? 1
    : Math.max(shareNamed(a.title.text, b.title.text), shareNamed(b.title.text, a.title.text));

const shareAudience = ({ targets: a }: Draft, { targets: b }: Draft): boolean =>
  !a?.length || !b?.length || (a.every((band) => b.includes(band)) && b.every((band) => a.includes(band)));

function isSameEvent(a: Draft, b: Draft): boolean {
  if (!shareAudience(a, b) || a.cancelled !== b.cancelled) return false;
  const timesDiffer = a.time !== null && b.time !== null && a.time !== b.time;
  // Two rows of a table are two things, unless they say the very same.
  if (!isProse(a) && !isProse(b))
    return (
      a.day === b.day &&
      a.lastDay === b.lastDay &&
      a.time === b.time &&
      a.title.text === b.title.text &&
      String(a.targets) === String(b.targets) &&
      (a.items.length === 0 || b.items.length === 0 || String(a.items) === String(b.items))
    );
  if (a.day === null || b.day === null)
    return a.day === b.day
      ? likeness(a, b) > 0.6
      : likeness(a, b) > 0.9 && (a.movedFrom ?? b.movedFrom) !== null;
  const within = (inner: Draft, outer: Draft): boolean =>
    isProse(inner) &&
    inner.lastDay === null &&
    inner.day === outer.lastDay &&
    inner.kind === outer.kind &&
    likeness(a, b) === 1 &&
    inner.time === null;
  if (a.day !== b.day) return within(b, a);
  if (a.kind !== b.kind) return likeness(a, b) > 0.9 && !timesDiffer;
  const isVague = [a, b].some(({ title }) => title.kind === 'vague');
  const sharesTime =
    a.time !== null && a.time === b.time && [a, b].some(({ title }) => title.kind !== 'name');
  const tells = (one: Draft, other: Draft): boolean =>
    isProse(one) &&
    shareNamed(other.title.text, `${one.details.join(' ')} ${one.statements[0].prose?.topic ?? ''}`) > 0.9;
  return (
    likeness(a, b) >= (timesDiffer ? 0.9 : 0.5) ||
    (!timesDiffer && (isVague || sharesTime || tells(a, b) || tells(b, a)))
  );
}

function combine(first: Draft, second: Draft): Draft {
  const dated = first.day === null ? second : first;
  const named =
    best([first, second], (draft) => RANK[draft.title.kind] + Number(!isProse(draft)) / 2) ?? first;
  const agreed = (kind: string): boolean =>
    [first, second].every(({ doubts }) => doubts.some((doubt) => doubt.kind === kind));
  const settles = first.day === second.day && first.day !== null;
  return {
    ...dated,
    lastDay: dated.lastDay ?? second.lastDay,
    time: first.time ?? second.time,
    title: named.title,
    details: [...first.details, ...second.details],
    items: [...first.items, ...second.items],
    targets:
      [named.targets, first.targets, second.targets].find((targets) => targets?.length) ??
      first.targets ??
      second.targets,
    // A second mention of the same day settles any doubt about reading it, but not the school's own.
    doubts: settles
      ? [...first.doubts, ...second.doubts].filter(
          ({ kind }) => kind === 'unconfirmed' || kind === 'weekday-mismatch' || agreed(kind),
        )
      : dated.doubts,
    evidence: settles ? 1 : dated.evidence,
    daily: first.daily || second.daily,
    movedFrom: first.movedFrom ?? second.movedFrom,
    isHistory: first.isHistory && second.isHistory,
    statements: [...dated.statements, ...(dated === first ? second : first).statements],
  };
}

/** The events that an undated request is about: those it names, or else the one that the whole notice is about. */
function eventsFor(addition: Draft, events: Draft[], notice: Notice): Draft[] {
  const [{ parts, prose, inherited }] = addition.statements;
  const open = events.filter(
    (event) =>
      event.kind === 'event' &&
      !event.cancelled &&
      (!addition.targets?.length ||
        !event.targets?.length ||
        event.targets.some((band) => addition.targets?.includes(band))),
  );
  const closest = (text: string, least: number): Draft[] => {
    const top = Math.max(least, ...open.map(({ title }) => shareNamed(title.text, text)));
    return open.filter(({ title }) => shareNamed(title.text, text) === top);
  };
  const isList = parts.some(({ role }) => role === 'bring' || role === 'when');
  const words = parts
    .map(({ label = '', role, text }) => `${label} ${role === 'bring' ? '' : text}`)
    .join(' ');
  const heading = prose ? (prose.topic ?? '') : inherited.slice(0, 1).map(textOf).join();
  const isOneEvent = unique(open.map(({ title }) => title.text)).length === 1;
  const guesses = [
    closest(words, 0.5),
    closest(heading, 0.5),
    isList ? closest(notice.title, 0.3) : [],
    isOneEvent ? open : [],
  ];
  return guesses.find((found) => found.length > 0) ?? [];
}

function withAddition(event: Draft, addition: Draft): Draft {
  return {
    ...event,
    time: event.time ?? addition.time,
    details: [...event.details, ...addition.details],
    items: [...event.items, ...addition.items],
    daily: event.daily || addition.daily,
    statements: [...event.statements, ...addition.statements],
  };
}

/** One draft for each event, however many times and in however many places the notice speaks of it. */
export function mergeDrafts(drafts: Draft[], notice: Notice): Draft[] {
  let events: Draft[] = [];
  for (const draft of drafts.filter(({ kind }) => kind !== 'addition')) {
    const twins = events.filter(
      (event) => !event.statements.includes(draft.statements[0]) && isSameEvent(event, draft),
    );
    const twin = best(twins, (event) => likeness(event, draft));
    events = twin
      ? events.map((event) => (event === twin ? combine(event, draft) : event))
      : [...events, draft];
  }
  const homeless: Draft[] = [];
  for (const addition of drafts.filter(({ kind }) => kind === 'addition')) {
    const hosts = eventsFor(addition, events, notice);
    const isRow = !isProse(addition);
    if (
      hosts.length === 0 &&
      (isRow || (events.length === 0 && addition.items.length > 0 && addition.title.kind === 'name'))
    )
      homeless.push(addition);
    const isForGroup = (host: Draft): boolean =>
      Boolean(addition.targets?.length) && isRow && String(host.targets) !== String(addition.targets);
    const forGroup = hosts
      .filter(isForGroup)
      .slice(0, 1)
      .map((host) => ({
        ...withAddition(host, addition),
        time: addition.time ?? host.time,
        targets: addition.targets,
      }));
    homeless.push(...forGroup);
    events = events.map((event) =>
      hosts.includes(event) && !isForGroup(event) ? withAddition(event, addition) : event,
    );
  }
  // Once each group has its own entry, the one for everyone would only repeat them.
  const isReplaced = (event: Draft): boolean =>
    [...events, ...homeless].filter(
      (other) =>
        other !== event &&
        other.day === event.day &&
        other.targets?.length &&
        !event.targets?.length &&
        isProse(event) &&
        !isProse(other) &&
        likeness(event, other) > 0.9,
    ).length > 1;
  return [...events.filter((event) => !isReplaced(event)), ...homeless];
}
