import { createHash } from 'node:crypto';
import { LIMITS, type Section } from '@newsletter/shared';
import {
  bandAt,
  isSchoolName,
  keywordsOf,
  nameNoticeAfter,
  UNTITLED_NOTICE,
  withoutRepeatedPayment,
} from '../language/index.ts';
import { unique } from '../layout/collections.ts';
import type { PageText } from '../text/types.ts';
import { weigh } from './doubts.ts';
import type { Draft } from './drafts/draft.ts';
import type { Notice } from './notice/index.ts';
import { clip, sourceOf } from './source.ts';
import { toIsoOrNull } from './when/days.ts';

const ID_LENGTH = 12;

/** "Sun hat" says all that "hat" does. */
function covers(fuller: string, label: string): boolean {
  const [has, wanted] = [[...keywordsOf(fuller)], [...keywordsOf(label)]];
  return wanted.length > 0 && wanted.every((word) => has.includes(word)) && has.at(-1) === wanted.at(-1);
}

/** Two mentions of a thing are one thing to tick; the fuller label stays. */
function distinctItems(items: string[]): string[] {
  const labels = withoutRepeatedPayment(unique(items)).slice(0, LIMITS.itemsPerEntry);
  return labels.filter(
    (label, index) =>
      !labels.some(
        (other, at) => at !== index && covers(other, label) && (at < index || !covers(label, other)),
      ),
  );
}

/** Sentences run on, and each labelled value or fragment has a line of its own. */
const joinDetails = (details: string[]): string =>
  unique(details)
    .map((line, index, all) => {
      const runsOn = /[.!?]["')]?$/.test(all[index - 1] ?? '') && !/^[\w ]+: /.test(line);
      return index === 0 ? line : (runsOn ? ' ' : '\n') + line;
    })
    .join('');

function toSection(draft: Draft, notice: Notice, pages: PageText[]): Omit<Section, 'id'> {
  const { parts } = draft.statements[0];
  const { confidence, doubts } = weigh([...draft.doubts, ...draft.timeDoubts]);
  const targets = draft.targets?.length ? draft.targets : notice.audience;
  const namingFirst = [...parts.filter(({ role }) => role === 'what'), ...parts];
  return {
    date: toIsoOrNull(draft.day),
    endDate: toIsoOrNull(draft.lastDay),
    time: draft.time,
    title: clip(draft.title.text, LIMITS.titleLength),
    details: clip(joinDetails(draft.details), LIMITS.detailsLength),
    items: distinctItems(draft.items).map((item) => clip(item, LIMITS.itemLabelLength)),
    targets: unique(targets.map((band) => bandAt(notice.letterhead, band))),
    confidence,
    source: sourceOf(
      namingFirst.map(({ passage }) => passage),
      pages,
    ),
    doubts: doubts.slice(0, LIMITS.doubtsPerEntry),
    daily: draft.daily && draft.lastDay !== null && draft.items.length > 0,
    movedFrom: toIsoOrNull(draft.movedFrom),
    cancelled: draft.cancelled,
  };
}

/** An id comes from what the entry says, so that a second reading of the same pages gives the same ones. */
export function toSections(drafts: Draft[], notice: Notice, pages: PageText[]): Section[] {
  const counts = new Map<string, number>();
  return drafts.slice(0, LIMITS.entriesPerNotice).map((draft) => {
    const section = toSection(draft, notice, pages);
    const key = JSON.stringify([section.date, section.time, section.title, section.targets]);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return {
      id: createHash('sha256').update(`${key}${count}`).digest('hex').slice(0, ID_LENGTH),
      ...section,
    };
  });
}

/** A letter with nothing over it but the school's name is known by its first event. */
export function titleOfNotice({ title }: Notice, drafts: Draft[]): string {
  const named = drafts.filter((draft) => draft.title.kind !== 'vague');
  const titles = unique(named.filter(({ kind }) => kind === 'event').map((draft) => draft.title.text));
  const [first = named[0]?.title.text] = titles;
  const isUntitled = title === '' || isSchoolName(title);
  return clip(
    isUntitled && first ? nameNoticeAfter(first, titles.length > 1) : title || UNTITLED_NOTICE,
    LIMITS.titleLength,
  );
}
