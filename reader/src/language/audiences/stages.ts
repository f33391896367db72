import { countFrom } from '../numbers.ts';
import { pattern, type Recogniser } from '../spans.ts';
import { agesIn } from './ages.ts';
import { INFANT, KINDERGARTEN, type Levels } from './levels.ts';

/** The ages that often follow a room's name, as in "Toddlers (2-3)", outrank the name. */
const stage = (names: string, meaning: Levels): Recogniser<Levels> => ({
  pattern: pattern`\b(?<name>${names})(?![a-z])(?:\s\((?<ages>\d\s?(?:[-–~]|to)\s?\d)\))?`,
  read: ({ name = '', ages }, { after }) => {
    if (ages) return { levels: agesIn(ages) };
    const isOtherSense = /^(reception|prep|foundation|baby|infant|k|pk|sk|tk|jk)$/.test(name);
    const namesPlace = /^\s(school|desk|area|office|and\snursery|rhymes?|academy)\b/i.test(after);
    return isOtherSense || namesPlace ? null : meaning;
  },
});

export const stages: Recogniser<Levels>[] = [
  stage(
    String.raw`(?:junior|senior)(?:\s(?:&|and)\s(?:junior|senior))?\sinfants?|pre[-\s]?k(?:indergarten)?(?:\s?[34]\b)?|kindergarte?ners?|kinders|pre-?schoolers?|pre-?primary|eyfs|vpk|[jstp]k|(?:[lu]|(?<!\d\s?))kg|k[123]|n[12]|fs[12]|new\sentrants?`,
    { levels: [KINDERGARTEN] },
  ),
  stage(
    String.raw`kindergartens?|kinder|kindy|kindies|pre[-\s]?school|nursery|reception|preps?|foundation(?:\sstage)?|early\syears|(?<![\d.-])k(?![.'])`,
    { levels: [KINDERGARTEN], loose: true },
  ),
  stage(
    String.raw`toddlers?|babies|infants|(?:baby|infant)\s(?:room|class|group)s?|infant(?=\s?(?:$|[/&(]))`,
    {
      levels: [INFANT],
      loose: true,
    },
  ),
  stage(String.raw`elementary\s(?:schools|(?:school\s)?(?:students|only))`, {
    levels: countFrom(KINDERGARTEN, 5),
  }),
  stage(String.raw`middle\sschool(?:s|ers|\sstudents|\sonly)`, { levels: countFrom(6, 8) }),
  stage(String.raw`high\sschool(?:s|ers|\sstudents|\sonly)`, { levels: countFrom(9, 12) }),
];

/** "Whole school", "all year groups", "Everyone". */
export const everyone: Recogniser<Levels> = {
  pattern: pattern`
    \b(?:(?:whole|entire)[-\s](?:school|cent(?:re|er)|nursery)|school-?wide|all[-\s](?:school|grades|years|year\s(?:groups|levels)|levels|classes|rooms|ages|groups)|
    every\s(?:year|grade|class|room)(?=\s(?:are|is|will))|(?<loose>every(?:one|body)|all\s(?:of\sour\s|our\s)?(?:families|students|pupils|children)|^all$))\b`,
  read: ({ loose }) => ({ levels: [], loose: Boolean(loose) }),
};
