/** What a header or a label says that its cells hold. */
export type Topic =
  | 'date'
  | 'start'
  | 'end'
  | 'former-date'
  | 'time'
  | 'week'
  | 'part-of-day'
  | 'what'
  | 'category'
  | 'who'
  | 'bring'
  | 'meal'
  | 'remark'
  | 'place'
  | 'cost'
  | 'note';

const LONGEST_LABEL = 6;
const BRING = 'bring|wear|send|pack|prepare|remember|provide|supply|donate|hand in|byo';

/** The label is one of the phrases and no more. */
const only = (phrases: string): RegExp => new RegExp(`^(?:${phrases.trim().split(/,\s+/).join('|')})s?$`);
/** The label ends with one of the phrases, which is then its subject. */
const endsIn = (phrases: string): RegExp => new RegExp(`\\b(?:${phrases.trim().split(/,\s+/).join('|')})s?$`);
const mentions = (phrases: string): RegExp =>
  new RegExp(`\\b(?:${phrases.trim().split(/,\s+/).join('|')})s?\\b`);

/** In order: the first match wins. */
const TOPICS: [Topic, RegExp][] = [
  ['former-date', only('(?:original|old|previous|former)(?:ly)?(?: planned| date| day)?, was, moved from')],
  ['start', only('from, start(?:s|ing)?(?: date| on)?, begin(?: date)?, first \\w+, open')],
  ['end', only('to, until, return, back at, (?:end|finish|finishe)(?: date| on| time)?, last \\w+, close')],
  ['week', only('(?:term |school )?(?:week|wk)(?: no| number)?, no, term')],
  ['note', mentions('(?:not|dont)(?! forget), leave at home, provided, we (?:will )?(?:provide|supply)')],
  [
    'date',
    only(
      '(?:needed|due|bring|send|hand in|return|pay|book|order|reply)(?: in)? (?:on|by), by, due, deadline, now, moved to',
    ),
  ],
  [
    'bring',
    mentions(`need, needed, required, preparation, kit, equipment, supplies, material, belonging, dress code,
      attire, clothing, clothes, from home, collecting, packed lunch, please can, to (?:${BRING})`),
  ],
  ['bring', endsIn(`(?:${BRING})(?: in| at home| along| to school| on the day| with you| this| please)?`)],
  [
    'bring',
    only('dress, uniform, costume, outfit, gear, homework, \\w+wear, (?:please )?(?:dont|do not) forget'),
  ],
  ['time', endsIn('time, timing, hour, arrive by, arrive at, leaves, departs')],
  [
    'time',
    only('arriv(?:e|al), depart(?:ure)?, leave, drop ?off, pick ?up, kick ?off, doors(?: open)?, period'),
  ],
  ['date', endsIn('date, when, window, date of \\w+, due, due (?:by|on|back), deadline')],
  [
    'date',
    only('day, weekday, month, wl?[bc], week (?:of|commencing|beginning|starting), day of(?: the)? week'),
  ],
  ['part-of-day', only('(?:morning|afternoon|evening|am|pm|(?:before|after) school|lunchtime)(?: \\w+)?')],
  [
    'who',
    only(`whos?(?: \\w+){0,3}, (?:grade|year|classe|age|pupil|student)s \\w+(?:ed|ing), for whom, class(?:es|room)?, year(?: group| level)?, yr, grade(?: level)?,
      age(?: group)?, group, level, (?:key )?stage, phase, room, cohort, division, section, team, audience,
      participant, involve(?:d|ment), pupil, student, children, target(?: \\w+)?, applies to, open to`),
  ],
  [
    'meal',
    only(
      'menu, main(?: meal| course| dish)?, entree, vegetarian(?: option)?, dessert, pudding, side, (?:morning |afternoon |am |pm )?snack, breakfast, lunch, option \\w',
    ),
  ],
  [
    'what',
    only(`what(?:s| is| we| are)?(?: \\w+){0,3}, we (?:are|will|shall)(?: \\w+){0,2}, title, name of \\w+, trip, club,
      visit, excursion, workshop, test, exam, assessment, project, sport, match, game, holiday, special, coming up,
      opponent, versus, vs, task, job, assignment, paper, plan, performance, experiment, celebration`),
  ],
  ['what', endsIn('event, activity, activities, occasion, fixture, happening, content, schedule, agenda')],
  [
    'category',
    endsIn(
      'subject, topic, theme, focus, programme, program, session, lesson, unit, type, category, area, book, story, description',
    ),
  ],
  ['remark', endsIn('note, remark, comment, detail, info, information, reminder, notice')],
  ['place', endsIn('where, place, venue, location, destination, meet at')],
  ['cost', endsIn('cost, price, fee, charge, amount')],
  [
    'note',
    endsIn(
      `contact, teacher, staff, leader, led by, parent, family, helper, volunteer, reader, transport, travel, role, other, why, how, status, length, duration, in charge, guest, speaker`,
    ),
  ],
];

export function topicOf(label: string): Topic | undefined {
  const words = label
    .toLowerCase()
    .replace(/\(.*?\)|['’.]|(?<=\bw)\/(?=[bc]\b)/g, '')
    .match(/[\p{L}\d]+|[/&]/gu);
  if (!words || words.length > LONGEST_LABEL) return undefined;
  const topicIn = (phrase: string): Topic | undefined =>
    TOPICS.find(([, phrases]) => phrases.test(phrase))?.[0];
  // "Date / time" and "Event and details" are about their first half; "Bring and buy sale" is no label.
  const [first = '', second = ''] = words.join(' ').split(/ (?:[/&]|and) /);
  return second.includes(' ') && !topicIn(second) ? undefined : topicIn(first);
}

/** The header of a column of dates says what happens on them, as "Costume due" does and "Date" does not. */
export const namesAnOccasion = (label: string): boolean =>
  /\p{L}{3}|\p{Lu}{2}/u.test(
    label.replace(
      /\b(?:date of \w+|(?:date|day|time|when|week|weekday|month|and|of|on|the|new|first|last|start|end|event|needed|by)s?)\b/gi,
      '',
    ),
  );

/** A label from the head of a memo, whose date is the memo's own. */
export const headsAMemo = (label: string): boolean =>
  /^(?:re|cc|(?:our|your) ref|ref|memo to)\W*$|^(?:to|subject):$/i.test(label);

/** A heading over a table whose cells are things to take to school. */
export const introducesThings = (heading: string): boolean =>
  /\b(?:what|things|items) to (?:bring|wear|send|pack)\b|\b(?:supply|kit|packing) list\b/i.test(heading);

/** A word that leans a header towards things to bring, though it is no proof alone. */
export const hintsAtThings = (header: string): boolean =>
  /\b(?:bring|wear|send|pack|(?:back|book ?)?(?:bag|pack)|have|take|carry|turn in|submit|contribut|shar(?:e|ing)|donat|prop|gear|dress|costume|ingredient|food|item|thing|stuff|object|essential|require|home|help|join in|ready|extras|checklist)/i.test(
    header,
  );

/** The dates under it are each the first day of a week. */
export const headsWeeks = (label: string): boolean =>
  /^(?:w[/.l1]?[bc]|w(?:ee)?k\.? (?:of|comm|beg|start)\w*\.?)\W*$/i.test(label.replace(/\s+/g, ' '));

/** The times under it are when the children leave. */
export const headsLeaving = (label: string): boolean => /\b(?:dismiss|pick.?up|collect|home\b)/i.test(label);
