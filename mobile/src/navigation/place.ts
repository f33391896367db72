import type { InitialState } from '@react-navigation/native';

/** Android's back button leads from any tab to Home, and then out. */
export const TAB_BACK_BEHAVIOR = 'firstRoute';

// A phone always opens on Home.
export const placeBeforeReload = (): InitialState | undefined => undefined;
export function rememberPlace(_state?: InitialState): void {}
