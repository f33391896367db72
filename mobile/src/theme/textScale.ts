import { useWindowDimensions } from 'react-native';

/** A phone scales text by itself, up to each text's `maxFontSizeMultiplier`. */
export const scalable = (points: number, _maxScale: number): number => points;

export const useTextScale = (): number => useWindowDimensions().fontScale;
