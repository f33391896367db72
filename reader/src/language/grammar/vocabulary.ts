type Vocabulary = ReadonlySet<string>;

export const words = (list: string): Vocabulary => new Set(list.trim().split(/\s+/));

const withS = (word: string): string[] => [word, `${word}s`, `${word}es`, word.replace(/y$/, 'ies')];

/** Singular and plural. */
export const nouns = (list: string): Vocabulary => new Set([...words(list)].flatMap(withS));

/** Every regular form. Irregular forms are listed beside their verbs. */
export const verbs = (list: string): Vocabulary =>
  new Set(
    [...words(list)].flatMap((verb) => {
      const stems = [verb.replace(/e$/, ''), verb, verb + verb.slice(-1)];
      return [
        ...withS(verb),
        verb.replace(/y$/, 'ied'),
        ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`]),
      ];
    }),
  );

export const BE = words("be is are am was were been being 's 're 'm");
export const MODALS = words("will 'll shall should must can could may might would 'd ought wo ca");
export const NEGATIONS = words("not n't never no cannot nothing nobody none neither nor");
export const COURTESIES = words('please kindly');
export const POSSESSIVES = words('my your his her its our their');

/** The readers and their children. */
export const PEOPLE =
  nouns(`you ye they them he she child children kid kiddo student pupil learner son daughter baby toddler youngster
  tamariki boy girl grader class everyone everybody anyone each all one those family parent carer caregiver guardian whānau whanau grown-up
  adult guest friend grandparent mum mom dad sibling volunteer helper chaperone visitor people member group team choir
  driver partner brother sister leaver yourself yourselves`);
/** Those, and children by what they are doing. As an object, "runners" or "reader" would be a thing. */
export const FAMILY: Vocabulary = new Set([
  ...PEOPLE,
  ...nouns(`camper participant performer singer player swimmer dancer scholar senior junior adventurer explorer scientist artist musician
    athlete graduate runner reader walker attendee tot`),
]);
/** The writers. */
export const SCHOOL = nouns(
  'we i us me school staff teacher office kitchen nursery centre center pta pto academy preschool',
);

export const TIME_NOUNS = nouns(
  'day morning afternoon evening night week weekend month term year time hour minute date semester while',
);
