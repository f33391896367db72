import type { Box } from '../geometry.ts';

const ASCENT = 0.8;

/** Every word's box stands on its baseline in the same way, whatever letters it has and wherever it came from. */
export const emBox = (left: number, right: number, baseline: number, em: number): Box => ({
  left,
  top: baseline - ASCENT * em,
  right,
  bottom: baseline + (1 - ASCENT) * em,
});
