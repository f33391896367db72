import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../signal';

export const isForeground = (): boolean => AppState.currentState !== 'background';

export function onForeground(listener: () => unknown): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Only a hint to try the server now. Whether it can be reached is learnt from calling it. */
export function onNetworkChange(listener: () => unknown): Unsubscribe {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
