import { labelsEnd, startTimesIn, tellsOfStart, textAt, type TimeMention } from '../../language/index.ts';
import { doubtsAboutPrint, doubtsAboutTime, printScore } from '../doubts.ts';
import type { Role } from '../statement.ts';
import type { Draft, Said } from './draft.ts';

const LIKELIEST_FIRST: Role[] = ['when', 'what', 'note', 'bring', 'who'];

function timesIn({ part, read }: Said, isDeadline: boolean): TimeMention[] {
  if (part.role !== 'what' && labelsEnd(part.label) && !isDeadline) return [];
  if (part.role === 'when') return read.times;
  // Beside the event's name even a closing time is the news: "Term ends, 1.15pm".
  if (part.role === 'what') return [...startTimesIn(read), ...read.times];
  return isDeadline ? [] : startTimesIn(read);
}

/** When to be there: a time given as such, then one beside the event's name, then a start time in its other sentences. */
export function timeOf(said: Said[], isDeadline: boolean): Pick<Draft, 'time' | 'doubts'> {
  const timed = LIKELIEST_FIRST.flatMap((role) =>
    said.filter((each) => each.part.role === role && timesIn(each, isDeadline).length > 0),
  );
  const source = timed.find(({ part, read }) => part.role !== 'note' || tellsOfStart(read.text)) ?? timed[0];
  const found = source && timesIn(source, isDeadline)[0];
  if (!found) return { time: null, doubts: [] };
  const printed = textAt(source.read.text, found);
  const score = printScore(printed, source.part.passage);
  return { time: found.time, doubts: [...doubtsAboutTime(found), ...doubtsAboutPrint(printed, score)] };
}
