import type { Change, EntryFields, ItemFields } from '@newsletter/shared';

/** Any change but a tick, which names one item and has a path of its own. */
export type Edit = Exclude<Change, { type: 'tick' }>;

type Ids = Record<'children' | 'entries' | 'items', string[]>;

/** Every id in a change's path and body. None may be another family's. */
export interface References {
  /** The records that it may create, or ask in passing to remove. */
  optional: Ids;
  required: Ids;
  noticeIds: string[];
}

export function referencesOf(change: Edit): References {
  const optional: Ids = { children: [], entries: [], items: [] };
  const required: Ids = { children: [], entries: [], items: [] };
  const noticeIds: string[] = [];

  const putEntry = (id: string, { childIds, doubts, noticeId }: EntryFields): void => {
    optional.entries.push(id);
    required.children.push(
      ...childIds,
      ...doubts.flatMap((doubt) => ('childId' in doubt ? doubt.childId : [])),
    );
    if (noticeId) noticeIds.push(noticeId);
  };
  const putItem = (id: string, { entryId, childId }: ItemFields): void => {
    optional.items.push(id);
    if (!optional.entries.includes(entryId)) required.entries.push(entryId);
    if (childId) required.children.push(childId);
  };

  switch (change.type) {
    case 'put-child':
      optional.children.push(change.id);
      break;
    case 'put-entry':
      putEntry(change.id, change.fields);
      break;
    case 'put-item':
      putItem(change.id, change.fields);
      break;
    case 'delete-child':
      required.children.push(change.id);
      break;
    case 'delete-entry':
      required.entries.push(change.id);
      break;
    case 'delete-item':
      required.items.push(change.id);
      break;
    case 'confirm':
      noticeIds.push(change.id);
      for (const entry of change.fields.entries) putEntry(entry.id, entry);
      for (const item of change.fields.items) putItem(item.id, item);
      optional.entries.push(...change.fields.removedEntryIds);
      optional.items.push(...change.fields.removedItemIds);
  }
  return { optional, required, noticeIds: [...new Set(noticeIds)] };
}
