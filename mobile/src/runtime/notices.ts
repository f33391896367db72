/** The work on notices that goes on whichever screen is open. */
import type { Notice } from '@newsletter/shared';
import { activeEngine } from '../store/copy';
import { currentRecords, currentSyncStatus, onRecordsChange } from '../store/records';
import { storageScope, useSession } from '../store/session';
import { onTabNews } from '../lib/device/tabs';
import { onConnection, onWipe } from '../lib/session/events';
import type { Unsubscribe } from '../lib/signal';
import { files } from '../lib/notices/device/files';
import { fetchForOffline, forgetReading, isBeingRead, keptSince } from '../lib/notices/readings';
import { reviewDrafts } from '../lib/notices/review/storedDrafts';
import { scans } from '../lib/notices/scan/scans';
import { sendQueued, stopUploads } from '../lib/notices/scan/uploads';

/** A confirmed notice's pictures leave the device after this long; they are fetched again when opened. */
const KEEP_MS = 30 * 24 * 3600_000;

async function tidy(): Promise<void> {
  if (!currentSyncStatus().loaded || scans.use.getState().scope === null) return;
  const { notice } = currentRecords();
  const isDeleted = (id: string): boolean => !notice(id) && !scans.get(id);
  const isStale = ([id, since]: [string, string]): boolean =>
    isDeleted(id) || (Boolean(notice(id)?.confirmedAt) && Date.now() - Date.parse(since) > KEEP_MS);
  await Promise.all(
    Object.entries(keptSince.use.getState().values)
      .filter(isStale)
      .map(([id]) => forgetReading(id)),
  );
}

/** Only of notices seen to go: one that is merely missing may be news that another tab had first. */
function dropDraftsOfDeleted(before: readonly Notice[]): void {
  if (!currentSyncStatus().loaded || !activeEngine()) return;
  for (const { id } of before) {
    if (!currentRecords().notice(id) && reviewDrafts.get(id)) reviewDrafts.remove(id).catch(() => {});
  }
}

function keepInStep(): void {
  if (!storageScope()) return;
  for (const notice of currentRecords().notices()) {
    if (!isBeingRead(notice) && !notice.confirmedAt) fetchForOffline(notice).catch(() => {});
  }
  tidy().catch(() => {});
}

const loadShelves = (): Promise<unknown> =>
  Promise.allSettled([scans, reviewDrafts, keptSince].map((shelf) => shelf.load()));

export function startNotices(): Unsubscribe {
  let scope = storageScope();
  let notices = currentRecords().notices();
  const resume = async (): Promise<void> => {
    await loadShelves();
    sendQueued();
    keepInStep();
  };
  const stops = [
    useSession.subscribe(() => {
      if (scope === storageScope()) return;
      scope = storageScope();
      stopUploads();
      void resume();
    }),
    onRecordsChange(() => {
      if (notices === currentRecords().notices()) return;
      dropDraftsOfDeleted(notices);
      notices = currentRecords().notices();
      keepInStep();
    }),
    onConnection(resume),
    onTabNews('notices', loadShelves),
    onWipe(files.removeFolder),
    stopUploads,
  ];
  void resume();
  return () => stops.forEach((stop) => stop());
}
