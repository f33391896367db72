import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Closes whatever covers the tabs and shows one. Before the tabs exist it does nothing: they open on Home. */
export function openTab<Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]): void {
  if (navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs')) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
  }
}
