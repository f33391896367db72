import { useEffect } from 'react';
import { startBackgroundWork } from './background';
import { startRuntime } from './start';

/** Restores the session and preferences, then keeps sync, live updates and reminders running. */
export function useRuntime(): void {
  useEffect(() => {
    // Background work comes last, so as not to slow the first screen, and the app works without it.
    startRuntime().then(startBackgroundWork).catch(console.warn);
  }, []);
}
