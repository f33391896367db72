import { type ChangesPage, isGone, type RecordKind } from '@newsletter/shared';
import type { ClientSession, mongo } from 'mongoose';
import { inSnapshot } from '../../database/connection.ts';
import { noFamily } from '../../lib/errors.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { collectionOf, type ModelOf } from '../../models/collectionOf.ts';
import { Families, type FamilyRow, type Part } from '../../models/Family.ts';
import { noticeOf, Notices, WITHOUT_READING } from '../../models/Notice.ts';
import { Children, Entries, Items, recordOf, shown } from '../../models/records.ts';
import { familyFilter, type Membership } from '../family/commit.ts';
import { familyOf } from '../family/families.ts';

interface Revised {
  _id: string;
  revision: number;
  deleted?: boolean;
}

/** The oldest rows of one part written after `since`: about a page of them, ending with a whole commit. */
async function rowsSince<T extends Revised>(
  model: ModelOf<T>,
  familyId: string,
  since: number,
  session: ClientSession,
): Promise<{ rows: T[]; completeUntil: number }> {
  const find = (revision: number | { $gt: number }, limit = 0): Promise<T[]> =>
    collectionOf(model)
      .find<T>({ familyId, revision } as unknown as mongo.Filter<T>, {
        session,
        limit,
        sort: { revision: 1 },
        projection: WITHOUT_READING,
        batchSize: SERVER_LIMITS.recordsPerPage + 1,
      })
      .toArray();
  const rows = await find({ $gt: since }, SERVER_LIMITS.recordsPerPage);
  const last = rows[SERVER_LIMITS.recordsPerPage - 1]?.revision;
  if (last === undefined) return { rows, completeUntil: Infinity };
  return {
    rows: [...rows.filter(({ revision }) => revision < last), ...(await find(last))],
    completeUntil: last,
  };
}

async function pageOf(family: FamilyRow, since: number, session: ClientSession): Promise<ChangesPage> {
  const hasChanged = (part: Part): boolean => (family.revisions[part] ?? -Infinity) > since;
  const pull = async <T extends Revised>(part: Part, model: ModelOf<T>): ReturnType<typeof rowsSince<T>> =>
    hasChanged(part) ? rowsSince(model, family._id, since, session) : { rows: [], completeUntil: Infinity };
  const children = await pull('children', Children);
  const entries = await pull('entries', Entries);
  const items = await pull('items', Items);
  const notices = await pull('notices', Notices);
  const until = Math.min(
    family.clock,
    ...[children, entries, items, notices].map((part) => part.completeUntil),
  );

  const deleted: ChangesPage['deleted'] = [];
  const live = <T extends Revised>(kind: RecordKind | 'notice', { rows }: { rows: T[] }): T[] => {
    const inPage = rows.filter(({ revision }) => revision <= until);
    for (const { _id } of inPage.filter(isGone)) deleted.push({ kind, id: _id });
    return inPage.filter((row) => !isGone(row));
  };
  return {
    familyId: family._id,
    family: hasChanged('family') ? await familyOf(family, session) : null,
    children: live('child', children).map((row) => shown(recordOf(row))),
    entries: live('entry', entries).map((row) => shown(recordOf(row))),
    items: live('item', items).map((row) => shown(recordOf(row))),
    notices: live('notice', notices).map(noticeOf),
    deleted,
    until: new Date(until).toISOString(),
    more: until < family.clock,
    now: new Date().toISOString(),
  };
}

/** Read from one snapshot, so that a commit made meanwhile is wholly in the page or wholly after it. */
export function changesSince(member: Membership, since: string | undefined): Promise<ChangesPage> {
  return inSnapshot(async (session) => {
    const family = await collectionOf(Families).findOne(familyFilter(member), { session });
    if (!family) throw noFamily();
    return pageOf(family, since ? Date.parse(since) : 0, session);
  });
}
