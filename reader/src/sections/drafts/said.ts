import { asTime, parse, splitSentences, type Sentence } from '../../language/index.ts';
import type { Part, Statement } from '../statement.ts';

/** One sentence of a statement, parsed. */
export interface Said {
  part: Part;
  read: Sentence;
  /** It opens its part. */
  isFirst: boolean;
}

export const saidIn = ({ parts }: Statement): Said[] =>
  parts.flatMap((part) => {
    const isValue = part.role === 'when' || part.role === 'who';
    const texts = isValue ? [asTime(part.text, part.label)] : splitSentences(part.text);
    return texts.map((text, index) => ({ part, read: parse(text), isFirst: index === 0 }));
  });
