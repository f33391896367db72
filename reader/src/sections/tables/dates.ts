/** How the dates in neighbouring cells bear on one another. */
import { type DatePoint, recognise, recogniseWhen, textAt } from '../../language/index.ts';
import { linksDates, writeDate, writeWeek } from '../../language/tables/index.ts';
import { splitBefore } from '../../layout/collections.ts';
import { type Field, fieldOf, linesIn, mergeFields } from './fields.ts';

const PARTS = ['day', 'weekday', 'month'] as const;

/** The finest part of a date that a field gives. */
export const grainOf = ({ point }: Field): (typeof PARTS)[number] | undefined =>
  PARTS.find((part) => point?.[part] !== undefined);

/** Whether two dates are one school day apart. */
export function isDayAfter({ point: later }: Field, { point: earlier }: Field): boolean {
  if (later?.day === undefined || earlier?.day === undefined)
    return later?.weekday === (earlier?.weekday ?? NaN) + 1;
  const isMonday = later.weekday === 1 && earlier.weekday === 5;
  const step = later.day - earlier.day;
  return step === 1 || (isMonday && step === 3) || (later.day === 1 && earlier.day >= 28);
}

/** Near enough to tell a week from a term, with no year to go by; 0 unless both have a day. */
export function roughDaysBetween(first: DatePoint | undefined, last: DatePoint | undefined): number {
  if (!first?.day || !last?.day) return 0;
  const months = first.month && last.month ? (last.month - first.month + 12) % 12 : 0;
  return 30 * months + last.day - first.day;
}

/** Two dates each have a day, a month or a weekday; the halves of one date share none, and a range's are linked. */
export function areTwoDates(upper: Field, lower: Field): boolean {
  const [first, second] = [upper, lower].map(({ point, said }) => point ?? said.dates[0]?.points[0]);
  const overlap = PARTS.some((part) => first?.[part] !== undefined && second?.[part] !== undefined);
  return overlap && !linksDates(upper.text, lower.text);
}

/** A range can wrap anywhere, as in "26 March – 9" and "April". */
function finishesRange(line: Field, above: Field): boolean {
  const [date, ...others] = recogniseWhen(`${above.text} ${line.text}`).dates;
  return /[-–~]/.test(above.text) && date?.form === 'range' && others.length === 0;
}

/** The dates that a cell holds one under another, however each of them wraps. */
export function datesStackedIn(field: Field): Field[] {
  const startsDate = (line: Field, _: Field, above: Field[]): boolean =>
    areTwoDates(mergeFields(above), line) && !finishesRange(line, mergeFields(above));
  const dates = splitBefore(linesIn(field), startsDate);
  return dates.length > 1 ? dates.map(mergeFields) : [field];
}

/** A week, or days from one to another. */
export const isSpan = ({ said }: Field): boolean =>
  said.dates.some(({ form }) => form === 'range' || form === 'week');

/** "Friday: disco" and "6/3 Fire drill" do, where "October holidays" does not. */
export function startsWithItsDay(text: string): boolean {
  const [date] = recognise(text).dates;
  return date?.start === 0 && (date.points[0]?.day ?? date.points[0]?.weekday) !== undefined;
}

/** A day, or a range of days, as the week that it starts. */
export function asWeek(field: Field): Field {
  const { said, passage, frame, doubt } = field;
  const date = said.dates.find(({ form, points: [first] }) => form !== 'week' && first?.day && first.month);
  const first = date?.points[0];
  if (!first) return field;
  const day = first.reversible ? textAt(said.text, date).split(/[-–~]/)[0]! : writeDate(first);
  return { ...fieldOf(passage, frame, writeWeek(day)), doubt };
}
