export { bandAt, classesIn } from './audiences/addressed.ts';
export { recogniseWho } from './audiences/index.ts';
export * from './cues.ts';
export type { DateMention, DatePoint } from './dates/types.ts';
export { isExcepted } from './dates/weeks.ts';
export { isEnglish, isForeignSentence } from './english.ts';
export { eventDatesIn, isBrokenOff, isExact, isHabit, opensWithDay } from './events.ts';
export { looksAhead, isChat } from './tone.ts';
export { splitByDate } from './pieces.ts';
export { parse, splitSentences, type Sentence } from './grammar/sentences.ts';
export { asksPlainly, isDaily, itemsAskedIn } from './items/asked.ts';
export { itemsIfBareList, itemsListedIn } from './items/listed.ts';
export { itemsOwedIn } from './items/owed.ts';
export * from './items/paperwork.ts';
export * from './labels.ts';
export * from './letter.ts';
export { mend } from './mend.ts';
export { recognise, recogniseWhen, type Recognised } from './recognise.ts';
export { textAt, textBefore } from './spans.ts';
export { namesDeadline } from './standing/deadlines.ts';
export { standingOf } from './standing/index.ts';
export { startTimesIn, tellsOfStart } from './starts.ts';
export { settledBy, type ClockTime, type TimeMention } from './times.ts';
export { gistOfSentence, titleOfAnnouncement, titleOfDeadline, titleOfSentence } from './titles/index.ts';
export { namesClosure, thingCalledOffIn } from './titles/closures.ts';
export { isName } from './titles/lines.ts';
export { capitalise, firstPhraseOf, isWholeName, joinTitles, type Title } from './titles/title.ts';
export {
  columnNamesEvent,
  eventInLabel,
  namesOnlyClosure,
  titleOfCell,
  titleOfHeading,
} from './titles/headings.ts';
export { keywordsOf } from './titles/keywords.ts';
export * from './wording.ts';
