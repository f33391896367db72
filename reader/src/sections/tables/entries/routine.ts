/** A dated cell is not always an event: tables also hold meals, rotas, timetables and opening hours. */
import { recognise } from '../../../language/index.ts';
import { changesTheDay, listsBirthdays, namesAMenu } from '../../../language/tables/index.ts';
import { unique } from '../../../layout/collections.ts';
import { grainOf } from '../dates.ts';
import { type Entry, type Value, valuesFor } from './entry.ts';

/** More than a week's special events would come to. */
const FEWEST_LESSONS = 12;

const saidIn = (entry: Entry): Value[] => valuesFor(entry, 'what', 'bring', 'note', 'meal', 'who', 'time');
const isNamed = (entry: Entry): boolean => valuesFor(entry, 'what', 'bring').length > 0;

/** It says only who helps, where, or how many. */
const isAside = ({ use, field, label }: Value): boolean =>
  use === 'note' && label?.topic !== 'remark' && field.said.times.length === 0;

/** The same every week: lessons that fill the days and come round again, or hours with nothing in them. */
function isStanding(entries: Entry[], headings: string[]): boolean {
  const dates = entries.flatMap((entry) => valuesFor(entry, 'date'));
  const titles = unique([...headings, ...entries.flatMap(({ context }) => context.map(({ text }) => text))]);
  if (dates.length === 0 || dates.some(({ field }) => grainOf(field) !== 'weekday')) return false;
  if (
    titles.some((title) => recognise(title).dates.length > 0) ||
    entries.some((entry) => valuesFor(entry, 'bring', 'who').length > 0)
  )
    return false;
  const names = entries.flatMap((entry) => valuesFor(entry, 'what').map(({ field }) => field.text));
  return names.length === 0 || (names.length >= FEWEST_LESSONS && unique(names).length < 0.7 * names.length);
}

/** The entries that belong in a family's calendar. `headings` is the nearest ones over the table. */
export function eventsAmong(entries: Entry[], headings: string[]): Entry[] {
  const isRoutine = isStanding(entries, headings) || listsBirthdays(headings[0] ?? '');
  const areNamed = entries.some(isNamed);
  // Dates and nothing else are the days of what their heading names.
  const areBare = entries.every((entry) => saidIn(entry).length === 0);
  return entries.filter((entry) => {
    const said = saidIn(entry);
    const titles = [...entry.context.map(({ text }) => text), ...headings];
    const isMeal = !isNamed(entry) && valuesFor(entry, 'meal').length > 0;
    const isIdle = areNamed && said.every(isAside);
    if (isRoutine || isMeal || isIdle || titles.some(namesAMenu))
      return said.some(({ field }) => changesTheDay(field.text));
    return areBare || said.length > 0;
  });
}
