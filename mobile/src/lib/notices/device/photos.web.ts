import { pickDocuments } from './documents';
import type { Picked } from './types';

/** Not expo-image-picker, which drops the whole choice when one file is of a type that the browser lacks. */
export const pickPhotos = (_limit: number): Promise<Picked[]> => pickDocuments(['image/*', '.heic', '.heif']);
