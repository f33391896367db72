/** Sends queued notices, oldest first, in a lane of their own so that a slow upload never holds up a tick. */
import { create } from 'zustand';
import { errorMessage, failureOf, serverError } from '../../../api';
import { activeEngine } from '../../../store/copy';
import { currentRecords, deleteNotice } from '../../../store/records';
import { storageScope } from '../../../store/session';
import { deviceClock } from '../../clock';
import { deviceLocale } from '../../device/locale';
import { Lane } from '../../lane';
import { noticeCalls } from '../../../api/notices';
import { files } from '../device/files';
import { forgetScan, oldestFirst, pageKey, type Scan, scans } from './scans';

/** An upload that has not moved for this long is started again. */
const STALL_MS = 60_000;

interface UploadState {
  sending: { scanId: string; share: number } | null;
  /** Why the queue is waiting, after a try that failed. */
  holdUp: 'offline' | 'busy' | null;
}

const IDLE: UploadState = { sending: null, holdUp: null };

export const useUploads = create<UploadState>(() => IDLE);

let lane: Lane | null = null;
let transfer: AbortController | null = null;

const refuse = (scan: Scan, refusal: Scan['refusal']): Promise<void> =>
  scans.put(scan.id, { ...scan, state: 'draft', refusal });

function refusalOf({ pages }: Scan, error: unknown): Scan['refusal'] {
  const sentAs = serverError(error)?.fileName ?? '';
  // A phone percent-encodes the names in a form.
  const fileName = pages.find(({ name }) => [name, encodeURIComponent(name)].includes(sentAs))?.name;
  const message = errorMessage(error);
  return fileName ? { message: message.split(sentAs).join(fileName), fileName } : { message };
}

async function transmit(scanId: string, form: FormData): Promise<void> {
  const controller = (transfer = new AbortController());
  let cancelWatch = (): void => {};
  const advance = (share: number): void => {
    cancelWatch();
    if (transfer !== controller) return;
    cancelWatch = deviceClock.after(STALL_MS, () => controller.abort());
    useUploads.setState(({ holdUp }) => ({ sending: { scanId, share }, holdUp: share > 0 ? null : holdUp }));
  };
  try {
    advance(0);
    const familyId = activeEngine()?.parts.author.familyId ?? '';
    await noticeCalls.upload(form, { familyId, signal: controller.signal, onProgress: advance });
  } finally {
    cancelWatch();
    transfer = null;
  }
}

async function send(scan: Scan): Promise<void> {
  const scope = storageScope();
  const form = new FormData();
  form.append('id', scan.id);
  form.append('scannedOn', scan.scannedOn);
  form.append('locale', deviceLocale);
  for (const page of scan.pages) {
    if (await files.attach(form, 'pages', pageKey(scan.id, page), page)) continue;
    // Another tab may have sent it, and cleared its files, just now.
    await scans.load();
    if (scans.get(scan.id)?.state !== 'queued') return;
    return refuse(scan, { message: `“${page.name}” is no longer on this device.`, fileName: page.name });
  }

  const isStillOurs = (): boolean => scope === storageScope() && scans.get(scan.id) !== undefined;
  try {
    if (isStillOurs()) await transmit(scan.id, form);
    if (isStillOurs()) await scans.put(scan.id, { ...scan, state: 'sent' });
    useUploads.setState(IDLE);
  } catch (error) {
    const failure = failureOf(error);
    if (isStillOurs() && failure !== 'refused') {
      useUploads.setState({ sending: null, holdUp: failure === 'busy' ? 'busy' : 'offline' });
      throw error;
    }
    useUploads.setState(IDLE);
    if (isStillOurs()) await refuse(scan, refusalOf(scan, error));
  }
}

/** A sent scan stays until the device's copy lists its notice, so that it is never missing from the screen. */
async function handOver({ id, retake }: Scan): Promise<void> {
  const scope = storageScope();
  if (!(await activeEngine()?.pull()) || scope !== storageScope())
    throw new Error('The copy is not up to date.');
  const retaken = retake && currentRecords().notice(retake.noticeId);
  if (retaken && !retaken.confirmedAt) await deleteNotice(retaken.id);
  await forgetScan(id);
}

async function sendAll(): Promise<void> {
  const next = (): Scan | undefined =>
    scans
      .all()
      .filter(({ state }) => state !== 'draft')
      .sort(oldestFirst)[0];
  for (let scan; (scan = next());) await (scan.state === 'queued' ? send(scan) : handOver(scan));
}

export function sendQueued(): void {
  void (lane ??= new Lane(sendAll)).run();
}

/** What is queued stays stored, for when its owner is signed in again. */
export function stopUploads(): void {
  lane?.stop();
  lane = null;
  transfer?.abort();
  useUploads.setState(IDLE);
}

export async function queueScan(id: string): Promise<void> {
  const scan = scans.get(id);
  if (!scan) return;
  await scans.put(id, { ...scan, state: 'queued', refusal: null }).finally(sendQueued);
}

/** Deletes a notice wherever it has got to. The server may have one whose reply never arrived. */
export async function discardNotice(id: string): Promise<void> {
  const forgotten = forgetScan(id);
  if (useUploads.getState().sending?.scanId === id) transfer?.abort();
  await Promise.all([forgotten, deleteNotice(id)]);
}
