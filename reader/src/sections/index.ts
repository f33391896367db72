import { REASONS } from '../language/index.ts';
import { doubtBetween } from './doubts.ts';
import type { Draft } from './drafts/draft.ts';
import { draftsOf } from './drafts/index.ts';
import { mergeDrafts } from './merge/index.ts';
import type { Notice } from './notice/index.ts';
import type { Statement } from './statement.ts';
import type { Day } from './when/days.ts';
import type { Setting } from './when/resolve.ts';

export { describeNotice } from './notice/index.ts';
export { statementsOf } from './outline.ts';
export { titleOfNotice, toSections } from './results.ts';
export { unusedLinesOf } from './unusedLines.ts';
export { fromIso } from './when/days.ts';

/** A sentence about a day further off than this is small print. */
const FURTHEST_PLAN = 600;

/** What is over by the notice's own date is news, not a plan. If an undated notice has nothing else, it is an old one: keep it, and say so. */
function withoutPast(drafts: Draft[], { now, hasOwnDate }: Setting): Draft[] {
  const isOver = ({ day, lastDay, isHistory }: Draft): boolean =>
    day !== null && (lastDay ?? day) < now + Number(isHistory);
  const current = drafts.filter((draft) => !isOver(draft));
  if (hasOwnDate || current.some(({ day }) => day !== null)) return current;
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
  const inReach = drafts.filter(
    ({ day, statements }) => !statements[0].prose || (day ?? 0) < notice.setting.now + FURTHEST_PLAN,
  );
  const merged = mergeDrafts(withoutPast(inReach, notice.setting), notice);
  return merged.toSorted((a, b) => (a.day ?? Number.MAX_VALUE) - (b.day ?? Number.MAX_VALUE));
}
