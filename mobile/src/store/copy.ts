/** Holds the signed-in member's sync engine, and tells React when it has news. */
import type { User } from '@newsletter/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { http } from '../api/client';
import { syncCallsOn } from '../api/syncCalls';
import { deviceClock } from '../lib/clock';
import { tellOtherTabs } from '../lib/device/tabs';
import { newId } from '../lib/ids';
import { scopeOf } from '../lib/session/scopes';
import { storage } from '../lib/storage';
import { SyncEngine } from '../lib/sync/engine';
import type { SyncStatus } from '../lib/sync/types';
import { FamilyView } from '../lib/sync/view';

const NO_STATUS: SyncStatus = {
  online: true,
  loaded: false,
  unsent: 0,
  delayed: false,
  storageFailed: false,
  refusals: [],
};

/** The view changes in place; each change is a new state, so that selectors run again. */
export const useCopy = create<{ view: FamilyView }>(() => ({ view: new FamilyView() }));
export const useStatus = create<SyncStatus>(() => NO_STATUS);

let engine: SyncEngine | null = null;

export const activeEngine = (): SyncEngine | null => engine;

function publish({ records } = { records: true }): void {
  if (records) useCopy.setState({ view: engine?.view ?? new FamilyView() });
  useStatus.setState((status) => replaceEqualDeep(status, engine?.status ?? NO_STATUS), true);
}

export function closeCopy(): void {
  engine?.close();
  engine = null;
  publish();
}

/** Opens the device's copy of the user's family, unless it is open already. */
export async function openCopy(user: User): Promise<void> {
  const scope = scopeOf(user);
  if (scope === (engine?.parts.scope ?? null)) return;
  closeCopy();
  if (!scope || !user.familyId) return;
  engine = await SyncEngine.open({
    author: { userId: user.id, familyId: user.familyId },
    scope,
    storage,
    calls: syncCallsOn(http, user.familyId),
    clock: deviceClock,
    newId,
    onChange: publish,
    onQueueStored: () => tellOtherTabs('queue'),
  });
  publish();
}
