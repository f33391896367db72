/** Labels, as in "Date: 5 May", and the headers of columns. */
import { isGenericHeading } from './letter.ts';
import { namesFallback } from './standing/certainty.ts';
import { topicOf, type Topic } from './tables/index.ts';

export type Label = 'when' | 'what' | 'who' | 'bring' | 'leave' | 'note';

export interface Labelled {
  label: string;
  introduces: Label;
  /** Empty where the lines below hold it. */
  value: string;
}

const LABELS: Partial<Record<Topic, Label>> = {
  who: 'who',
  what: 'what',
  note: 'note',
  remark: 'note',
  place: 'note',
  cost: 'note',
  meal: 'note',
};
const NOT_TO_BRING =
  /^(?:please )?(?:what |things |items )?(?:not to|do not|don't|leave|we (?:cannot|can't|will provide|provide))\b(?! forget| miss)/i;
const LEAVE_BEHIND =
  /\b(?:not|don't|never|no|leave|avoid|prohibited|banned|cannot|provided?|supplied|supply)\b(?! forget)/i;
const ASKS_FOR_THINGS =
  /\b(?:bring|wear|pack|packing|send|needs?(?! to know)|needed|kit list|checklist|supplies|equipment|prepare|required)\b/i;
const POINTS_BELOW =
  /:$|\b(?:the following|as follows|these (?:items|things)|(?:items|things) below)\b[^.]*\.?$/i;
const MOST_LABEL_WORDS = 7;
const LONGEST_LONE_LABEL = 50;

/** What a label such as "Date", "Dress code" or "Leave at home" introduces. */
export function labelOf(text: string): Label | undefined {
  if (NOT_TO_BRING.test(text)) return 'leave';
  if (/^(?:re|subject)$/i.test(text)) return 'what';
  if (/^for$/i.test(text)) return 'who';
  if (namesFallback(text) || /\bdates\b.*\b(?:remember|diary|note)/i.test(text)) return undefined;
  if (/^(?:when|what time) (?:is|are|do|does|will)\b/i.test(text)) return 'when';
  if (/^(?:where|how much|how) (?:is|are|do|does|will)\b/i.test(text)) return 'note';
  const topic = topicOf(text);
  if (topic === 'date' || topic === 'time') {
    const headsList = isGenericHeading(text) && /\w \w+s\b/.test(text);
    return !headsList && /^(?:\w+ ){0,2}\w+(?: (?:&|and|\/) \w+)?$/.test(text) ? 'when' : undefined;
  }
  if (topic === 'bring') {
    const namesEvent =
      /(?<!\b(?:the|each|every)) (?:day|week|night)$/i.test(text) && !/\b(?:for|on|this|next)\b/i.test(text);
    return namesEvent || /\b(?:help|volunteers?|helpers?|to know)\b/i.test(text) ? undefined : 'bring';
  }
  return topic && LABELS[topic];
}

/** Splits "Date: 5 May" and "Paperwork: the form ..." at the colon. */
export function splitLabel(line: string): { label: string; value: string } | undefined {
  const match =
    /^(?<label>\p{L}[\p{L}\d'&/ ()-]{0,45}?)\s*(?::(?<!\d:(?=\d\d))|(?<=^(?:when|where|who|what))\?)\s*(?<value>.*)$/isu.exec(
      line,
    );
  const { label = '', value = '' } = match?.groups ?? {};
  return match && label.split(' ').length <= MOST_LABEL_WORDS ? { label, value } : undefined;
}

/** Splits "Wheels Day – bring a bike ..." at the dash. */
export function splitAtDash(line: string): { label: string; value: string } | undefined {
  const [, label, value] = /^(\p{Lu}[^.!?,–—]{2,35}?) [-–—] (.+)$/su.exec(line) ?? [];
  return label && value ? { label, value } : undefined;
}

/** A line as a known label and its value. With no colon, only a line that stands out or asks a question is a label. */
export function readLabel(line: string, standsOut: boolean): Labelled | undefined {
  const mayStandAlone =
    line.length < LONGEST_LONE_LABEL &&
    !/[.!]$/.test(line) &&
    (standsOut || /^(?:what|things|items)\b|\?$/i.test(line));
  const split =
    splitLabel(line) ?? (mayStandAlone ? { label: line.replace(/\?$/, ''), value: '' } : undefined);
  const introduces = split && labelOf(split.label);
  if (!split || !introduces) return undefined;
  // Alone, "Trip" and "Year group" are headings.
  const isHeading =
    split.value === '' && (introduces === 'what' || introduces === 'who') && !/^(?:what|who)\W*$/i.test(line);
  const headsOtherNews =
    split.value === '' && standsOut && introduces === 'note' && isGenericHeading(split.label);
  return isHeading || headsOtherNews ? undefined : { ...split, introduces };
}

/** A sentence such as "Your child will need:" hands over to the list below it. */
export function listIntroducedBy(text: string): 'bring' | 'leave' | undefined {
  if (!POINTS_BELOW.test(text) || !ASKS_FOR_THINGS.test(text)) return undefined;
  return LEAVE_BEHIND.test(text) ? 'leave' : 'bring';
}

/** The list in "Attire: PE kit and cap", wherever in a sentence it starts. */
export function labelledListIn(text: string): string | undefined {
  const [, label = '', list] = /(?:^|[(.] ?)([\w ']{3,25}): (.+)/.exec(text) ?? [];
  return label && labelOf(label) === 'bring' ? list : undefined;
}

export const labelsTime = (label = ''): boolean => /time|start/i.test(label);
export const labelsReminder = (label = ''): boolean => /^reminders?:?$/i.test(label);
export const labelsEnd = (label = ''): boolean =>
  /\b(?:end|finish|return|back|until|(?<!early )dismiss|pick[- ]?up|home ?time)/i.test(label) &&
  !/^(?:start|depart|leave|arriv)/i.test(label);
export const labelsDate = (label = ''): boolean => /date|deadline/i.test(label);
/** "Notes" and "Remarks" could hold anything, and say nothing themselves. */
export const labelsRemark = (label = ''): boolean =>
  /^(?:notes?|remarks?|comments?|reminders?|details?|others?|info\w*|when|date)?:?$/i.test(label);
/** Under "Time", a bare "930" or "2" is an hour. */
export const asTime = (text: string, label?: string): string =>
  labelsTime(label) && /^\d\d?(?:[.:]?\d\d)?(?: ?[-–] ?\d\d?)?$/.test(text) ? `at ${text}` : text;

const BARE_DAY =
  /^(?<day>\d\d?(?:st|nd|rd|th)?(?:\s?[-–&,]\s?\d\d?(?:st|nd|rd|th)?)*)(?:\s*[-–—:]\s*|\s+)(?<rest>\p{Lu}.*)$/u;

/** "19th - Skate Night", as it stands under a month's name. */
export function splitBareDay(text: string): { day: string; rest: string } | undefined {
  const { day, rest } = BARE_DAY.exec(text)?.groups ?? {};
  return day && rest ? { day, rest } : undefined;
}
