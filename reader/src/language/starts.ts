/** Telling when something starts from when it ends. */
import type { Recognised } from './recognise.ts';
import { anyOf, textBefore } from './spans.ts';
import type { TimeMention } from './times.ts';

const LEADS_TO_END =
  /\b(?:back|return\w*|finish\w*|end\w*|until|till|over|collect\w*|pick(?:ed)?[- ]?up|home|clos\w+|dismiss\w*)\b[^,;.]{0,28}$/i;
const STARTS = anyOf(
  /\b(?:start|begin|commenc|open|kick|underway|curtain|call time)/,
  /\b(?:arriv|meet|drop|gather|assembl|register|be (?:at|in)|here at)/,
  /\b(?:leav|depart|board|load|set(?:ting|s)? off|bus|coach)/,
);
const CUE_REACH = 25;

export const tellsOfStart = (text: string): boolean => STARTS.test(text);

/** The times in a sentence that are not the end of something, those called a start first. */
export function startTimesIn({ text, times }: Recognised): TimeMention[] {
  const starts = times.filter((time) => !LEADS_TO_END.test(textBefore(text, time)));
  const cued = starts.filter((time) => STARTS.test(textBefore(text, time).slice(-CUE_REACH)));
  return [...new Set([...cued, ...starts])];
}
