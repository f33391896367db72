import type { Band } from '@newsletter/shared';
import type { Title } from '../../language/index.ts';
import type { Doubt } from '../doubts.ts';
import type { Statement } from '../statement.ts';
import type { Day } from '../when/days.ts';

/** An entry before it has been merged with the other mentions of its event. */
export interface Draft {
  /** An `addition` has no date of its own, and only adds to an event named elsewhere. */
  kind: 'event' | 'deadline' | 'addition';
  day: Day | null;
  lastDay: Day | null;
  /** It is one week of a repeat. */
  isRepeat: boolean;
  time: string | null;
  title: Title;
  details: string[];
  items: string[];
  /** Null where nothing near it says who it is for. */
  targets: Band[] | null;
  /** About its date and its meaning. */
  doubts: Doubt[];
  timeDoubts: Doubt[];
  daily: boolean;
  movedFrom: Day | null;
  cancelled: boolean;
  /** It is told in the past tense. */
  isHistory: boolean;
  statements: [Statement, ...Statement[]];
}

export const isProse = ({ statements }: Draft): boolean => statements.every(({ prose }) => prose);
