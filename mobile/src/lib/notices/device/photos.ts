import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import type { Picked } from './types';

export const photosIn = ({ assets }: ImagePickerResult): Picked[] =>
  (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'Photo.jpg',
    type: mimeType ?? 'image/jpeg',
  }));

/** The system's own picker, which needs no permission. */
export async function pickPhotos(limit: number): Promise<Picked[]> {
  return photosIn(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}
