/** A pull is read from one snapshot, so that a commit made meanwhile is wholly in its page or wholly after it. */
import { type ChangesPage, type Family, isGone, type RecordKind } from '@newsletter/shared';
import type { ClientSession, mongo } from 'mongoose';
import { inSnapshot } from '../../database/connection.ts';
import { gathered } from '../../lib/gathered.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { collectionOf, type ModelOf, type RowOf, rowsById } from '../../models/collectionOf.ts';
import { Families, type FamilyRow, type Part, PARTS } from '../../models/Family.ts';
import { noticeOf, Notices, WITHOUT_READING } from '../../models/Notice.ts';
import { BY_REVISION, Children, Entries, Items, recordOf } from '../../models/records.ts';
import { type Membership, openTo } from '../family/commit.ts';
import { familyOf, ownFamily } from '../family/families.ts';

const GATHER_MS = 5;
/** The most items that pulls read together. Past it each goes alone, so that a long one holds up no others. */
const SHARED_ITEMS = 500;

interface Revised {
  _id: string;
  revision: number;
  deleted?: boolean;
}

interface Found {
  until: number;
  family?: Family;
  children?: RowOf<typeof Children>[];
  entries?: RowOf<typeof Entries>[];
  items?: RowOf<typeof Items>[];
  notices?: RowOf<typeof Notices>[];
}

const hasChanged = (family: FamilyRow, part: Part, since: number): boolean =>
  (family.revisions[part] ?? -Infinity) > since;

const onlyItemsChanged = (family: FamilyRow, since: number): boolean =>
  PARTS.every((part) => part === 'items' || !hasChanged(family, part, since));

export async function changesSince(member: Membership, cursor: string | undefined): Promise<ChangesPage> {
  const since = cursor ? Date.parse(cursor) : 0;
  const { families, items } = await findTicks({ familyId: member.familyId, since });
  const family = openTo(member, families.get(member.familyId));
  if (items.length < SHARED_ITEMS && onlyItemsChanged(family, since)) {
    const own = items.filter(({ familyId, revision }) => familyId === family._id && revision > since);
    return pageOf(family, { until: family.clock, items: own });
  }
  return inSnapshot(async (session) => {
    const current = await ownFamily(member, session);
    return pageOf(current, await findAll(current, since, session));
  });
}

/** Most pulls find a few ticks or nothing, and two queries answer all of those that arrive together. */
const findTicks = gathered(GATHER_MS, (pulls: { familyId: string; since: number }[]) =>
  inSnapshot(async (session) => {
    const ids = pulls.map(({ familyId }) => familyId);
    const families = await rowsById(Families, ids, { session });
    const $or = pulls.flatMap(({ familyId, since }) => {
      const family = families.get(familyId);
      const hasTicks = family && hasChanged(family, 'items', since) && onlyItemsChanged(family, since);
      return hasTicks ? { familyId, revision: { $gt: since } } : [];
    });
    const options = { session, limit: SHARED_ITEMS, batchSize: SHARED_ITEMS + 1, hint: BY_REVISION };
    return {
      families,
      items: $or.length > 0 ? await collectionOf(Items).find({ $or }, options).toArray() : [],
    };
  }),
);

async function findAll(family: FamilyRow, since: number, session: ClientSession): Promise<Found> {
  const limit = SERVER_LIMITS.recordsPerPage;
  let until = family.clock;

  /** The oldest rows of one part. If they fill the page, it ends with the whole of the last one's commit. */
  async function rowsOf<T extends Revised>(part: Part, model: ModelOf<T>): Promise<T[]> {
    if (!hasChanged(family, part, since)) return [];
    const find = (filter: mongo.Document, options?: mongo.FindOptions): Promise<T[]> =>
      collectionOf(model)
        .find<T>({ familyId: family._id, ...filter } as unknown as mongo.Filter<T>, {
          session,
          batchSize: limit + 1,
          hint: BY_REVISION,
          ...(part === 'notices' && { projection: WITHOUT_READING }),
          ...options,
        })
        .toArray();
    const rows = await find({ revision: { $gt: since, $lte: until } }, { limit, sort: { revision: 1 } });
    const last = rows[limit - 1];
    if (!last) return rows;
    until = last.revision;
    const held = rows.filter(({ revision }) => revision === until).map(({ _id }) => _id);
    return rows.concat(await find({ revision: until, _id: { $nin: held } }));
  }

  return {
    // The most numerous first, so that the others are read no further than the page reaches.
    items: await rowsOf('items', Items),
    entries: await rowsOf('entries', Entries),
    children: await rowsOf('children', Children),
    notices: await rowsOf('notices', Notices),
    family: hasChanged(family, 'family', since) ? await familyOf(family, session) : undefined,
    until,
  };
}

function pageOf({ _id: familyId, clock }: FamilyRow, { until, family, ...found }: Found): ChangesPage {
  const deleted: ChangesPage['deleted'] = [];
  const live = <T extends Revised>(kind: RecordKind | 'notice', rows: T[] = []): T[] => {
    const inPage = rows.filter(({ revision }) => revision <= until);
    for (const { _id } of inPage.filter(isGone)) deleted.push({ kind, id: _id });
    return inPage.filter((row) => !isGone(row));
  };
  return {
    familyId,
    family: family ?? null,
    children: live('child', found.children).map(recordOf),
    entries: live('entry', found.entries).map(recordOf),
    items: live('item', found.items).map(recordOf),
    notices: live('notice', found.notices).map(noticeOf),
    deleted,
    until: new Date(until).toISOString(),
    more: until < clock,
    now: new Date().toISOString(),
  };
}
