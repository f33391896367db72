/** What Confirm will do with each card. The screen shows this, and the confirmation is built from it. */
import { derivedId, isUnmatched } from '@newsletter/shared';
import { type Card, cardsOf, type RepeatChoice, type ReviewDraft } from './draft';
import { occurrencesOf } from './occurrences';
import type { Proposal, ScannedNotice } from './proposals';
import { type Calendar, findRepeats, type Repeat } from './repeats';

export interface Outcome {
  card: Card;
  /** The calendar's entries that it resembles: several for a daily range. */
  repeats: Repeat[];
  choice: RepeatChoice;
  /** The entries that it saves as its own. */
  saves: Card[];
}

/** Under its twin's id if it has one, but never under an id that another notice's entry already has. */
function entriesOf(card: Card, isAnothers: (id: string) => boolean): Card[] {
  if (card.origin !== 'read') return occurrencesOf(card);
  const under = (id: string): Card[] => occurrencesOf({ ...card, id });
  const choices = [card.twinId ?? card.id, card.id].map(under);
  return (
    choices.find((entries) => !entries.some(({ id }) => isAnothers(id))) ?? under(derivedId(card.id, 'again'))
  );
}

export function outcomesOf(
  proposals: readonly Proposal[],
  draft: ReviewDraft,
  calendar: Calendar,
  notice: ScannedNotice,
): Outcome[] {
  const cards = cardsOf(proposals, draft, calendar.childIds).map((card) => ({
    card,
    occurrences: entriesOf(card, calendar.isAnothers),
  }));
  const found = findRepeats(
    cards.flatMap(({ occurrences }) => occurrences),
    calendar,
    notice,
  );
  return cards.map(({ card, occurrences }) => {
    const repeats = occurrences.flatMap(({ id }) => found.get(id) ?? []);
    const isSure = card.origin === 'read' && repeats.every(({ sure }) => sure);
    const choice = draft.repeatChoices[card.id] ?? (isSure ? 'same' : 'separate');
    const saves = occurrences.filter(({ id }) => choice === 'separate' || !found.has(id));
    return { card, repeats, choice, saves };
  });
}

export const changesCalendar = ({ repeats, choice }: Outcome): boolean =>
  choice === 'same' && repeats.some(({ differences }) => differences.length > 0);

/** In the order in which Review shows them. */
export const GROUPS = ['check', 'changes', 'ready', 'known', 'unmatched', 'added'] as const;
export type Group = (typeof GROUPS)[number];

export function groupOf(outcome: Outcome): Group {
  const { card, repeats, saves } = outcome;
  if (card.origin === 'added') return 'added';
  if (isUnmatched(card.value)) return 'unmatched';
  if (saves.length === 0 && !changesCalendar(outcome)) return 'known';
  if (card.value.kind === 'needs_check') return 'check';
  return repeats.some(({ sure, differences }) => !sure || differences.length > 0) ? 'changes' : 'ready';
}
