import {
  asTime,
  isDaily,
  labelsTime,
  namesDeadline,
  parse,
  REASONS,
  speaksOfDate,
  splitSentences,
  standingOf,
} from '../../language/index.ts';
import { doubtBetween } from '../doubts.ts';
import type { Notice } from '../notice.ts';
import type { Part, Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';
import { targetsOf } from './audience.ts';
import { datingOf } from './dates.ts';
import { detailsOf } from './details.ts';
import type { Draft, Said } from './draft.ts';
import { groupsIn } from './groups.ts';
import { itemsOfDeadline, itemsOfEvent } from './items.ts';
import { timeOf } from './time.ts';
import { titleFor } from './title.ts';

interface Status {
  isHistory: boolean;
  isDeadline: boolean;
  isUnconfirmed: boolean;
  isCancelled: boolean;
}

const UNDATED = { day: null, lastDay: null, evidence: 0, doubts: [doubtBetween('no-date', REASONS.noDate)] };

function sentencesOf(part: Part): Said[] {
  const texts =
    part.role === 'when' || part.role === 'who' ? [asTime(part.text, part.label)] : splitSentences(part.text);
  return texts.map((text, index) => ({ part, read: parse(text), isFirst: index === 0 }));
}

/** In prose only the dated sentence speaks for the event; in a row, every cell does. */
function statusOf(said: Said[], isProse: boolean): Status {
  const all = said.map(({ part, read }) => ({ ...standingOf(read), part, read }));
  const core = all.filter(({ part }) => part.role === 'what' || part.role === 'when');
  const speaking = isProse ? core : all;
  return {
    isHistory: isProse && core.some(({ isPast }) => isPast),
    isDeadline: core.some(
      ({ isDeadline, part, read }) =>
        isDeadline || (part.role === 'when' && read.times.length === 0 && namesDeadline(part.label ?? '')),
    ),
    isUnconfirmed: all.some(
      (each) => each.isUnconfirmed && (speaking.includes(each) || speaksOfDate(each.read.text)),
    ),
    isCancelled: speaking.some(({ isCancelled }) => isCancelled),
  };
}

/** A row with an event and a date cell is an event, even when that cell could not be read. */
const isScheduledRow = ({ parts, prose }: Statement): boolean =>
  !prose &&
  parts.some(({ role }) => role === 'what') &&
  parts.some(({ role, label }) => role === 'when' && !labelsTime(label));

/** The entries that one statement makes: one for each of its days, and for each class that it treats differently. */
export function draftsOf(statement: Statement, notice: Notice, previous: Day | undefined): Draft[] {
  const said = statement.parts.flatMap(sentencesOf);
  const isProse = statement.prose !== undefined;
  const { isHistory, isDeadline, isUnconfirmed, isCancelled } = statusOf(said, isProse);
  const { occurrences, movedFrom } = datingOf(said, statement, {
    ...notice.setting,
    previous,
    looksBack: isHistory,
  });
  const isAddition =
    occurrences.length === 0 && !isUnconfirmed && movedFrom === null && !isScheduledRow(statement);

  const groups = groupsIn(said, notice);
  const common = said.filter((each) => !groups.some(({ from }) => from === each));
  const items = (isDeadline ? itemsOfDeadline : itemsOfEvent)(common, isProse, notice);
  const time = timeOf(groups.some((group) => group.time) ? common : said, isDeadline);
  const title = titleFor(said, statement, isDeadline ? items : [], notice);
  const audiences =
    groups.length > 0
      ? groups
      : [{ targets: targetsOf(said, statement, notice), time: undefined, items: [] }];
  const isSplitOff = statement.parts.some(({ role, guessed }) => role === 'what' && guessed);
  const doubts = [
    ...(isUnconfirmed ? [doubtBetween('unconfirmed', REASONS.unconfirmed)] : []),
    ...time.doubts,
    ...(isSplitOff ? [doubtBetween('unclear-meaning', REASONS.split)] : []),
    ...(title.kind === 'vague' ? [doubtBetween('unclear-meaning', REASONS.noTitle)] : []),
  ];
  const details = detailsOf(said, title.text);
  const isWantedDaily = said.some(({ part, read }) => isDaily(`${part.label ?? ''} ${read.text}`));

  return (occurrences.length > 0 ? occurrences : [UNDATED]).flatMap((occurrence) =>
    audiences.map((group): Draft => ({
      kind: isAddition ? 'addition' : isDeadline ? 'deadline' : 'event',
      day: occurrence.day,
      lastDay: occurrence.lastDay,
      time: group.time ?? time.time,
      title,
      details,
      items: [...group.items, ...items],
      targets: group.targets,
      doubts: [...occurrence.doubts, ...doubts],
      evidence: occurrence.evidence * (title.kind === 'name' ? 1 : 0.8),
      daily: isWantedDaily,
      movedFrom,
      cancelled: isCancelled,
      isHistory,
      statements: [statement],
    })),
  );
}
