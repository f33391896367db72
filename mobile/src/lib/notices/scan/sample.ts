import { dayOf } from '@newsletter/shared';
import { noticeCalls } from '../../../api/notices';
import { storageScope } from '../../../store/session';
import { files } from '../device/files';
import type { Picked } from '../device/types';

/** The server draws a class note whose dates start today. From here on it is a photo like any other. */
export async function pickSample(): Promise<Picked[]> {
  const key = `${storageScope()}sample.jpg`;
  const { bytes, type } = await noticeCalls.sample(dayOf(new Date()));
  await files.remove(key);
  await files.write(key, bytes);
  const uri = await files.uriOf(key);
  return uri ? [{ uri, name: 'Sample notice.jpg', type }] : [];
}
