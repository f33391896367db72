/** An address names only the top screen. The screens beneath it are kept too, so that Back still leads to them. */
import type { InitialState } from '@react-navigation/native';

/** A browser's back button retraces every step. */
export const TAB_BACK_BEHAVIOR = 'fullHistory';

const KEY = 'place';

let latest: InitialState | undefined;

export function rememberPlace(state?: InitialState): void {
  // The tabs' own parameters are a past order to open one of them, which must not be obeyed again.
  latest = state && {
    ...state,
    routes: state.routes.map((route) =>
      route.name === 'Tabs' && route.state ? { ...route, params: undefined } : route,
    ),
  };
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
