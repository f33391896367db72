/** Review's list: the cards under their headings, then the lines that were left unused. */
import type { UnusedLine } from '@newsletter/shared';
import { isEqual } from '../../isEqual';
import { type Group, groupOf, GROUPS, type Outcome } from './outcomes';

export type ReviewRow = { key: string } & (
  | { type: 'heading'; group: Group; outcomes: Outcome[] }
  | { type: 'card'; outcome: Outcome }
  | { type: 'add' }
  | { type: 'unused-heading' }
  | { type: 'unused'; line: UnusedLine }
);

export type Places = Record<string, Group>;

/** A card that is being edited, or has just been settled, stays where it is and does not jump from under the thumb. */
export function placesOf(outcomes: readonly Outcome[], before: Places, openIds: readonly string[]): Places {
  const places = outcomes.map((outcome): [string, Group] => {
    const { id } = outcome.card;
    const [was, group] = [before[id], groupOf(outcome)];
    const isSettled = (was === 'check' || was === 'changes') && group !== 'unmatched' && group !== 'check';
    const isDecided = was === 'known' && outcome.repeats.length > 0;
    return [id, was && (isSettled || isDecided || openIds.includes(id)) ? was : group];
  });
  return Object.fromEntries(places);
}

const startOf = ({ card: { proposed } }: Outcome): string => `${proposed.date} ${proposed.time ?? ''}`;

export function rowsOf(
  outcomes: readonly Outcome[],
  places: Places,
  unusedLines: readonly UnusedLine[],
  showUnmatched: boolean,
): ReviewRow[] {
  const grouped = GROUPS.flatMap((group): ReviewRow[] => {
    const members = outcomes.filter(({ card }) => places[card.id] === group);
    if (members.length === 0) return [];
    if (group !== 'added')
      members.sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b)));
    const shown = group === 'unmatched' && !showUnmatched ? [] : members;
    return [
      { key: group, type: 'heading', group, outcomes: members },
      ...shown.map((outcome): ReviewRow => ({ key: outcome.card.id, type: 'card', outcome })),
    ];
  });
  const own = outcomes.filter(({ card }) => card.origin !== 'read');
  const unused = unusedLines
    .map((line, at): ReviewRow & { line: UnusedLine } => ({ key: `unused-${at}`, type: 'unused', line }))
    .filter(({ line }) => own.every(({ card }) => !isEqual(card.value.source, line.source)));
  return [
    ...grouped,
    { key: 'add', type: 'add' },
    ...(unused.length > 0 ? [{ key: 'unused', type: 'unused-heading' } as const, ...unused] : []),
  ];
}
