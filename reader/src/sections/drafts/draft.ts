import type { Band, ReadingDoubt } from '@newsletter/shared';
import type { Sentence, Title } from '../../language/index.ts';
import type { Part, Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';

/** One sentence of a statement, parsed. */
export interface Said {
  part: Part;
  read: Sentence;
  /** It opens its part. */
  isFirst: boolean;
}

/** An entry before it has been merged with the other mentions of its event. */
export interface Draft {
  /** An `addition` has no date of its own, and only adds to an event named elsewhere. */
  kind: 'event' | 'deadline' | 'addition';
  day: Day | null;
  lastDay: Day | null;
  time: string | null;
  title: Title;
  details: string[];
  items: string[];
  /** Null where nothing near it says who it is for. */
  targets: Band[] | null;
  doubts: ReadingDoubt[];
  /** How well the print and the wording bear it out, from 0 to 1. */
  evidence: number;
  daily: boolean;
  movedFrom: Day | null;
  cancelled: boolean;
  /** It is told in the past tense. */
  isHistory: boolean;
  statements: [Statement, ...Statement[]];
}
