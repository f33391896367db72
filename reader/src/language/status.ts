const UNCONFIRMED =
  /\bT\.?B\.?[ACD]\b|\bto be (?:confirmed|announced|determined|decided|advised|arranged|scheduled|finali[sz]ed)\b|\b(?:provisional|tentative)(?:ly)?\b/i;

/** The notice says that the date is not settled. */
export const isUnconfirmed = (text: string): boolean => UNCONFIRMED.test(text);
