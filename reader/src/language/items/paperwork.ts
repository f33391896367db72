/** Forms and money. */
import { MONEY } from '../grammar/tokens.ts';
import { nouns } from '../grammar/vocabulary.ts';

const SUM = new RegExp(`(?:of )?${MONEY}`, 'u');
const PAPERWORK = /\b(?:forms?|slips?|payment|money|fees?|deposit|contribution)\b/i;
const PLAIN_PAPERWORK =
  nouns(`form slip note payment money cash fee deposit contribution balance check cheque order entry
  permission consent reply signed completed final voluntary outstanding full bottom portion of the`);

/** It goes to the office by a deadline, rather than in the bag on the day. */
export const isPaperwork = (item: string): boolean => PAPERWORK.test(item) || SUM.test(item);

/** An item without a sum that may have been misread: "$85 deposit" becomes "deposit". */
export const withoutSum = (item: string): string => item.replace(SUM, '').trim() || 'payment';

/** "Permission slip" and "$8" do not say what they are for. */
export const isPlainPaperwork = (item: string): boolean =>
  withoutSum(item)
    .split(/ +/)
    .every((word) => PLAIN_PAPERWORK.has(word));

/** "The cost is €22": what is owed is the sum. */
export const withSumFrom = (text: string, item: string): string =>
  (/^(?:cost|price)$/.test(item) && SUM.exec(text)?.[0]) || item;

/** "Payment" says nothing more where another item gives the sum. */
export function withoutRepeatedPayment(items: string[]): string[] {
  const hasSum = items.some((item) => SUM.test(item));
  return items.filter((item) => !(hasSum && /^(?:payment|money|cost|cash)$/.test(item)));
}
