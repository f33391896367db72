import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_SIZE = 16;

/** A CSS length that follows the browser's font size. React Native's types know only numbers. */
export const scalable = (points: number, maxScale: number): number =>
  `min(${points / DEFAULT_ROOT_SIZE}rem, ${points * maxScale}px)` as unknown as number;

// No event tells of a changed font size, but a box one rem wide resizes with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
let scale = ruler.offsetWidth / DEFAULT_ROOT_SIZE;
const listeners = new Set<() => void>();

new ResizeObserver(() => {
  scale = ruler.offsetWidth / DEFAULT_ROOT_SIZE;
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
