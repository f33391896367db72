/** An address names only the top screen. The screens beneath it are kept too, so that Back still leads to them. */
import type { InitialState } from '@react-navigation/native';

const KEY = 'place';

let latest: InitialState | undefined;

export function rememberPlace(state?: InitialState): void {
  latest = state;
}

window.addEventListener('pagehide', () =>
  sessionStorage.setItem(KEY, JSON.stringify({ address: location.href, state: latest })),
);

export function placeBeforeReload(): InitialState | undefined {
  const kept: { address: string; state?: InitialState } | null = JSON.parse(
    sessionStorage.getItem(KEY) ?? 'null',
  );
  return kept?.address === location.href ? kept.state : undefined;
}
