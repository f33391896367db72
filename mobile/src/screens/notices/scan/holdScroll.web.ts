import type { Unsubscribe } from '../../../lib/signal';

/** A browser takes any upward or downward touch for scrolling, even one that began as a long press. */
export function holdScrollWhile(isDragging: () => boolean): Unsubscribe {
  const hold = (event: TouchEvent): unknown => isDragging() && event.cancelable && event.preventDefault();
  document.addEventListener('touchmove', hold, { passive: false });
  return () => document.removeEventListener('touchmove', hold);
}
