/** Small turns of phrase that tie a sentence to the ones around it. */

/** "For the concert, ..." says for itself which event it is about. */
export const namesItsOccasion = (text: string): boolean => /^(?:for|at|during) (?:the|our)\b/i.test(text);
export const goesOnAboutThem = (text: string): boolean =>
  /^(?:[\w']+,? ){0,6}(?:they|their|she|he|it)\b/i.test(text);
export const speaksOfDate = (text: string): boolean => /\b(?:date|day)\b/i.test(text);
export const limitsAudience = (text: string): boolean => /\bonly\b|^(?:for|open to)\b/i.test(text);
export const setsLimit = (text: string): boolean => /\b(?:by|before)\b/i.test(text);
/** A list of things that says more than their names. */
export const qualifiesThings = (text: string): boolean => /[(.]|\b(?:for|if|no|with)\b/i.test(text);
export const spansTime = (printed: string): boolean => /\d.*(?:[-–~]|to).*\w/.test(printed);
/** A heading that asks for something is a sentence in large print. */
export const isRequest = (text: string): boolean =>
  /^(?:.*[.!] )?(?:please )?(?:bring|wear)\b.{8}/i.test(text);
export const isDateToCome = (text: string): boolean =>
  /^(?:dates? )?\W*(?:tb[acd]|to be \w+)\W*$/i.test(text);
export const mayHoldDate = (text: string): boolean => /\d|day\b|tomorrow/i.test(text);
export const numbersWeek = (text: string): boolean => /\bweek \d/i.test(text);

const BARE_DAY =
  /^(?<day>\d\d?(?:st|nd|rd|th)?(?:\s?[-–&,]\s?\d\d?(?:st|nd|rd|th)?)*)(?:\s*[-–—:]\s*|\s+)(?<rest>\p{Lu}.*)$/u;

/** "19th - Skate Night", as it stands under a month's name. */
export function splitBareDay(text: string): { day: string; rest: string } | undefined {
  const { day, rest } = BARE_DAY.exec(text)?.groups ?? {};
  return day && rest ? { day, rest } : undefined;
}
export const endsInTurningPoint = (title: string): boolean => / (?:begin|start)s?$/.test(title);
