import { FAMILY_HEADER, type Notice, type NoticeWithReading } from '@newsletter/shared';
import { http } from './client';

/** Ten pages over one bar of signal. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

interface Download {
  bytes: ArrayBuffer;
  type: string;
}

interface Transfer {
  familyId: string;
  signal: AbortSignal;
  onProgress(share: number): void;
}

async function download(path: string): Promise<Download> {
  const reply = await http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return { bytes: reply.data, type: String(reply.headers['content-type']) };
}

export const noticeCalls = {
  async upload(form: FormData, { familyId, signal, onProgress }: Transfer): Promise<void> {
    await http.post('/notices', form, {
      // Left to itself, axios calls a form URL-encoded on Android.
      headers: {
        'Content-Type': 'multipart/form-data',
        [FAMILY_HEADER]: familyId,
      },
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  },
  get: async (id: string): Promise<NoticeWithReading> => (await http.get(`/notices/${id}`)).data,
  retry: async (id: string): Promise<Notice> => (await http.post(`/notices/${id}/retry`)).data,
  page: (id: string, page: number): Promise<Download> => download(`/notices/${id}/pages/${page}`),
  sample: (day: string): Promise<Download> => download(`/sample-notice?day=${day}`),
  uploadedFile: (id: string, file: number): Promise<Download> => download(`/notices/${id}/uploads/${file}`),
};
