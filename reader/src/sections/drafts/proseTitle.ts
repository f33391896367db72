import {
  asksPlainly,
  endsInTurningPoint,
  eventDatesIn,
  eventInLabel,
  firstPhraseOf,
  gistOfSentence,
  isChat,
  isName,
  isPlainPaperwork,
  isWholeName,
  itemsAskedIn,
  joinTitles,
  keywordsOf,
  looksAhead,
  namesClosure,
  setsLimit,
  standingOf,
  titleOfAnnouncement,
  titleOfDeadline,
  titleOfSentence,
  type Sentence,
  type Title,
} from '../../language/index.ts';
import { best, sum } from '../../layout/collections.ts';
import type { Said } from './said.ts';

/** What could name an event, outside its own sentence. */
interface Surroundings {
  /** The heading that it is the main news of. */
  topic?: Title;
  /** The heading of its part of the notice. */
  section?: Title;
  /** The nearest heading that names anything, the notice's title included. */
  above?: Title;
  /** The sentences that lead up to it, nearest first. */
  before: Sentence[];
}

/** How well an earlier sentence must fit: to stand in for a missing name, and to be put in front of a weak one. */
const FITS_FOR_WANT_OF_BETTER = 0.5;
const FITS_WELL = 2;

export const saysWhat = (title: Title | null | undefined): title is Title =>
  title?.kind === 'name' || title?.kind === 'activity';

const wordsAdded = (title: Title, to: Title): number =>
  [...keywordsOf(title.text)].filter((word) => !keywordsOf(to.text).has(word)).length;
const overlap = (a: string, b: string): boolean => [...keywordsOf(a)].some((word) => keywordsOf(b).has(word));
const hasCapitals = ({ text }: Title): boolean => / \p{Lu}/u.test(text);

/** "The parade" and "Opening day" lean on what was said before, where "Picture Day" does not. */
const leansOnContext = (title: Title): boolean =>
  title.kind !== 'name' ||
  (!hasCapitals(title) &&
    title.text.split(' ').length <= 2 &&
    (keywordsOf(title.text).size <= 1 || endsInTurningPoint(title.text)));

/** "Sound lab: building guitars", or just the one of the two that says it all. */
function under(context: Title | undefined, title: Title): Title {
  if (!context || (!saysWhat(context) && saysWhat(title))) return title;
  if (wordsAdded(context, title) === 0 && saysWhat(title) && !isWholeName(context)) return title;
  const addsLittle = wordsAdded(title, context) < (overlap(context.text, title.text) ? 2 : 1);
  if (addsLittle) return context;
  const shorter = hasCapitals(context) && title.text.includes(':') ? firstPhraseOf(title) : title;
  return joinTitles(context, shorter) ?? (isWholeName(context) || !saysWhat(title) ? context : title);
}

const hasOwnEntry = (read: Sentence): boolean =>
  eventDatesIn(read).length > 0 && !standingOf(read).isCancelled;

/** What the sentences before the dated one announce: "We are off to the farm! The bus leaves on Friday." */
function announcedIn(before: Sentence[], echo: string, least: number): Title | undefined {
  const candidates = before.flatMap((read, distance) => {
    const title = titleOfAnnouncement(read);
    if (!saysWhat(title)) return [];
    const standing = standingOf(read);
    const fit = sum([
      title.kind === 'name' ? 1.5 : 1,
      isWholeName(title) || hasCapitals(title) ? 1 : 0,
      looksAhead(read) ? 1 : 0,
      overlap(title.text, echo) ? 1.5 : 0,
      isChat(read) && !isWholeName(title) && !standing.former ? -2 : 0,
      asksPlainly(read) || standing.isDeadline ? -2 : 0,
      hasOwnEntry(read) ? -1 : 0,
      -0.4 * distance,
    ]);
    return fit >= least ? [{ title, fit }] : [];
  });
  return best(candidates, ({ fit }) => fit)?.title;
}

/** "Come and hear them on Friday. Their Winter Showcase starts at 6:30." */
const nameWithTime = (later: Sentence[]): Title | undefined =>
  later
    .filter(({ times }) => times.length > 0)
    .map(titleOfSentence)
    .find((title): title is Title => title?.kind === 'name' && (hasCapitals(title) || isWholeName(title)));

/** "Permission slip due" gains from being told for what. */
function titleOfOwed(owed: string[], { topic, section }: Surroundings): Title {
  const due = titleOfDeadline(owed);
  const occasion = [topic, section].find((title) => title && title.kind !== 'activity');
  const isPlain = occasion && owed.every(isPlainPaperwork) && !overlap(occasion.text, due.text);
  return (isPlain && joinTitles(occasion, due)) || due;
}

/** A sentence that names something keeps that name, with its heading in front unless the name is plainly its own. */
function titleInContext(own: Title, echo: string, { topic, section, before }: Surroundings): Title {
  const isPlainlyOwn =
    own.kind === 'name' &&
    (hasCapitals(own) || own.text.includes(':') || (isWholeName(own) && !leansOnContext(own)));
  if (isPlainlyOwn || (!topic && namesClosure(own)) || (!topic && !leansOnContext(own))) return own;
  const isEnough = topic && (isWholeName(topic) || (hasCapitals(topic) && !own.text.includes(' ')));
  if (isEnough && own.kind !== 'name') return topic;
  if (topic?.kind === 'name' && !overlap(topic.text, own.text))
    return joinTitles(topic, own) ?? joinTitles(topic, firstPhraseOf(own)) ?? own;
  if (!leansOnContext(own)) return own;
  const announced = announcedIn(
    before.filter((read) => !hasOwnEntry(read)),
    echo,
    FITS_WELL,
  );
  return under([topic, announced, section].find((title) => title?.kind === 'name') ?? announced, own);
}

/** A sentence that names nothing takes its name from what was said before it, or failing that from anything near. */
function titleFromContext(
  read: Sentence,
  later: Sentence[],
  echo: string,
  around: Surroundings,
): Title | undefined {
  const { topic, section, above, before } = around;
  const gist = gistOfSentence(read);
  const own = titleOfSentence(read) ?? gist;
  const candidate = announcedIn(before, echo, (topic ?? gist) ? FITS_WELL : FITS_FOR_WANT_OF_BETTER);
  const isOutranked =
    topic && hasCapitals(topic) && candidate?.kind === 'activity' && !candidate.text.includes(' ');
  const announced = isOutranked ? undefined : candidate;
  const context =
    announced && !isWholeName(announced) ? under(topic, announced) : (announced ?? topic ?? section);
  if (context) return own && (context === section || !isWholeName(context)) ? under(context, own) : context;
  const explained = later
    .slice(0, 1)
    .filter((next) => itemsAskedIn(next).length === 0)
    .map(titleOfSentence);
  // A far heading is only a guess at what the sentence is about, unless it is the name of an event.
  const guess = above && (own ? under(above, own) : above);
  if (guess) return own && isWholeName(above) ? guess : { ...guess, kind: 'vague' };
  return own ?? explained.find((title): title is Title => title?.kind === 'name');
}

/** "14 January | 6–8 pm | Gym": what follows the hour is likelier the place than the event. */
const givesWhenAndWhere = ({ text, dates: [date], times: [time] }: Sentence): boolean =>
  date?.start === 0 && time !== undefined && !/\p{L}{3}/u.test(text.slice(date.end, time.start));

/** From the dated sentence where it names something, or else from its heading and the sentences around it. */
export function titleOfProse(said: Said[], owed: string[], around: Surroundings): Title | undefined {
  const { topic, above, before } = around;
  const main = said.findIndex(({ part }) => part.role === 'what');
  const read = said[main]?.read;
  const later = said
    .slice(main + 1)
    .flatMap(({ part, read }) => (part.role === 'note' && !part.label ? [read] : []));
  if (!read) {
    if (owed.length > 0) return titleOfOwed(owed, around);
    const labelled = said.map(({ part }) => eventInLabel(part.label ?? '')).find(Boolean);
    return labelled
      ? under(topic, labelled)
      : ([topic, above].find(saysWhat) ?? topic ?? later.slice(0, 1).map(titleOfSentence).find(saysWhat));
  }
  const own = titleOfSentence(read);
  const isLine = isName(read) && !setsLimit(read.text) && (before.length === 0 || own?.text.includes(' '));
  const isSentenceUnderHeading = topic && /[.!]$/.test(read.text);
  if (own?.kind === 'name' && isLine && !isSentenceUnderHeading)
    return topic && (isWholeName(topic) || hasCapitals(topic)) && givesWhenAndWhere(read)
      ? under(topic, { ...own, isProper: true })
      : own;
  if (owed.length > 0 && !isLine) return titleOfOwed(owed, around);
  const echo = [read, ...later, topic ?? above].map((each) => each?.text).join(' ');
  // "The visit" is the one that the heading names.
  if (own && !hasCapitals(own) && topic?.text.toLowerCase().includes(own.text.toLowerCase())) return topic;
  const timed = own?.kind === 'name' ? undefined : nameWithTime(later);
  if (timed && !topic) return timed;
  if (!saysWhat(own)) return titleFromContext(read, later, echo, around);
  return titleInContext(
    isLine && topic && isWholeName(topic) ? { ...own, kind: 'activity' } : own,
    echo,
    around,
  );
}
