/** A form shows one line per thing to bring; what is stored is one item per line and child, each with its own tick. */
import type { Item, ItemFields } from './schemas/item.ts';

export interface ChecklistLine {
  label: string;
  /** The label that it had when the form opened, so that rewording a line keeps its ticks. */
  was: string | null;
}

type Listed = Pick<Item, 'id' | 'label' | 'childId' | 'position'>;

export interface ChecklistPlan {
  /** New and changed items only. */
  put: (Omit<ItemFields, 'updatedAt'> & { id: string })[];
  removedIds: string[];
}

const keyOf = (label: string): string => label.trim().toLowerCase();

export const inListOrder = (a: Listed, b: Listed): number =>
  a.position - b.position || (a.id < b.id ? -1 : 1);

function distinct<T extends { label: string }>(lines: readonly T[]): T[] {
  const seen = new Set(['']);
  return lines.filter(({ label }) => !seen.has(keyOf(label)) && seen.add(keyOf(label)));
}

export const linesOf = (items: readonly Listed[]): ChecklistLine[] =>
  distinct([...items].sort(inListOrder)).map(({ label }) => ({ label, was: label }));

/** The writes that turn an entry's items into these lines, keeping every item whose tick still applies. */
export function planChecklist(
  entry: { id: string; childIds: readonly string[] },
  lines: readonly ChecklistLine[],
  held: readonly Listed[],
  newId: (label: string, childId: string | null) => string,
): ChecklistPlan {
  const owners = entry.childIds.length > 0 ? entry.childIds : [null];
  const wanted = distinct(lines).flatMap((line, position) =>
    owners.map((childId) => ({ line, label: line.label.trim(), childId, position })),
  );
  const spare = new Set(held);
  const kept = new Map<(typeof wanted)[number], Listed>();
  const claim = (fits: (want: (typeof wanted)[number], item: Listed) => boolean): void => {
    for (const want of wanted.filter((candidate) => !kept.has(candidate))) {
      const item = [...spare].find((candidate) => fits(want, candidate));
      if (item && spare.delete(item)) kept.set(want, item);
    }
  };
  const sameLine = ({ line }: (typeof wanted)[number], item: Listed): boolean =>
    keyOf(item.label) === keyOf(line.was ?? line.label);

  claim((want, item) => sameLine(want, item) && item.childId === want.childId);
  // One child's packed bag says nothing of another's, but a tick for everyone carries to or from a single child.
  const isOnlyOne = (item: Listed): boolean =>
    held.every((other) => other === item || keyOf(other.label) !== keyOf(item.label));
  claim((want, item) => {
    const toOrFromEveryone = want.childId === null || item.childId === null;
    return sameLine(want, item) && toOrFromEveryone && owners.length === 1 && isOnlyOne(item);
  });

  const put = wanted.flatMap((want) => {
    const { label, childId, position } = want;
    const item = kept.get(want);
    if (item?.label === label && item.childId === childId && item.position === position) return [];
    return [
      { id: item?.id ?? newId(label, childId), entryId: entry.id, label, childId, position, checked: false },
    ];
  });
  return { put, removedIds: [...spare].map(({ id }) => id) };
}
