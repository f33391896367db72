import model from 'wink-eng-lite-web-model';
import winkNLP, { type PartOfSpeech } from 'wink-nlp';

export type { PartOfSpeech };

const nlp = winkNLP(model, ['pos']);
const lexicon = nlp.readDoc('');

export const isKnownWord = (word: string): boolean => !lexicon.isOOV(word);

/** The part of speech of each word of a sentence. The words must be plain: letters only, or one mark. */
export function tagWords(words: readonly string[]): PartOfSpeech[] {
  const tagged = nlp.readDoc(words.join(' ')).tokens();
  const [pieces, tags] = [tagged.out(), tagged.out(nlp.its.pos) as PartOfSpeech[]];
  let piece = 0;
  return words.map((word) => {
    const tag = tags[piece] ?? 'NOUN';
    // The tagger cuts a few words in two, such as "gonna".
    for (let length = 0; length < word.length && piece < pieces.length; piece++)
      length += pieces[piece]?.length ?? 0;
    return tag;
  });
}
