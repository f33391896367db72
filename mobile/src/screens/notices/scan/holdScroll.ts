import type { Unsubscribe } from '../../../lib/signal';

/** On a phone, a drag that has begun already keeps the list from scrolling. */
export function holdScrollWhile(_isDragging: () => boolean): Unsubscribe {
  return () => {};
}
