import type { Band } from '@newsletter/shared';
import {
  classesIn,
  classTaughtIn,
  isContactLine,
  isExact,
  isGenericHeading,
  isSalutation,
  isSchoolName,
  mend,
  numbersWeek,
  putsItemsInBrackets,
  readLabel,
  recognise,
  recogniseWho,
  schoolNamesIn,
  UNTITLED_NOTICE,
  withoutMarker,
  type Recognised,
} from '../language/index.ts';
import { best, unique } from '../layout/collections.ts';
import { passagesOf, textOf } from '../layout/passage.ts';
import type { Block, Passage } from '../layout/types.ts';
import type { Day } from './when/days.ts';
import { findDateline } from './dateline.ts';
import type { Setting } from './when/resolve.ts';
import { orderOf, schoolYearIn, weekOf, yearByWeekdays } from './when/setting.ts';

/** What holds for the whole notice. */
export interface Notice {
  title: string;
  setting: Setting;
  /** The class that it is addressed to; empty for the whole school. */
  audience: Band[];
  /** The letterhead, in lower case. There, "Kindergarten" is the school and not one of its classes. */
  letterhead: string;
  /** Lines that give the notice's own date or week, and no event. */
  datelines: Set<Passage>;
  hasItemsInBrackets: boolean;
}

export interface Printed extends Recognised {
  passage: Passage;
  block: Block;
  /** A cell, or running text. */
  isBody: boolean;
  /** It comes before all of those: letterhead, title, dateline or greeting. */
  isOpening: boolean;
}

const MOST_OPENING_LINES = 12;
const LETTERHEAD_LINES = 5;
const SIGNATURE_LINES = 4;
const FEWEST_BODY_WORDS = 13;

const isRunningText = (text: string): boolean =>
  text.split(' ').length >= FEWEST_BODY_WORDS &&
  /[a-z]{2}[.!?:](?: |$)/.test(text) &&
  !isContactLine(text) &&
  !/[|·•]/.test(text);

function printedLines(blocks: Block[]): Printed[] {
  const lines = blocks.flatMap((block) =>
    passagesOf(block).map((passage) => {
      const read = recognise(textOf(passage));
      return { ...read, passage, block, isBody: block.kind === 'table' || isRunningText(read.text) };
    }),
  );
  const greeting = lines.findIndex(({ text }) => isSalutation(text));
  // After a greeting comes at most a subject line, or the rest of a memo's head.
  const isPastGreeting = (text: string, index: number): boolean =>
    greeting >= 0 &&
    index > greeting + 1 &&
    readLabel(text, false)?.introduces !== 'what' &&
    !/^\p{Lu}{2,}:/u.test(text);
  const bodyStart = lines.findIndex(
    ({ isBody, text }, index) => isBody || index === MOST_OPENING_LINES || isPastGreeting(text, index),
  );
  return lines.map((line, index) => ({ ...line, isOpening: bodyStart < 0 || index < bodyStart }));
}

/** The subject line, or else the most prominent early line that is more than the school's name. */
function findTitle(lines: Printed[], opening: Printed[]): string {
  const subject = opening
    .map(({ text }) => readLabel(text, false))
    .find((labelled) => labelled?.introduces === 'what');
  const early = lines
    .slice(0, opening.length + 3)
    .filter(
      ({ text, rest, isBody, dates }) =>
        (rest !== '' || !dates.every(isExact)) && !isBody && !isContactLine(text) && !isSalutation(text),
    );
  const rank = ({ block, text, isOpening }: Printed): number =>
    (block.kind === 'heading' ? 10 - block.level : 0) - (isSchoolName(text) ? 9.5 : 0) - (isOpening ? 0 : 3);
  return subject?.value || withoutMarker(best(early, rank)?.text ?? UNTITLED_NOTICE);
}

/** The one class that the greeting names, or else the title and letterhead, unless other classes have news in it too. */
function findAudience(lines: Printed[], opening: Printed[], letterhead: string): Band[] {
  const groupsIn = (some: Printed[]): Band[][] =>
    some.flatMap((line) => classesIn(line, letterhead).map(({ bands }) => bands));
  const greeted = groupsIn(opening.filter(({ text }) => isSalutation(text))).flat();
  if (greeted.length > 0) return unique(greeted);
  const masthead = opening.filter(
    ({ dates, times }, index) => index < 3 || (dates.length === 0 && times.length === 0),
  );
  const signed = lines.slice(-SIGNATURE_LINES).flatMap(({ text }) => recogniseWho(classTaughtIn(text)) ?? []);
  const [named = unique(signed), ...others] = groupsIn(masthead);
  const differs = (bands: Band[]): boolean => bands.some((band) => !named.includes(band));
  const body = lines.slice(opening.length);
  const headed = groupsIn(body.filter(({ rest }) => rest.split(' ').length < 6));
  return [...others, ...headed].some(differs) || groupsIn(body).filter(differs).length > 1 ? [] : named;
}

/** "Week of 8 March" and "Class 1-B · October 11–15" say what the notice covers, where "Book Week, 8–12 March" is an event. */
const namesOnlyPeriod = ({ text, dates, rest, audiences, block }: Printed): boolean =>
  (dates[0]?.form === 'week' &&
    (rest === '' || block.kind === 'heading' || audiences.length > 0 || /[|·•]/.test(text))) ||
  (rest !== '' && isGenericHeading(rest)) ||
  numbersWeek(text) ||
  (audiences.length > 0 && /[|·•]/.test(text));

export function describeNotice(blocks: Block[], today: Day, locale: string): Notice {
  const lines = printedLines(blocks);
  const opening = lines.filter(({ isOpening }) => isOpening);
  const points = lines.flatMap(({ dates }) => dates.flatMap((date) => date.points));
  const scanned: Setting = { now: today, hasOwnDate: false, order: orderOf(points, today, locale) };
  const dateline = findDateline(lines, scanned);
  const setting: Setting = {
    ...scanned,
    now: dateline?.day ?? yearByWeekdays(points, scanned),
    hasOwnDate: dateline !== undefined,
    span: lines
      .filter((line) => line.isOpening || line.block.kind === 'heading')
      .map(({ text }) => schoolYearIn(text))
      .find(Boolean),
  };
  const weekIn = ({ dates }: Printed): Day | undefined =>
    dates.map((date) => weekOf(date, setting)).find(Boolean);
  const letterhead = opening
    .slice(0, LETTERHEAD_LINES)
    .flatMap(({ text }) => schoolNamesIn(text))
    .join(' ')
    .toLowerCase();
  const periods = opening.filter((line) => weekIn(line) && namesOnlyPeriod(line));
  return {
    title: mend(findTitle(lines, opening)),
    setting: { ...setting, week: opening.map(weekIn).find(Boolean) },
    audience: findAudience(lines, opening, letterhead),
    letterhead,
    datelines: new Set([...(dateline ? [dateline.line] : []), ...periods].map(({ passage }) => passage)),
    hasItemsInBrackets: lines.some(({ text }) => putsItemsInBrackets(text)),
  };
}
