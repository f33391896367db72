/** A family on the real reducer, so that a review can be confirmed and its result looked at. */
import {
  applyChange,
  confirmationSchema,
  derivedId,
  isGone,
  ledgerOf,
  linesOf,
  stampAfter,
} from '@newsletter/shared';
import { confirmationOf } from '../lib/notices/review/confirmation';
import { EMPTY_DRAFT } from '../lib/notices/review/draft';
import { outcomesOf } from '../lib/notices/review/outcomes';
import { proposalFromEntry, proposalsFromSections } from '../lib/notices/review/proposals';

export const idOf = (name) => derivedId('5f0c2a52-8f6b-4c0e-9d57-3b1f6f1f7a10', name);
export const MIA = { id: idOf('mia'), name: 'Mia', birthDate: '2022-10-10', correction: null };
export const LEO = { id: idOf('leo'), name: 'Leo', birthDate: '2020-01-15', correction: null };
export const SAM = { id: idOf('sam'), name: 'Sam', birthDate: '2018-06-01', correction: null };

const AUTHOR = { userId: idOf('user'), familyId: idOf('family') };

export const section = (fields) => ({
  date: '2027-03-12',
  endDate: null,
  time: null,
  title: 'Sports Day',
  details: '',
  items: [],
  targets: [],
  confidence: 0.95,
  source: { page: 1, region: { left: 0, top: 0, right: 1, bottom: 0.1 } },
  doubts: [],
  daily: false,
  movedFrom: null,
  cancelled: false,
  ...fields,
});

export function household(children = [MIA, LEO]) {
  const ledger = ledgerOf();
  let now = Date.parse('2027-03-02T08:00:00Z');
  const stamp = (previous?) => stampAfter((now += 1000), previous);
  const apply = (type, id, fields) =>
    applyChange(ledger, { type, id, fields: { ...fields, updatedAt: stamp() } }, AUTHOR);
  const live = (records) => [...records.values()].filter((record) => !isGone(record));
  const itemsOf = (id) =>
    live(ledger.items)
      .filter(({ entryId }) => entryId === id)
      .sort((a, b) => a.position - b.position);
  const entries = () =>
    live(ledger.entries).sort((a, b) => a.date.localeCompare(b.date) || a.title.localeCompare(b.title));
  const putChild = (child) => apply('put-child', child.id, child);
  children.forEach(putChild);

  /** `earlier` are other members' scans that await their Confirm. */
  function scan(sections, { scannedOn = '2027-03-02', earlier = [] } = {}) {
    const createdAt = stamp();
    const notice = { id: idOf(createdAt), scannedOn, createdAt };
    const read = sections.map((fields, at) => section({ id: `s${at}`, ...fields }));
    let confirmed = false;

    function review(draft = EMPTY_DRAFT) {
      const pupils = live(ledger.children);
      const proposals = confirmed
        ? entries()
            .filter(({ noticeId }) => noticeId === notice.id)
            .map((entry) => proposalFromEntry(entry, itemsOf(entry.id)))
        : proposalsFromSections(read, notice, { children: pupils, schoolYearStartMonth: 3 }, earlier);
      const labelsOf = (id) => linesOf(itemsOf(id)).map(({ label }) => label);
      const isAnothers = (id) => entries().some((entry) => entry.id === id && entry.noticeId !== notice.id);
      const calendar = { childIds: pupils.map(({ id }) => id), entries: entries(), labelsOf, isAnothers };
      return {
        notice,
        proposals,
        draft,
        outcomes: outcomesOf(proposals, draft, calendar, notice),
        itemsOf,
        isAnothers,
        stamp,
      };
    }
    const prepare = (draft?) =>
      confirmationSchema.parse({ ...confirmationOf(review(draft)), updatedAt: stamp() });
    function send(fields) {
      applyChange(ledger, { type: 'confirm', id: notice.id, fields }, AUTHOR);
      confirmed = true;
    }
    const cards = (draft?) => review(draft).outcomes.map(({ card }) => card);
    return {
      notice,
      noticeId: notice.id,
      sections: read,
      review,
      cards,
      prepare,
      send,
      confirm: (draft?) => send(prepare(draft)),
    };
  }

  return {
    scan,
    apply,
    putChild,
    entries: () => entries().map((entry) => ({ ...entry, items: itemsOf(entry.id) })),
    tickAll: () => live(ledger.items).forEach(({ id }) => apply('tick', id, { checked: true })),
  };
}
