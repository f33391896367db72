import { isDuration, type Topic } from '../../../language/tables/index.ts';
import { shareOf } from '../../../layout/collections.ts';
import { type Content, type Field, isBareNumber, namesADay, wordCount } from '../fields.ts';
import { type Column, holdsMarks, isShared, mostly, type Use } from './column.ts';

const USE_BY_TOPIC: Partial<Record<Topic, Use>> = {
  time: 'time',
  'former-date': 'note',
  who: 'who',
  what: 'what',
  'part-of-day': 'what',
  bring: 'bring',
  meal: 'meal',
  remark: 'note',
  place: 'note',
  cost: 'note',
  note: 'note',
};
const DATE_TOPICS: (Topic | undefined)[] = ['date', 'start', 'end'];

/** "3", "2nd" or "9.30", which could be a day, a class, a week or a time. */
const isFigure = ({ point, text }: Field): boolean => !/\p{L}{3}|\d\/\d/u.test(text) && !point?.year;

const isDatedEvent = (field: Field): boolean => namesADay(field) && wordCount(field.said.rest) > 1;

/** A column's use by itself: its contents decide where they are plain, and its header where they are not. */
export function plainUse(column: Column): Use {
  const { topic, headers, body } = column;
  const labelled = topic && USE_BY_TOPIC[topic];
  const holds = (kind: Content): boolean => mostly(column, ({ content }) => content === kind);
  const mentions = (kind: 'dates' | 'times'): boolean => mostly(column, ({ said }) => said[kind].length > 0);

  if (body.length === 0 || (topic === 'week' && mostly(column, isFigure))) return 'unused';
  if (isShared(column) && headers.length > 0 && holdsMarks(column))
    return topic === 'bring' ? 'bring' : 'note';
  if ((topic === 'bring' && mostly(column, isBareNumber)) || (topic === 'meal' && holds('time')))
    return 'note';
  if (labelled && (topic === 'former-date' || (topic !== 'what' && mostly(column, isFigure))))
    return labelled;
  if (!topic && shareOf(body, (field) => field.content === 'text' && isDatedEvent(field)) > 0.3)
    return 'open';
  if (holds('date') || (DATE_TOPICS.includes(topic) && mentions('dates'))) return 'date';

  if (holds('time') || (topic === 'start' && mentions('times'))) return topic === 'end' ? 'note' : 'time';
  if (mostly(column, ({ text }) => isDuration(text))) return 'note';
  return (
    labelled ??
    (holds('who') && !column.qualifiers.some(({ said }) => said.audiences.length > 0) ? 'who' : 'open')
  );
}
