import { dayOf } from '@newsletter/shared';
import { useSyncExternalStore } from 'react';
import { onForeground } from '../lib/device/network';

const MINUTE_MS = 60_000;

/** Looks on the minute rather than once at midnight, as a sleeping device or a changed clock upsets a long timer. */
function watchDay(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const look = (): void => {
    onChange();
    timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  look();
  const stopListening = onForeground(onChange);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/** Today as YYYY-MM-DD. It turns over at midnight and on resume. */
export const useToday = (): string => useSyncExternalStore(watchDay, () => dayOf(new Date()));
