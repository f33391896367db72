import { createHash } from 'node:crypto';
import { LIMITS, type Section, type Source, type UnusedLine } from '@newsletter/shared';
import { enclose } from '../geometry.ts';
import {
  eventDatesIn,
  isExact,
  isFormLine,
  isPrimarySchool,
  keywordsOf,
  mayHoldDate,
  parse,
  splitSentences,
  withoutRepeatedPayment,
} from '../language/index.ts';
import { unique } from '../layout/collections.ts';
import { passagesOf, textOf, wordsOf } from '../layout/passage.ts';
import type { Block, Passage } from '../layout/types.ts';
import type { PageText } from '../text/types.ts';
import { confidenceOf } from './doubts.ts';
import type { Draft } from './drafts/draft.ts';
import type { Notice } from './notice.ts';
import { toIso, type Day } from './when/days.ts';
import { occurrencesOf } from './when/occurrences.ts';

const isoOrNull = (day: Day | null | undefined): string | null =>
  typeof day === 'number' ? toIso(day) : null;
const clip = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length - 1)}…` : text;

function sourceOf(passages: Passage[], pages: PageText[]): Source {
  const page = passages[0]?.page ?? 1;
  const { width = 1, height = 1 } = pages.find(({ number }) => number === page) ?? {};
  const box = enclose(passages.filter((passage) => passage.page === page).map((passage) => passage.box));
  const share = (edge: number, whole: number): number =>
    Math.round(Math.min(1, Math.max(0, edge / whole)) * 1e4) / 1e4;
  return {
    page,
    region: {
      left: share(box.left, width),
      top: share(box.top, height),
      right: share(box.right, width),
      bottom: share(box.bottom, height),
    },
  };
}

/** "Hat" and "sun hat" from two mentions are one thing to tick; the fuller label stays. */
function distinctItems(items: string[]): string[] {
  const labels = withoutRepeatedPayment(unique(items));
  const keys = labels.map((label) => [...keywordsOf(label)]);
  const covers = (a: number, b: number): boolean =>
    keys[b]?.length !== 0 &&
    (keys[b] ?? []).every((word) => keys[a]?.includes(word)) &&
    keys[a]?.at(-1) === keys[b]?.at(-1);
  return labels.filter(
    (_, index) =>
      !labels.some(
        (__, other) => other !== index && covers(other, index) && (other < index || !covers(index, other)),
      ),
  );
}

export function toSections(drafts: Draft[], notice: Notice, pages: PageText[]): Section[] {
  const seen = new Map<string, number>();
  return drafts.slice(0, LIMITS.entriesPerNotice).map((draft) => {
    const { parts } = draft.statements[0];
    const doubts = draft.doubts.filter(
      (doubt, index, all) => all.findIndex(({ reason }) => reason === doubt.reason) === index,
    );
    const named = draft.targets?.length ? draft.targets : notice.audience;
    const targets = unique(
      named.map((band) => (band === 'infant' && isPrimarySchool(notice.letterhead) ? 'kindergarten' : band)),
    );
    const key = JSON.stringify([draft.day, draft.time, draft.title.text, targets]);
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return {
      id: createHash('sha256')
        .update(`${key}${seen.get(key)}`)
        .digest('hex')
        .slice(0, 12),
      date: isoOrNull(draft.day),
      endDate: isoOrNull(draft.lastDay),
      time: draft.time,
      title: clip(draft.title.text, LIMITS.titleLength),
      details: clip(
        unique(draft.details).reduce(
          (all, line) =>
            all ? `${all}${/[.!?]["')]?$/.test(all) && !/^[\w ]+: /.test(line) ? ' ' : '\n'}${line}` : line,
          '',
        ),
        LIMITS.detailsLength,
      ),
      items: distinctItems(draft.items.slice(0, LIMITS.itemsPerEntry)).map((item) =>
        clip(item, LIMITS.itemLabelLength),
      ),
      targets,
      confidence: confidenceOf(doubts, draft.evidence),
      source: sourceOf(
        [...parts.filter(({ role }) => role === 'what'), ...parts].map(({ passage }) => passage),
        pages,
      ),
      doubts: doubts.slice(0, LIMITS.doubtsPerEntry),
      daily: draft.daily && draft.lastDay !== null && draft.items.length > 0,
      movedFrom: isoOrNull(draft.movedFrom),
      cancelled: draft.cancelled,
    };
  });
}

/** The sentences and cells that hold a date but went into no entry, so that nothing is dropped unseen. */
export function unusedLinesOf(
  blocks: Block[],
  drafts: Draft[],
  notice: Notice,
  pages: PageText[],
): UnusedLine[] {
  const used = drafts.flatMap(({ statements }) =>
    statements.flatMap(({ parts, inherited }) => [...parts.map(({ passage }) => passage), ...inherited]),
  );
  const usedWords = new Set([...used, ...notice.datelines].flatMap(wordsOf));
  const days = new Set(drafts.map(({ day }) => day));
  return blocks
    .filter(({ kind }) => kind !== 'margin')
    .flatMap((block) =>
      passagesOf(block).flatMap((passage) => {
        const unread = wordsOf(passage).filter((word) => !usedWords.has(word));
        const text =
          unread.length === wordsOf(passage).length
            ? textOf(passage)
            : unread.map((word) => word.text).join(' ');
        return splitSentences(text)
          .filter(mayHoldDate)
          .flatMap((line): UnusedLine[] => {
            const read = parse(line);
            const mention =
              read.dates.find(isExact) ?? (block.kind === 'table' ? undefined : eventDatesIn(read)[0]);
            const day = mention && occurrencesOf(mention, { ...notice.setting, looksBack: true })[0]?.day;
            if (!mention || (days.has(day ?? NaN) && (isFormLine(line) || read.rest === ''))) return [];
            const row =
              block.kind === 'table' ? block.cells.find((cell) => cell.passage === passage)?.row : undefined;
            const beside =
              block.kind === 'table' && read.rest === ''
                ? block.cells.filter((cell) => cell.row === row).map((cell) => textOf(cell.passage))
                : [read.text];
            return [
              {
                text: clip(beside.filter(Boolean).join(' · '), LIMITS.titleLength),
                date: isoOrNull(day),
                source: sourceOf([passage], pages),
              },
            ];
          });
      }),
    );
}
