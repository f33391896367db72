/**
 * A draft holds only what the parent did, and is laid over the proposals afresh each time. So a child added
 * after the scan is still matched, and a spouse's Confirm in the meantime loses none of these edits.
 */
import {
  answerGrade,
  derivedId,
  type Doubt,
  editEntry,
  type GradeDoubt,
  type Section,
  withoutChild,
  withoutDoubts,
} from '@newsletter/shared';
import { isEqual } from '../../isEqual';
import type { EntryValue, Proposal } from './proposals';

const EDITABLE = [
  'title',
  'details',
  'date',
  'endDate',
  'time',
  'childIds',
  'remindEvening',
  'remindMorning',
  'lines',
  'daily',
] as const;

interface Edit {
  fields: Partial<Pick<EntryValue, (typeof EDITABLE)[number]>>;
  settledDoubts: string[];
}

interface GradeAnswer {
  question: GradeDoubt;
  yes: boolean;
  /** The cards that asked. A Yes holds for them all, even where the notice runs into the next school year. */
  cardIds: string[];
}

/** Whether an entry that resembles one on the calendar is that one, or another. */
export type RepeatChoice = 'same' | 'separate';

export interface ReviewDraft {
  title: string | null;
  edits: Record<string, Edit>;
  added: Proposal[];
  removedIds: string[];
  /** The children that the whole notice is for, in place of what it says. */
  audience: string[] | null;
  gradeAnswers: GradeAnswer[];
  repeatChoices: Record<string, RepeatChoice>;
}

export const EMPTY_DRAFT: ReviewDraft = {
  title: null,
  edits: {},
  added: [],
  removedIds: [],
  audience: null,
  gradeAnswers: [],
  repeatChoices: {},
};

/** A proposal as the parent has left it. */
export interface Card extends Proposal {
  proposed: EntryValue;
  touched: boolean;
}

const doubtKey = (doubt: Doubt): string => `${doubt.kind}: ${doubt.reason}`;

export const isEmptyDraft = (draft: ReviewDraft): boolean => isEqual(draft, EMPTY_DRAFT);

function withAnswer(value: EntryValue, { question, yes }: GradeAnswer): EntryValue {
  const isLeftOut = yes && !value.childIds.includes(question.childId);
  if (isLeftOut) return editEntry(value, { childIds: [...value.childIds, question.childId] });
  return answerGrade(value, question, yes);
}

function edited({ id, value }: Proposal, draft: ReviewDraft): EntryValue {
  const answered = draft.gradeAnswers.filter(({ cardIds }) => cardIds.includes(id)).reduce(withAnswer, value);
  const assigned = draft.audience
    ? withoutDoubts({ ...answered, childIds: draft.audience }, ({ kind }) =>
        ['grade', 'unmatched'].includes(kind),
      )
    : answered;
  const edit = draft.edits[id];
  if (!edit) return assigned;
  return withoutDoubts(editEntry({ ...assigned, ...edit.fields }, {}), (doubt) =>
    edit.settledDoubts.includes(doubtKey(doubt)),
  );
}

export function cardsOf(
  proposals: readonly Proposal[],
  draft: ReviewDraft,
  childIds: readonly string[],
): Card[] {
  const removed = new Set(draft.removedIds);
  const unsaved = draft.added.filter((added) => proposals.every(({ id }) => id !== added.id));
  return [...proposals, ...unsaved]
    .filter(({ id }) => !removed.has(id))
    .map((proposal) => {
      const chosen = edited(proposal, draft);
      const value = chosen.childIds.filter((id) => !childIds.includes(id)).reduce(withoutChild, chosen);
      const touched = proposal.origin === 'added' || value !== proposal.value;
      return { ...proposal, value, proposed: proposal.value, touched };
    });
}

/** Records whatever differs between a card and `next`: its fields, and the doubts that are gone. */
export function withChange(
  draft: ReviewDraft,
  card: Pick<Card, 'id' | 'value'>,
  next: EntryValue,
): ReviewDraft {
  const { fields = {}, settledDoubts = [] } = draft.edits[card.id] ?? {};
  const changed = EDITABLE.filter((name) => !isEqual(next[name], card.value[name]));
  const remaining = next.doubts.map(doubtKey);
  const edit: Edit = {
    fields: { ...fields, ...Object.fromEntries(changed.map((name) => [name, next[name]])) },
    settledDoubts: [
      ...settledDoubts,
      ...card.value.doubts.map(doubtKey).filter((key) => !remaining.includes(key)),
    ],
  };
  return { ...draft, edits: { ...draft.edits, [card.id]: edit } };
}

export function withGradeAnswer(
  draft: ReviewDraft,
  cards: readonly Card[],
  question: GradeDoubt,
  yes: boolean,
): ReviewDraft {
  const cardIds = cards
    .filter(({ origin, proposed }) => origin === 'read' && answerGrade(proposed, question, yes) !== proposed)
    .map(({ id }) => id);
  return cardIds.length > 0
    ? { ...draft, gradeAnswers: [...draft.gradeAnswers, { question, yes, cardIds }] }
    : draft;
}

export function withAudience(draft: ReviewDraft, audience: string[] | null): ReviewDraft {
  const edits = Object.entries(draft.edits).map(([id, edit]): [string, Edit] => {
    const { childIds, ...fields } = edit.fields;
    return [id, { ...edit, fields }];
  });
  return { ...draft, audience, edits: Object.fromEntries(edits) };
}

export const withRemoved = (draft: ReviewDraft, ids: readonly string[]): ReviewDraft => ({
  ...draft,
  removedIds: [...new Set([...draft.removedIds, ...ids])],
});

export const withRestored = (draft: ReviewDraft, ids: readonly string[]): ReviewDraft => ({
  ...draft,
  removedIds: draft.removedIds.filter((id) => !ids.includes(id)),
});

/** The same edits for a new scan of a notice. A section's id follows from what was read, so it holds across scans. */
export function movedToNotice(
  draft: ReviewDraft,
  sections: readonly Pick<Section, 'id'>[],
  fromId: string,
  toId: string,
): ReviewDraft {
  const ids = new Map([
    ...sections.map(({ id }) => [derivedId(fromId, id), derivedId(toId, id)] as const),
    ...draft.added.map(({ id }) => [id, derivedId(toId, id)] as const),
  ]);
  const moved = (id: string): string => ids.get(id) ?? id;
  const rekeyed = <T>(byId: Record<string, T>): Record<string, T> =>
    Object.fromEntries(Object.entries(byId).map(([id, value]) => [moved(id), value]));
  return {
    ...draft,
    edits: rekeyed(draft.edits),
    added: draft.added.map((added) => ({
      ...added,
      id: moved(added.id),
      value: { ...added.value, noticeId: toId },
    })),
    removedIds: draft.removedIds.map(moved),
    gradeAnswers: draft.gradeAnswers.map((answer) => ({ ...answer, cardIds: answer.cardIds.map(moved) })),
    repeatChoices: rekeyed(draft.repeatChoices),
  };
}

export const isBlank = ({ origin, value }: Card): boolean =>
  origin === 'added' &&
  [value.title, value.details, ...value.lines.map(({ label }) => label)].join('').trim() === '';

export function withoutAdded(draft: ReviewDraft, id: string): ReviewDraft {
  const { [id]: dropped, ...edits } = draft.edits;
  return { ...draft, edits, added: draft.added.filter((proposal) => proposal.id !== id) };
}
