import { askToConfirm } from '../../components';
import { currentSyncStatus } from '../../store/records';
import { countUnsentNotices } from '../../lib/notices/list';
import { unsentWarning } from '../../lib/family/leaving';

/** Asks before anything that clears this device's copy, naming the work that has not left it yet. */
export function askToGo(title: string, confirmLabel: string, consequence: string): Promise<boolean> {
  const message = `${consequence} ${unsentWarning(currentSyncStatus().unsent, countUnsentNotices())}`.trim();
  return askToConfirm({ title, message, confirmLabel, danger: true });
}
