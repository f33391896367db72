import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { Picked } from './types';

export async function pickDocuments(types: string[]): Promise<Picked[]> {
  // Android's copy lands in a folder that Expo Go does not let the app read, while the original can be read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({
    type: types,
    multiple: true,
    base64: false,
    copyToCacheDirectory,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, type: mimeType ?? '' }));
}

/** Pictures too, since a notice saved from an e-mail is in Files, not in the photo library. */
export const pickFiles = (): Promise<Picked[]> => pickDocuments(['application/pdf', 'image/*']);
