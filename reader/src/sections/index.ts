import { REASONS } from '../language/index.ts';
import { doubtBetween } from './doubts.ts';
import type { Draft } from './drafts/draft.ts';
import { draftsOf } from './drafts/index.ts';
import { mergeDrafts } from './merge.ts';
import type { Notice } from './notice.ts';
import type { Statement } from './statement.ts';
import type { Day } from './when/days.ts';

export { describeNotice } from './notice.ts';
export { statementsOf } from './outline.ts';
export { toSections, unusedLinesOf } from './results.ts';
export { fromIso } from './when/days.ts';

/** What is over by the notice's own date is news, not a plan. If that is everything, the notice is an old one: keep it, and say so. */
function withoutPast(drafts: Draft[], now: Day): Draft[] {
  const isOver = ({ day, lastDay, isHistory }: Draft): boolean =>
    day !== null && (lastDay ?? day) < now + Number(isHistory);
  const current = drafts.filter((draft) => !isOver(draft));
  if (current.some(({ day }) => day !== null)) return current;
  const plans = drafts.filter(
    (draft) =>
      !(
        isOver(draft) &&
        (draft.isHistory || (draft.statements[0].prose && draft.time === null && draft.items.length === 0))
      ),
  );
  return plans.map((draft) =>
    isOver(draft)
      ? { ...draft, doubts: [...draft.doubts, doubtBetween('ambiguous-date', REASONS.passed)] }
      : draft,
  );
}

/** The notice's entries, in the order of their dates. */
export function assemble(statements: Statement[], notice: Notice): Draft[] {
  let previous: Day | undefined;
  const drafts = statements.flatMap((statement) => {
    const made = draftsOf(statement, notice, previous);
    previous = made.findLast(({ day, isHistory }) => day !== null && !isHistory)?.day ?? previous;
    return made;
  });
  const merged = mergeDrafts(withoutPast(drafts, notice.setting.now), notice);
  return merged.toSorted((a, b) => (a.day ?? Number.MAX_VALUE) - (b.day ?? Number.MAX_VALUE));
}
