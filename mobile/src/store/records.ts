/** The family's records: the device's copy with the queued changes laid over it. */
import { type Child, type Entry, type Item, type Notice, stampAfter } from '@newsletter/shared';
import { useShallow } from 'zustand/react/shallow';
import * as edits from '../lib/sync/edits';
import type { SyncEngine } from '../lib/sync/engine';
import type { SyncStatus } from '../lib/sync/types';
import type { FamilyView } from '../lib/sync/view';
import { activeEngine, useCopy, useStatus } from './copy';

/** Draws again only when what `read` returns differs, compared one level deep. */
export function useRecords<T>(read: (view: FamilyView) => T): T {
  return useCopy(useShallow(({ view }) => read(view)));
}

/** For code outside React. The view changes in place, so read it at once. */
export const currentRecords = (): FamilyView => useCopy.getState().view;
export const onRecordsChange = (listener: () => void): (() => void) => useCopy.subscribe(listener);

export const useSchoolYearStart = (): number => useRecords((view) => view.schoolYearStart);
export const useChildren = (): Child[] => useRecords((view) => view.children());
export const useEntry = (id = ''): Entry | undefined => useRecords((view) => view.entry(id));
export const useEntriesBetween = (first: string, last: string): Entry[] =>
  useRecords((view) => view.entriesBetween(first, last));
export const useEntriesOn = (day: string): Entry[] => useEntriesBetween(day, day);
export const useEntriesOfNotice = (id: string): Entry[] => useRecords((view) => view.entriesOfNotice(id));
export const useItemsOf = (entryId = ''): Item[] => useRecords((view) => view.itemsOf(entryId));
export const useItem = (id: string): Item | undefined => useRecords((view) => view.item(id));
export const useNotices = (): Notice[] => useRecords((view) => view.notices());
export const useNotice = (id: string): Notice | undefined => useRecords((view) => view.notice(id));

export const useSyncStatus = (): SyncStatus => useStatus();
export const currentSyncStatus = (): SyncStatus => useStatus.getState();
export const dismissRefusal = (id: string): void => void activeEngine()?.dismissRefusal(id);
export const dismissStorageFailure = (): void => activeEngine()?.dismissStorageFailure();

/** Sends what is queued and catches up. Never rejects; resolves to whether it succeeded. */
export const refresh = async (): Promise<boolean> => (await activeEngine()?.sync()) ?? false;

/** The server's time, later than `previous`. */
export const stampNow = (previous?: string | null): string =>
  activeEngine()?.stamp(previous) ?? stampAfter(Date.now(), previous);

/** A write shows before the call returns. It resolves once stored, and rejects only if the fields are invalid. */
function onActiveEngine<Args extends unknown[]>(
  edit: (engine: SyncEngine, ...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    const engine = activeEngine();
    if (engine) await edit(engine, ...args);
  };
}

export const saveChild = onActiveEngine(edits.saveChild);
export const deleteChild = onActiveEngine(edits.deleteChild);
export const saveEntry = onActiveEngine(edits.saveEntry);
export const deleteEntry = onActiveEngine(edits.deleteEntry);
export const tickItem = onActiveEngine(edits.tickItem);
export const answerGradeQuestion = onActiveEngine(edits.answerGradeQuestion);
export const confirmNotice = onActiveEngine(edits.confirmNotice);
export const deleteNotice = onActiveEngine(edits.deleteNotice);
