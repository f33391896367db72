import { namesClosure, REASONS, thingCalledOffIn } from '../../language/index.ts';
import { changesTheDay } from '../../language/tables/index.ts';
import { doubtBetween } from '../doubts.ts';
import type { Draft } from '../drafts/draft.ts';
import { covers } from '../when/occurrences.ts';
import { reachSameChild, shareNamed, SOME } from './likeness.ts';

function callsOff({ title, cancelled }: Draft, week: Draft): boolean {
  const name = cancelled ? title.text : thingCalledOffIn(title);
  return name !== undefined && shareNamed(name, week.title.text) > SOME;
}

const mayInterrupt = ({ title, cancelled }: Draft): boolean =>
  cancelled || namesClosure(title) || changesTheDay(title.text) || thingCalledOffIn(title) !== undefined;

/** A weekly repeat loses the weeks that the notice calls off, and is in doubt on any other day that is off. */
export function withBreaksInRepeats(drafts: Draft[]): Draft[] {
  const breaks = drafts.filter((draft) => !draft.isRepeat && mayInterrupt(draft));
  return drafts.flatMap((draft) => {
    if (!draft.isRepeat) return draft;
    const met = breaks.filter((off) => covers(off, draft.day) && reachSameChild(off, draft));
    if (met.some((off) => callsOff(off, draft))) return [];
    const doubts = met.map(({ title }) => doubtBetween('ambiguous-date', REASONS.inBreak(title.text)));
    return { ...draft, doubts: [...draft.doubts, ...doubts] };
  });
}
