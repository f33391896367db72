import { best } from '../../layout/collections.ts';
import type { Doubt } from '../doubts.ts';
import { isProse, type Draft } from '../drafts/draft.ts';
import { isSameEvent, likeness } from './likeness.ts';

const RANK = { name: 2, activity: 1, vague: 0 };

/** A second mention of the same day settles any doubt about reading it that it does not share, but not the school's own. */
function sharedDoubts(first: Draft, second: Draft): Doubt[] {
  const stands = ({ kind, trust }: Doubt, other: Draft): boolean =>
    kind === 'unconfirmed' ||
    kind === 'weekday-mismatch' ||
    other.doubts.some((doubt) => doubt.kind === kind && doubt.trust <= trust);
  return [
    ...first.doubts.filter((doubt) => stands(doubt, second)),
    ...second.doubts.filter((doubt) => stands(doubt, first)),
  ];
}

function combine(first: Draft, second: Draft): Draft {
  const dated = first.day === null ? second : first;
  const named =
    best([first, second], (draft) => RANK[draft.title.kind] + Number(!isProse(draft)) / 2) ?? first;
  // The hour of a trip's last day is not its start.
  const timed = first.time !== null || (second.day !== null && second.day === first.lastDay) ? first : second;
  const settles = first.day === second.day && first.day !== null;
  return {
    ...dated,
    lastDay: dated.lastDay ?? second.lastDay,
    time: timed.time,
    timeDoubts: first.time === second.time ? [] : timed.timeDoubts,
    title: named.title,
    details: [...first.details, ...second.details],
    items: [...first.items, ...second.items],
    targets:
      [named.targets, first.targets, second.targets].find((targets) => targets?.length) ??
      first.targets ??
      second.targets,
    doubts: settles ? sharedDoubts(first, second) : dated.doubts,
    daily: first.daily || second.daily,
    movedFrom: first.movedFrom ?? second.movedFrom,
    isHistory: first.isHistory && second.isHistory,
    statements: [...dated.statements, ...(dated === first ? second : first).statements],
  };
}

/** One draft for each event, however many times and in however many places the notice dates it. */
export function mergeRepeats(drafts: Draft[]): Draft[] {
  const events: Draft[] = [];
  for (const draft of drafts) {
    const twins = events.filter(
      (event) => isSameEvent(event, draft) && !event.statements.includes(draft.statements[0]),
    );
    const twin = best(twins, (event) => likeness(event, draft));
    if (twin) events[events.indexOf(twin)] = combine(twin, draft);
    else events.push(draft);
  }
  return events;
}
