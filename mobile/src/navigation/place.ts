import type { InitialState } from '@react-navigation/native';

// A phone always opens on Home.
export const placeBeforeReload = (): InitialState | undefined => undefined;
export function rememberPlace(_state?: InitialState): void {}
