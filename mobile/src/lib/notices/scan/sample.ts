import { Asset } from 'expo-asset';
import type { Picked } from '../device/types';
import samplePhoto from '../../../../../samples/class-note.jpg';

/** A photo like any other: it is fetched only when asked for, and the reader really reads it. */
export async function pickSample(): Promise<Picked[]> {
  const { localUri, uri } = await Asset.fromModule(samplePhoto).downloadAsync();
  return [{ uri: localUri ?? uri, name: 'Sample notice.jpg', type: 'image/jpeg' }];
}
