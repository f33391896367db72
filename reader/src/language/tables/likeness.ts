/** How a cell reads, for telling what its column holds when the header does not say. */
import { givesAnOrder } from './cells.ts';

const COUNTED =
  /^(?:an?|some|something|any|anything|your|own|one|two|three|four|five|six|old|spare|empty|named|clean|warm)\s/i;
/** "Hat, coat" or "Brushes and rollers": a list that goes on in lower case. */
const LISTED = /^[^.:!(\n]+(?:[,;+]| and| or| &) \p{Ll}[^.:!]*$/u;
const ACTIVITY = /\b(?!(?:cloth|stock|str|spr|someth|anyth|noth|legg|earr|th)ings?\b)\p{L}{3,}ing\b/iu;
const OCCASION =
  /\b(?:day|week|night|trip|visit|walk|hunt|party|show|fair|festival|parade|concert|assembly|lesson|class|session|workshop|club|test|check|drill|match|race|sale|meeting|holiday|break|closed?|begins?|starts?|ends?|opens?|due)\b/i;

/** Starts as the name of a thing does: "A baby picture", "2 apples". */
export const namesAThing = (text: string): boolean => COUNTED.test(text) || /^\d+ \p{Ll}/u.test(text);

export const readsAsThings = (text: string): boolean =>
  namesAThing(text) ||
  givesAnOrder(text) ||
  (LISTED.test(text) && !ACTIVITY.test(text.split(/\W/, 1).join()) && !/\d[:.]\d\d|\d ?[ap]m/.test(text));

/** Names an occasion or an activity, or is capitalised as a name is. */
export const readsAsEvent = (text: string): boolean =>
  !COUNTED.test(text) &&
  !givesAnOrder(text) &&
  (OCCASION.test(text) ||
    (ACTIVITY.test(text) && !text.includes(',')) ||
    /^\p{Lu}\p{Ll}\S* (?:\S+ )?\p{Lu}\p{Ll}{2}/u.test(text));

export const namesAPerson = (text: string): boolean =>
  /^(?:mrs?|ms|miss|mx|dr|sr|fr|rev|coach|nurse|teacher|officer)\.? \p{L}/iu.test(text);

export const isPartOfDay = (text: string): boolean =>
  /^(?:morning|afternoon|evening|all day|[ap]\.?m\.?)$/i.test(text);

/** A word that leans a header towards things to bring, though it is no proof alone. */
export const hintsAtThings = (header: string): boolean =>
  /\b(?:bring|wear|send|pack|(?:back|book ?)?(?:bag|pack)|have|take|carry|turn in|submit|contribut|shar(?:e|ing)|donat|prop|gear|dress|costume|ingredient|food|item|thing|stuff|object|essential|require|home|help|join in|ready|extras|checklist)/i.test(
    header,
  );
