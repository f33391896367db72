/** What Review starts from: the entries that a notice proposes, or the live ones once it is confirmed. */
import {
  derivedId,
  entriesFromSections,
  type Entry,
  type Household,
  type Item,
  LIMITS,
  linesOf,
  type Notice,
  type Section,
  type UnusedLine,
} from '@newsletter/shared';
import { blankEntryForm, type EntryForm } from '../../calendar/entryForm';
import { type EarlierScan, twinIdOf } from './twins';
import { saysCancelled } from './wording';

export type ScannedNotice = Pick<Notice, 'id' | 'scannedOn' | 'createdAt'>;

export interface EntryValue extends EntryForm {
  /** Save a range as one entry for each weekday, each with its own ticks. */
  daily: boolean;
}

export interface Proposal {
  id: string;
  /** The id of the same row in another member's scan. */
  twinId?: string;
  value: EntryValue;
  origin: 'read' | 'added' | 'saved';
  movedFrom: string | null;
  cancelled: boolean;
}

const shorten = (text: string, max: number): string => [...text.trim()].slice(0, max).join('');

/** A cancelled event is worth knowing about, but must never read as if it were on. */
function asShown(section: Section): Section {
  const title = section.title.trim() || 'Untitled';
  const marked = section.cancelled && !saysCancelled(title) ? `Cancelled: ${title}` : title;
  return {
    ...section,
    title: shorten(marked, LIMITS.titleLength),
    details: shorten(section.details, LIMITS.detailsLength),
    items: section.cancelled ? [] : section.items.map((label) => shorten(label, LIMITS.itemLabelLength)),
  };
}

export function proposalsFromSections(
  sections: readonly Section[],
  notice: ScannedNotice,
  household: Household,
  earlierScans: readonly EarlierScan[] = [],
): Proposal[] {
  const shown = sections.map(asShown);
  const entries = entriesFromSections(shown, notice, household);
  return shown.flatMap(({ id, items, daily, movedFrom, cancelled }, index) => {
    const [entry, section] = [entries[index], sections[index]];
    if (!entry || !section) return [];
    const twinId = twinIdOf(section, earlierScans);
    const value = { ...entry, lines: items.map((label) => ({ label, was: label })), daily };
    return { id: derivedId(notice.id, id), twinId, value, origin: 'read', movedFrom, cancelled };
  });
}

export function proposalFromEntry(entry: Entry, items: readonly Item[]): Proposal {
  const { id, familyId, createdBy, ...fields } = entry;
  const value = { ...fields, lines: linesOf(items), daily: false };
  return { id, value, origin: 'saved', movedFrom: null, cancelled: false };
}

/** An entry that the parent adds: blank, or started from a line that the reader left unused. */
export function addedProposal(
  id: string,
  notice: ScannedNotice,
  childIds: string[],
  line?: UnusedLine,
): Proposal {
  const value = { ...blankEntryForm(notice.scannedOn), noticeId: notice.id, childIds, daily: false };
  const fromLine: Partial<EntryValue> | undefined = line && {
    kind: line.date ? 'announcement' : 'needs_check',
    doubts: line.date ? [] : [{ kind: 'no-date', reason: 'No date could be read from this.', fixes: [] }],
    title: shorten(line.text, LIMITS.titleLength),
    date: line.date ?? notice.scannedOn,
    source: line.source,
  };
  return { id, value: { ...value, ...fromLine }, origin: 'added', movedFrom: null, cancelled: false };
}
