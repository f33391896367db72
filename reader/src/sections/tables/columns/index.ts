import { groupBy, shareOf, unique } from '../../../layout/collections.ts';
import { type Field, filledIn, isDate, transpose, valuesIn } from '../fields.ts';
import type { Panel } from '../panels/upright.ts';
import type { Column } from './column.ts';
import {
  withAsidesTold,
  withEndDates,
  withOtherDatesTold,
  withoutCounters,
  withSumsOwed,
} from './dateColumns.ts';
import { withEventTold } from './event.ts';
import { withLanesTold, withRepeatedLabelsInLanes } from './lanes.ts';
import { withMealsTold } from './meals.ts';
import { plainUse } from './plainUse.ts';
import { withThingsTold } from './things.ts';

const isQualifier = ({ topic, content, said }: Field): boolean =>
  topic === 'part-of-day' ||
  ['who', 'time', 'date'].includes(content) ||
  said.audiences.some(({ loose }) => !loose);

/** The headers of an upper tier that each stand over the same labels, as two trips over "Date" and "Time". */
function groupHeadersIn(tier: Field[], labels: Field[]): Field[] {
  const topicsUnder = (header: Field): unknown[] =>
    labels.filter((label, index) => tier[index] === header && label !== header).map(({ topic }) => topic);
  const spanning = filledIn(tier).filter((header) => topicsUnder(header).length > 1);
  return groupBy(spanning, (header) => topicsUnder(header).join()).flatMap((alike) =>
    alike.length > 1 ? alike : [],
  );
}

/** Gives each column its use, from its headers and its contents. */
export function readColumns({ head, body, isTurned }: Panel, caption: string): Column[] {
  const tiers = head.filter((row) => unique(row).length > 1);
  const groups = tiers.slice(0, -1).flatMap((tier) => groupHeadersIn(tier, tiers.at(-1)!));
  const entryRows = body.filter((row) => filledIn(row).length > 1);

  const columns = transpose(body).map((_, index): Column => {
    const headers = filledIn(tiers.map((row) => row[index]!)).reverse();
    const values = valuesIn(entryRows.map((row) => row[index]!));
    // A month or a week over the dates applies to them all.
    const isCorner = shareOf(values, isDate) > 0.5 && headers.every(isDate);
    const qualifiers = isCorner
      ? []
      : headers.filter((header) => isQualifier(header) || groups.includes(header));
    const topic = headers.find((header) => header.topic)?.topic;
    const column: Column = { use: 'open', headers, topic, qualifiers, body: values };
    return { ...column, use: plainUse(column) };
  });
  // Each step sees the columns together, as the steps before it left them.
  const steps: ((columns: Column[]) => Column[])[] = [
    withMealsTold,
    (told) => withThingsTold(told, caption),
    withRepeatedLabelsInLanes,
    (told) => withLanesTold(told, isTurned),
    withEventTold,
    withoutCounters,
    withEndDates,
    withOtherDatesTold,
    withAsidesTold,
    withSumsOwed,
  ];
  return steps.reduce((told, step) => step(told), columns);
}
