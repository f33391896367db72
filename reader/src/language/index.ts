export { classesIn } from './audiences/addressed.ts';
export { recogniseWho, type AudienceMention } from './audiences/index.ts';
export * from './cues.ts';
export type { DateMention, DatePoint } from './dates/types.ts';
export { isEnglish } from './english.ts';
export { eventDatesIn, isBrokenOff, isExact, looksAhead, splitByDate } from './events.ts';
export { parse, splitSentences, type Sentence } from './grammar/sentences.ts';
export {
  withoutRepeatedPayment,
  withoutSum,
  asksPlainly,
  isDaily,
  itemsAskedIn,
  itemsIfBareList,
  itemsListedIn,
  itemsReferredTo,
  isPaperwork,
} from './items/index.ts';
export * from './labels.ts';
export * from './letter.ts';
export { mend } from './mend.ts';
export { recognise, recogniseWhen, type Recognised } from './recognise.ts';
export { textAt, textBefore, type Span } from './spans.ts';
export {
  isUnconfirmed,
  namesDeadline,
  standingOf,
  startTimesIn,
  tellsOfStart,
  type Standing,
} from './status.ts';
export type { TimeMention } from './times.ts';
export {
  isName,
  joinTitles,
  titleOfDeadline,
  titleOfLine,
  titleOfSentence,
  type Title,
} from './titles/index.ts';
export {
  columnNamesEvent,
  eventInLabel,
  namesOnlyClosure,
  titleOfCell,
  titleOfHeading,
} from './titles/headings.ts';
export { keywordsOf } from './titles/keywords.ts';
export * from './wording.ts';
