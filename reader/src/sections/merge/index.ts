import { isProse, type Draft } from '../drafts/draft.ts';
import type { Notice } from '../notice/index.ts';
import { withAdditions } from './additions.ts';
import { withBreaksInRepeats } from './breaks.ts';
import { ALL, likeness } from './likeness.ts';
import { mergeRepeats } from './repeats.ts';

/** Once a table has given each class its own entry, the one for everyone would only repeat them. */
const isReplaced = (event: Draft, all: Draft[]): boolean =>
  isProse(event) &&
  !event.targets?.length &&
  all.filter(
    (row) => row.day === event.day && row.targets?.length && !isProse(row) && likeness(event, row) > ALL,
  ).length > 1;

/** One draft for each event, with all that the notice says of it anywhere. */
export function mergeDrafts(drafts: Draft[], notice: Notice): Draft[] {
  const events = mergeRepeats(withBreaksInRepeats(drafts.filter(({ kind }) => kind !== 'addition')));
  const additions = drafts.filter(({ kind }) => kind === 'addition');
  return withAdditions(events, additions, notice).filter((event, _, all) => !isReplaced(event, all));
}
