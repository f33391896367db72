import {
  labelsEnd,
  namesShortDay,
  settledBy,
  startTimesIn,
  tellsOfStart,
  textAt,
  type TimeMention,
} from '../../language/index.ts';
import { doubtAboutPrint, doubtsAboutTime } from '../doubts.ts';
import type { Role } from '../statement.ts';
import type { Draft } from './draft.ts';
import type { Said } from './said.ts';

export type Timing = Pick<Draft, 'time' | 'timeDoubts'>;

const LIKELIEST_FIRST: Role[] = ['when', 'what', 'note', 'bring', 'who'];
/** What a spreadsheet prints for a day that has no time. */
const NO_TIME = '00:00';

/** `about` is all that is said of the event, which may tell morning from evening. */
export function timingOf(found: TimeMention | undefined, { read, part }: Said, about = ''): Timing {
  const printed = found && textAt(read.text, found);
  if (!printed || printed.startsWith(NO_TIME)) return { time: null, timeDoubts: [] };
  const settled = settledBy(about, found);
  return {
    time: settled.time,
    timeDoubts: [...doubtsAboutTime(settled), doubtAboutPrint(printed, part.passage)],
  };
}

/** When to be there: a time given as such, then one beside the event's name, then a start time in its other sentences. */
export function timeOf(said: Said[], isDeadline: boolean, title: string): Timing {
  const isShortDay = said.some(({ part, read }) => part.role === 'what' && namesShortDay(read.text));
  const timesIn = ({ part, read }: Said): TimeMention[] => {
    if (part.role !== 'what' && labelsEnd(part.label) && !isDeadline && !isShortDay) return [];
    if (part.role === 'when') return read.times;
    // Beside the event's name even a closing time is the news: "Term ends, 1.15pm".
    if (part.role === 'what' || isShortDay) return [...startTimesIn(read), ...read.times];
    return isDeadline ? [] : startTimesIn(read);
  };
  const timed = LIKELIEST_FIRST.flatMap((role) =>
    said.filter((each) => each.part.role === role && timesIn(each).length > 0),
  );
  const source = timed.find(({ part, read }) => part.role !== 'note' || tellsOfStart(read.text)) ?? timed[0];
  return source
    ? timingOf(timesIn(source)[0], source, [title, ...said.map(({ read }) => read.text)].join(' '))
    : { time: null, timeDoubts: [] };
}
