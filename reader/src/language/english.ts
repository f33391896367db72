const COMMON = new Set(
  `the and of to for is are will be on at with your our you we please this that from by have has not all school day children child
  class bring dear parents no date time week term year grade it as or`.split(/\s+/),
);
/** Small words of other languages that share our alphabet, none of which is English. */
const FOREIGN = new Set(
  `de la el los las del que y para por con una un su sus les le des du et est pour vous nous dans au aux der das und ist wir sie mit für den
  zu il di che della não os da uma het een van voor och att är på się nie ve bir için và của các yang dan untuk ang mga ng yr`.split(
    /\s+/,
  ),
);
const ENOUGH_WORDS = 15;

/** Whether a page can be read as English. A short page, or one in two languages, is given the benefit of the doubt. */
export function isEnglish(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const english = words.filter((word) => COMMON.has(word)).length;
  const foreign = words.filter((word) => FOREIGN.has(word) || !/\p{Script=Latin}/u.test(word)).length;
  return words.length < ENOUGH_WORDS || foreign < words.length / 10 || english > foreign / 3;
}
