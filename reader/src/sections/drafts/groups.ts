import type { Band } from '@newsletter/shared';
import { classesIn, itemsAskedIn, startTimesIn } from '../../language/index.ts';
import type { Notice } from '../notice/index.ts';
import type { Said } from './said.ts';
import { timingOf, type Timing } from './time.ts';

/** A class that has a time or things of its own at a shared event. */
interface Group extends Timing {
  from: Said;
  targets: Band[];

  items: string[];
}

function groupsOf(from: Said, notice: Notice): Group[] {
  const { read, part } = from;
  const classes = part.role === 'who' ? [] : classesIn(read, notice.letterhead);
  if (classes.length === 1) {
    return classes.map(({ bands }) => ({
      from,
      targets: bands,
      ...timingOf(startTimesIn(read)[0], from),
      items: itemsAskedIn(read),
    }));
  }
  return classes.map(({ bands, start }, index) => ({
    from,
    targets: bands,
    ...timingOf(classes.length === read.times.length ? read.times[index] : undefined, from),
    items: itemsAskedIn({
      ...read,
      clauses: read.clauses.filter(({ subject }) => subject.some((token) => token.start === start)),
    }),
  }));
}

/** "KS1 5pm, KS2 7pm" and "Year 1 need gloves. Year 2 need boots." make one entry for each class. */
export function groupsIn(said: Said[], notice: Notice): Group[] {
  const groups = said
    .flatMap((each) => groupsOf(each, notice))
    .filter(({ time, items }) => time ?? items.length > 0);
  return new Set(groups.map(({ targets }) => String(targets))).size > 1 ? groups : [];
}
