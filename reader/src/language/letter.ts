/** The furniture of a letter or newsletter, as against its news. */
import { nouns } from './grammar/vocabulary.ts';
import { anyOf } from './spans.ts';

const SALUTATION =
  /^(?:\S+ \S+ \/ )?(?:dear|hi|hello|hey|howdy|greetings|good (?:morning|afternoon)|kia ora|t[eē]n[aā] koutou|to(?: the| all)? (?:parents|families)|to:|attention|attn)\b/i;
const SIGN_OFF =
  /^(?:yours|sincerely|(?:kind|best|warm|warmest) (?:regards|wishes)|regards|warmly|cheers|many thanks|with (?:thanks|gratitude|best wishes)|thank you,|thanks,|ng[aā] mihi)\b[^.]{0,30}$/i;
const FORM = anyOf(
  /_{3,}|\.{6,}|…{2,}|[☐□✂]|\( \)/,
  /^I (?:\/ ?we )?(?:do |do not |hereby )?(?:give|consent|enclose|agree|confirm|would like to (?:order|attend|book))\b/,
  /^(?!.*\?)(?:I\b.{0,60})?my (?:child|son|daughter)\b.{0,40}\b(?:may|can|will|has)\b/,
);
const CONTACT = /\b(?:tel|phone|ph|fax)\b\W*\d|\w@\w|\bwww\.|\d{3,5}[- ]\d{3}[- ]?\d{3,4}\b/i;
/** Capitalised words that end in a word for a school. "Mrs Lee's Kindergarten" is a class. */
const SCHOOL_NAME =
  /(?:\p{Lu}[\p{L}.'&-]*(?<!\b(?:Mrs?|Ms|Miss)\.? \w+'s|Dear|Forest(?= School)|Outdoor|Summer|No|NO) (?:(?:of|and|&|de) )?){1,6}(?:School|Academy|Elementary|Primary|Nursery|Kindergarten|Kinder|Kindy|Pre-?school|Cent(?:re|er)|College|Daycare|Montessori|District|Infants|Juniors|SCHOOL|ACADEMY|ELEMENTARY|NURSERY|KINDER(?:GARTEN)?|PRESCHOOL|CENT(?:RE|ER))\b|\b(?:Scoil|Ysgol|[EÉ]cole)(?: \p{Lu}\p{L}+)+/gu;
const ISSUED = /\b(?:date|dated|issued|printed|sent(?: home)?|published|updated|week ending)(?: on)?\W*$/i;
const HEADING_FILLER =
  nouns(`a an the of for your our from to and & in at on this next is are s what what's whats up coming upcoming important key date diary
  calendar mark save event news note notice reminder remember information info detail other general
  announcement update look looking ahead glance peek week month term year happening schedule newsletter bulletin letter
  please following few quick friendly thing more also finally lastly principal principal's head headteacher headteacher's director
  director's desk message office school class classroom home parent all everyone autumn fall winter spring summer weekly monthly don't forget
  family new one bit paperwork admin housekeeping re subject room holiday these guide attachment overview plan planner list sometime soon p.s ps nb n.b help wanted needed request big`);
const NAMES_NEWSLETTER =
  /\b(?:news|newsletter|bulletin|updates?|chronicle|gazette|round-?up|p[aā]nui|happenings|reminders|(?:note|message|word|letter) (?:from|for)|odds and ends|bits and|(?:weekly|monthly)$)\b/i;

export const isSalutation = (text: string): boolean => text.length < 90 && SALUTATION.test(text);
export const isSignOff = (text: string): boolean => SIGN_OFF.test(text);
/** Part of a slip that the parent fills in. */
export const isFormLine = (text: string): boolean => FORM.test(text);
/** "☐ I can help", where OCR may take the "I" for a digit. */
export const isReplyChoice = (text: string): boolean => /^[☐□] ?[I1l] [a-z]/.test(text);
export const isContactLine = (text: string): boolean => CONTACT.test(text);
export const schoolNamesIn = (text: string): string[] => text.match(SCHOOL_NAME) ?? [];
/** "From: ..." and "Subject: ...", which head a memo or a printed e-mail. */
export const isMailHeader = (text: string): boolean => /(?:^|\s)(?:From|To|Subject|Sent|Cc):/.test(text);
/** The day and minute that a browser prints in the margin. */
export const opensWithTimestamp = (text: string): boolean =>
  /^\d\d?\/\d\d?\/(?:20)?\d\d, \d\d?:\d\d(?: [AP]M)?(?: |$)/.test(text);
/** The words before a date say that it is the notice's own. */
export const introducesIssueDate = (before: string): boolean => ISSUED.test(before);
/** The notice tells its reader that brackets hold things to bring. */
export const putsItemsInBrackets = (text: string): boolean =>
  /\b(?:bring|send|need)[^.]*\bin (?:brackets|parentheses)/i.test(text);

export const namesNewsletter = (text: string): boolean => NAMES_NEWSLETTER.test(text);
/** "Our ref: 27/041", "Circular No. 23". */
export const isReference = (text: string): boolean =>
  /^(?:(?:our )?ref\b|(?:circular|notice|issue) (?:no\b|\d)|(?:date|from|to):)/i.test(text);

/** A heading such as "Dates for your diary", which could stand over anything. */
export const isGenericHeading = (text: string): boolean =>
  NAMES_NEWSLETTER.test(text) ||
  /^(?:hosted|presented|sponsored|organi[sz]ed|brought to you) by\b|\bpresents$/i.test(text) ||
  (text.toLowerCase().match(/\p{L}[\p{L}'.]*/gu) ?? []).every((word) =>
    HEADING_FILLER.has(word.replace(/\.$/, '')),
  );

/** "Important dates" and "Coming up", where "Date" only labels a column. */
export const headsDiary = (text: string): boolean =>
  /\b(?:dates|events|calendar|diary|(?:up)?coming|ahead|reminders)\b/i.test(text) && isGenericHeading(text);

/** The line is the school's name and little else. */
export const isSchoolName = (text: string): boolean =>
  schoolNamesIn(text).some((name) => name.length > text.length / 2) &&
  !/\b(?:news|calendar|dates|schedule)|:/i.test(text);

/** A line without the number, letter or symbol that lists it. */
export const withoutMarker = (line: string): string =>
  line
    .replace(/^\[\w+\] /, '')
    .replace(/^(?:(?:\(?(?:\d{1,2}|[a-h]|[IVX]{1,4})[.)](?= (?!\d+\.))|[^\p{L}\d\s"'($£€@]+)\s*)+/u, '')
    .replace(/\s[-–*★]+$/, '');

/** The words before "teacher" in a signature such as "Miss Roe, Year 2 teacher". */
export const classTaughtIn = (text: string): string =>
  /^(.{0,50}) (?:class )?(?:teachers?|team)$/i.exec(text)?.[1] ?? '';

/** The year of "2028 Term Dates" or "School Calendar 2028". */
export const yearOfCalendar = (text: string): number | undefined =>
  Number(
    /^(?=.*(?:term dates|closures|(?:school|academic|holiday) (?:calendar|schedule))\b)(?:(20\d\d) \D+|\D+ (20\d\d))$/i
      .exec(text)
      ?.slice(1)
      .join(''),
  ) || undefined;
