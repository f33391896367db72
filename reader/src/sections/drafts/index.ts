import {
  isDaily,
  labelsTime,
  namesDeadline,
  REASONS,
  speaksOfDate,
  standingOf,
} from '../../language/index.ts';
import { doubtBetween, slight } from '../doubts.ts';
import type { Notice } from '../notice/index.ts';
import type { Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';
import type { Occurrence } from '../when/occurrences.ts';
import { targetsOf } from './audience.ts';
import { datingOf } from './dates.ts';
import { detailsOf } from './details.ts';
import type { Draft } from './draft.ts';
import { saidIn, type Said } from './said.ts';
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

const UNDATED: Occurrence = { day: null, lastDay: null, doubts: [doubtBetween('no-date', REASONS.noDate)] };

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
  const said = saidIn(statement);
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
  const items = (isDeadline ? itemsOfDeadline : itemsOfEvent)(common, statement, notice);
  const title = titleFor(said, statement, isDeadline ? items : [], notice);
  const timing = timeOf(groups.some((group) => group.time) ? common : said, isDeadline, title.text);
  const audiences =
    groups.length > 0 ? groups : [{ targets: targetsOf(said, statement, notice), ...timing, items: [] }];
  const unnamed = doubtBetween('unclear-meaning', REASONS.noTitle);
  const doubts = [
    ...(isUnconfirmed ? [doubtBetween('unconfirmed', REASONS.unconfirmed)] : []),
    ...(statement.doubts ?? []).map((reason) => doubtBetween('unclear-meaning', reason)),
    ...{ name: [], activity: [slight('noName', unnamed)], vague: [unnamed] }[title.kind],
  ];
  const details = detailsOf(said, title.text);
  const isWantedDaily = said.some(({ part, read }) => isDaily(`${part.label ?? ''} ${read.text}`));

  return (occurrences.length > 0 ? occurrences : [UNDATED]).flatMap((occurrence) =>
    audiences.map((group): Draft => ({
      kind: isAddition ? 'addition' : isDeadline ? 'deadline' : 'event',
      day: occurrence.day,
      lastDay: occurrence.lastDay,
      isRepeat: occurrence.isRepeat ?? false,
      time: group.time ?? timing.time,
      timeDoubts: (group.time ? group : timing).timeDoubts,
      title,
      details,
      items: [...group.items, ...items],
      targets: group.targets,
      doubts: [...occurrence.doubts, ...doubts],
      daily: isWantedDaily,
      movedFrom,
      cancelled: isCancelled,
      isHistory,
      statements: [statement],
    })),
  );
}
