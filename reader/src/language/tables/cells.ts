/** "The same as above". A photo reads the mark in several ways. */
export const isDitto = (text: string): boolean =>
  /^[-–—\s]*(?:["“”„〃″]|['’‘`,]{2}|ditto|do\.|same|(?:same )?as (?:above|before))[-–—.\s]*$/i.test(text);

/** Says only that there is nothing here. */
export const isBlank = (text: string): boolean =>
  !isTick(text) &&
  /^[^\p{L}\p{N}]*(?:n\/?a|nil|none|nothing(?: (?:needed|required|planned))?)?[^\p{L}\p{N}]*$/iu.test(text);

/** Says that its row applies to its column. A photo reads ✓ as < or v, and ○ as o. */
export const isTick = (text: string): boolean => /^(?:[✓✔☑√<●○◯◎×xvo]|yes)$/iu.test(text);

export const isExShaped = (text: string): boolean => /^[x×]$/i.test(text);

export const isCross = (text: string): boolean => /^(?:[✗✘]|no)$/iu.test(text);

/** A day like any other, which needs no entry. */
export const isRoutine = (text: string): boolean =>
  /^(?:(?:normal|regular|usual|ordinary) (?:\w+ ){0,2}?(?:lessons|classes|day|timetable|schedule|routine|program(?:me)?)|(?:\w+ ){1,2}as (?:normal|usual)|no (?!school|class|kinder|pre|nursery|student|pupil|care|uniform|bus)\w+ this week|no (?:test(?:ing|s)?|events?|activit(?:y|ies)|exams?|papers?))\W*$/i.test(
    text.replace(/\s+/g, ' '),
  );

export const givesAnOrder = (text: string): boolean =>
  /^(?:please|bring|wear|send|pack(?!ed)|dress (?:up|as|in|for)|come|remember|don'?t|do not|byo)\b/i.test(
    text,
  );

/** Adds to the event above it, and does not name another. */
export const addsToEvent = (text: string): boolean =>
  givesAnOrder(text) ||
  /^(?:\(|(?:needs?|we|you|your|all|(?:parents|families) (?:are )?welcome|materials?|cost|in|at|from|with|meet at|nothing|no (?!school))\b)/i.test(
    text,
  ) ||
  (/\b(?:hall|gym|room|field|playground|library|cafeteria|church|centre|center|welcome|please|only|needed|required|provided|tickets?)\W*$/i.test(
    text,
  ) &&
    text.split(' ').length <= 3);

export const namesAMenu = (title: string): boolean =>
  /(?<!(?:homework|learning) )\bmenus?\b|\b(?:lunch|meal|dinner)s? (?:plan|calendar|choices)\b/i.test(title);

export const listsBirthdays = (title: string): boolean =>
  /^(?:\S+ )?birthdays(?: (?!and|&)\S+){0,2}$/i.test(title);

export const shutsSchool = (text: string): boolean => /\b(?:no school|closed)\b/i.test(text);

/** The one kind of entry on a menu that is not food. */
export const changesTheDay = (text: string): boolean =>
  shutsSchool(text) || /\b(?:holiday|break|inset|half.term|early (?:release|dismissal))\b/i.test(text);

/** The short forms that head a calendar's columns, from Sunday. */
const WEEKDAY_INITIALS = [/^su?/i, /^m/i, /^tu?/i, /^w/i, /^(?:th?|r)/i, /^f/i, /^sa?/i];

export const isInitialOf = (text: string, weekday: number): boolean =>
  text.length <= 2 && WEEKDAY_INITIALS[weekday]!.test(text);

export const isPartOfDay = (text: string): boolean =>
  /^(?:morning|afternoon|evening|all day|[ap]\.?m\.?)$/i.test(text);

export const isPrice = (text: string): boolean => /^[$£€] ?[\d,.]+$/.test(text);

export const isAmount = (text: string): boolean => /^[\d,.]+ ?%$|^(?:\d{3,}|\d+,\d{3})$/.test(text);

export const isDuration = (text: string): boolean =>
  /^(?:[\d.]+ ?(?:h|hr|hour|m|min|minute)s?\b ?)+$/i.test(text);
